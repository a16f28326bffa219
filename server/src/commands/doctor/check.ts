import type { Settings } from '../../kernel/settings.ts'

export interface Finding {
  /** A note is something that the server works without. */
  level: 'ok' | 'note' | 'fault'
  text: string
}

export interface Check {
  name: string
  /** Printed under a fault. */
  mend: string
  /** A throw is a fault, and its message is printed. */
  run(settings: Settings): Finding | Promise<Finding>
}

export const ok = (text: string): Finding => ({ level: 'ok', text })
export const note = (text: string): Finding => ({ level: 'note', text })
export const fault = (text: string): Finding => ({ level: 'fault', text })

export const SIMULATED = ok('Simulated by the sandbox.')

export function notSet({ MODE }: Settings, name: keyof Settings, loss: string): Finding {
  return MODE === 'sandbox' ? SIMULATED : fault(`${name} is not set, so ${loss}.`)
}
