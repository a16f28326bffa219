import type { Part, Runtime } from '../../runtime.ts'

export function appointmentsPart(_runtime: Runtime): Part {
  return {}
}
