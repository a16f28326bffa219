import type { Part, Runtime } from '../runtime.ts'

export function consentPart(_runtime: Runtime): Part {
  return {}
}
