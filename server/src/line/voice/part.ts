import type { Part, Runtime } from '../../runtime.ts'
import { voiceRoutes } from './routes.ts'

export function voicePart(runtime: Runtime): Part {
  return { routes: voiceRoutes(runtime) }
}
