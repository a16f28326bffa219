import type { Part, Runtime } from '../../runtime.ts'
import { appointmentRoutes } from './routes.ts'

export function appointmentsPart(runtime: Runtime): Part {
  return { routes: appointmentRoutes(runtime) }
}
