import { deleteExpiredCredentials } from '../../db/system/sign-in.ts'
import type { Part, Runtime } from '../../runtime.ts'
import { authRoutes } from './auth-routes.ts'
import { businessRoutes } from './business-routes.ts'
import { teamRoutes } from './team-routes.ts'

export function accountsPart(runtime: Runtime): Part {
  const { db, jobs } = runtime
  jobs.schedule('expire-credentials', '17 * * * *', () => db.system(deleteExpiredCredentials()))
  return { routes: [...authRoutes(runtime), ...businessRoutes(runtime), ...teamRoutes(runtime)] }
}
