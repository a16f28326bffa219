import type { MessageChannel } from '@crm/core/shapes/common'
import type { Scope } from '../db/scope.ts'

export const PRIORITY = { pressing: 0, single: 1, bulk: 2 } as const

export function queuedSignal(channel: MessageChannel): string {
  return `queued.${channel}`
}

/** Wakes the channel's sender in every process, once the transaction commits. */
export function wakeSender(scope: Scope, channel: MessageChannel, priority: number): Promise<void> {
  return scope.signal(queuedSignal(channel), String(priority))
}
