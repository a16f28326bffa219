import type { Part, Runtime } from '../runtime.ts'
import { switchboardOf } from './switchboard.ts'
import { takeCall } from './take-call.ts'
import { transferRoutes, transferSocket } from './transfer/routes.ts'

export function linePart(runtime: Runtime): Part {
  const switchboard = switchboardOf(runtime)
  return {
    routes: transferRoutes(runtime),
    sockets: [transferSocket(runtime)],
    start() {
      runtime.phoneLine.onCall((call) => void takeCall(runtime, call))
    },
    stop: () => switchboard.stop(),
  }
}
