import { readReplyMeaning } from '@crm/core/reply-meaning'
import { EmailAddress } from '@crm/core/shapes/common'
import { DAY_MS } from '@crm/core/time'
import { simpleParser, type ParsedMail } from 'mailparser'
import { MAX_MAIL_BYTES } from '../adapters/mail/imap-mailbox.ts'
import { optOut } from '../consent/ledger.ts'
import { businesses } from '../db/schema/accounts.ts'
import type { Scope } from '../db/scope.ts'
import { fillContactBlanks, findOrCreateLead } from '../features/contacts/lookup.ts'
import type { Log } from '../kernel/log.ts'
import { businessOfPlusAddress } from '../kernel/plus-address.ts'
import { lockOutbox } from '../outbox/lock.ts'
import { messageInMailId } from '../outbox/mail-id.ts'
import type { Runtime } from '../runtime.ts'
import { isFirstArrival, storableText } from './arrivals.ts'
import { fileReply } from './file-reply.ts'
import { keepAttachments } from './mail-attachments.ts'
import { classifyMail, headerValues } from './mail-kind.ts'
import { applyReport } from './mail-reports.ts'
import { openingOf, ownWords } from './mail-text.ts'
import { findSentMail, lastSentTo } from './sent-messages.ts'

const RECIPIENT_HEADERS = ['delivered-to', 'x-original-to', 'envelope-to', 'to', 'cc']
// Longer than the mailbox watcher looks back.
const REMEMBER_MAIL_MS = 45 * DAY_MS
const MAX_SUBJECT_LENGTH = 200
const MAIL_ID = /^<[!-~]{1,900}>$/
const PARSING = {
  keepDeliveryStatus: true,
  keepCidLinks: true,
  skipHtmlToText: true,
  skipTextToHtml: true,
  skipTextLinks: true,
}

/** Resolves once the mail is committed, or known to be unreadable or nobody's. */
export async function receiveMail({ db, log, settings }: Runtime, raw: Buffer): Promise<void> {
  const mail = await simpleParser(raw, PARSING).catch(() => null)
  if (!mail) return log.warn('A mail could not be read and stays in the mailbox')
  const kind = classifyMail(mail, raw)
  if (kind.type === 'automatic') return
  const answered = messageInMailId(kind.type === 'reply' ? answeredIds(mail) : kind.returned)
  const recipients = RECIPIENT_HEADERS.flatMap((name) => headerValues(mail, name))
  const businessId = businessOfPlusAddress(recipients.join()) ?? answered?.businessId
  if (!businessId) return log.info('A mail names no business and stays in the mailbox')
  const body = kind.type === 'reply' ? ownWords(mail) : ''

  await db.inBusiness(businessId, async (scope) => {
    if ((await scope.tx.$count(businesses)) === 0) return
    await lockOutbox(scope)
    const sender = EmailAddress.safeParse(mail.from?.value[0]?.address).data
    const marks = mail.messageId ? [mail.messageId, sender, mail.text] : [raw.toString('latin1')]
    if (!(await isFirstArrival(scope, marks, REMEMBER_MAIL_MS))) return
    if (kind.type !== 'reply') return applyReport(scope, kind)
    if (!sender || sender === settings.MAIL_FROM?.toLowerCase()) return
    const message = await takeReply(scope, log, {
      mail,
      sender,
      body,
      answeredId: answered?.messageId,
    })
    await keepAttachments(scope, message.id, mail, raw.length >= MAX_MAIL_BYTES)
  })
}

async function takeReply(
  scope: Scope,
  log: Log,
  {
    mail,
    sender,
    body,
    answeredId,
  }: { mail: ParsedMail; sender: string; body: string; answeredId?: string }
) {
  const answers =
    (await findSentMail(scope, answeredId)) ?? (await lastSentTo(scope, 'email', sender))
  const contactId = answers?.contactId ?? (await leadFor(scope, sender, mail.from?.value[0]?.name))
  const subject = storableText(mail.subject ?? '').slice(0, MAX_SUBJECT_LENGTH) || null
  const request = [
    openingOf(body),
    mail.inReplyTo || /^re:/i.test(subject ?? '') ? '' : subject,
  ].find((words) => words && readReplyMeaning(words, 'email') === 'opt_out')
  if (request) {
    const addresses = [sender, answers?.address ?? sender]
    await optOut(scope, 'email', addresses, {
      source: 'email',
      words: request.trim(),
      messageId: answers?.id,
    })
  }
  return fileReply(scope, log, {
    channel: 'email',
    address: sender,
    contactId,
    subject,
    body,
    // It goes back out in the In-Reply-To of our answer.
    providerId: MAIL_ID.exec(mail.messageId ?? '')?.[0],
    inReplyTo: MAIL_ID.exec(mail.inReplyTo ?? '')?.[0],
    meaning: request ? 'opt_out' : 'none',
    answers,
  })
}

async function leadFor(scope: Scope, address: string, displayName = ''): Promise<string> {
  const { id } = await findOrCreateLead(scope, 'email', address, 'web')
  const words = storableText(displayName).slice(0, 80).split(',').reverse().join(' ')
  const [first, ...rest] = words.trim().split(/\s+/)
  if (first && !words.includes('@')) {
    await fillContactBlanks(scope, id, { name: { first, last: rest.join(' ') || undefined } })
  }
  return id
}

/** The nearest first. */
function answeredIds({ inReplyTo, references = [] }: ParsedMail): string {
  return [inReplyTo, ...[references].flat().reverse()].join(' ')
}
