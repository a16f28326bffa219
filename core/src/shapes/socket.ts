import * as z from 'zod'
import { Timestamp } from './common.ts'

export const EVENT_SOCKET_PATH = '/api/events'

/** Every socket's first frame. A token in the address would end up in proxies' logs. */
export const SocketHello = z.object({ type: z.literal('hello'), token: z.string().max(200) })
export type SocketHello = z.infer<typeof SocketHello>

export const SOCKET_CLOSE = { malformed: 4400, signedOut: 4401 } as const

export const ServerEvent = z.discriminatedUnion('type', [
  /** Sent once the token is accepted, and again whenever the business clock is moved. */
  z.object({ type: z.literal('clock'), now: Timestamp }),
  /** Rows of these tables changed, so lists that show them are stale. */
  z.object({ type: z.literal('changed'), resources: z.array(z.string()) }),
])
export type ServerEvent = z.input<typeof ServerEvent>
