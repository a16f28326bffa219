import type * as z from 'zod'
import { readFrame } from '../kernel/socket-frames.ts'
import type { Database } from './database.ts'

/** Messages of one shape between processes. PostgreSQL refuses any over 8,000 bytes. */
export interface Topic<Message> {
  send(businessId: string, message: Message): Promise<void>
  listen(listener: (businessId: string, message: Message) => void): () => void
}

export function openTopic<Message>(
  db: Database,
  name: string,
  shape: z.ZodType<Message>
): Topic<Message> {
  return {
    send: (businessId, message) =>
      db.inBusiness(businessId, (scope) => scope.signal(name, JSON.stringify(message))),
    listen: (listener) =>
      db.onSignal(name, (businessId, detail) => {
        const message = readFrame(shape, detail)
        if (message !== undefined) listener(businessId, message)
      }),
  }
}
