import { watchMailbox } from '../adapters/mail/imap-mailbox.ts'
import type { Mailbox } from '../adapters/mail/types.ts'
import { forgetOldArrivals } from '../db/system/inbound.ts'
import { startDueLoop, type DueLoop } from '../kernel/due-loop.ts'
import type { Part, Runtime } from '../runtime.ts'
import { receiveMail } from './mail.ts'
import { fileUnfinishedTexts, receiveText } from './texts.ts'

export function inboundPart(runtime: Runtime): Part {
  const { db, jobs, clock, log, settings, textCarrier } = runtime
  textCarrier?.listen({ onText: (text) => receiveText(runtime, text) })
  jobs.schedule('forget-arrivals', '17 3 * * *', () => db.system(forgetOldArrivals()))

  let mailbox: Mailbox | undefined
  let unfinishedTexts: DueLoop | undefined
  return {
    start() {
      const pass = () => fileUnfinishedTexts(runtime)
      unfinishedTexts = startDueLoop({ name: 'unfinished texts', clock, log, pass })
      const url = settings.IMAP_URL
      if (url) mailbox = watchMailbox({ url, log, onMail: (raw) => receiveMail(runtime, raw) })
    },
    async stop() {
      await Promise.all([mailbox?.stop(), unfinishedTexts?.stop()])
    },
  }
}
