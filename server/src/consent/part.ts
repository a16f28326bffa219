import type { Part, Runtime } from '../runtime.ts'
import { consentRoutes } from './routes.ts'
import { unsubscribeRoutes } from './unsubscribe-routes.ts'

export function consentPart(runtime: Runtime): Part {
  return { routes: [...consentRoutes(runtime), ...unsubscribeRoutes(runtime)] }
}
