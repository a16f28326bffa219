import { setTimeout as sleep } from 'node:timers/promises'
import type { ModelStatus } from '@crm/core/shapes/models'

export async function untilReady(read: () => ModelStatus | Promise<ModelStatus>): Promise<void> {
  for (let status = await read(); status.state !== 'ready'; status = await read()) {
    if (status.state === 'failed') throw new Error(`A model could not be had: ${status.reason}`)
    await sleep(250)
  }
}
