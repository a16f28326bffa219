import type { Part, Runtime } from '../../runtime.ts'
import { contactRoutes } from './contact-routes.ts'
import { importRoutes } from './import/routes.ts'
import { noteRoutes } from './note-routes.ts'

export function contactsPart(runtime: Runtime): Part {
  return { routes: [...contactRoutes(runtime), ...noteRoutes(runtime), ...importRoutes(runtime)] }
}
