import { randomUUID } from 'node:crypto'
import { Refusal } from '../kernel/errors.ts'
import type { Runtime } from '../runtime.ts'
import { notSetUp } from './channels.ts'
import { writeMailBody } from './mail-body.ts'

const START_WITHIN_MS = 10_000

/** Sends at once and stores nothing, so that a team cannot read a member's reset code. */
export async function sendAccountMail(
  { mailer, settings: { MAIL_FROM: from } }: Pick<Runtime, 'mailer' | 'settings'>,
  { to, subject, text }: { to: string; subject: string; text: string }
): Promise<void> {
  if (!mailer || !from) throw notSetUp('email')
  const mail = {
    messageId: `<${randomUUID()}${from.slice(from.indexOf('@'))}>`,
    from: { name: 'AI Voice CRM', address: from },
    replyTo: from,
    to,
    subject,
    ...writeMailBody(text, null),
    headers: { 'Auto-Submitted': 'auto-generated' },
  }
  const result = await mailer.send(mail, START_WITHIN_MS)
  if (result.kind !== 'accepted') throw new Refusal('unavailable', result.reason)
}
