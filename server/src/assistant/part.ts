import type { Part, Runtime } from '../runtime.ts'

export function assistantPart(_runtime: Runtime): Part {
  return {}
}
