import type { MessageChannel } from '@crm/core/shapes/common'
import { measureText, straightenText } from '@crm/core/sms-segments'

/** The body as it will be stored and sent, and how many segments it takes. */
export function prepareBody(
  channel: MessageChannel,
  body: string
): { body: string; segments: number } {
  if (channel === 'email') return { body, segments: 1 }
  const plain = straightenText(body)
  return { body: plain, segments: measureText(plain).segments }
}
