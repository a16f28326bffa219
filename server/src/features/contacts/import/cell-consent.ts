import type { MessageChannel } from '@crm/core/shapes/common'
import type { ColumnField } from '@crm/core/shapes/contact-import'
import { isNoValue } from './table.ts'

const BOTH: MessageChannel[] = ['sms', 'email']
const NO = /^(?:no?|f|false|falsch|faux|nein|non|0(?:[.,]0+)?|off|☐)$/i
const STILL_IN = /^(?:subscribed|opt(?:ed)?[ _-]?in|active|ok|never|not (?:unsub|opted)\w*.*)$/i
// Only under a heading about consent: elsewhere it was an estimate that was declined, a drain cleaned.
const WITHDRAWN = /^(?:do[ _-]?not[ _-]|not[ _]subscribed|declined|revoked|cleaned|complain)/i
const OPT_OUT_ITEM =
  /(?:^|[,;|:\n]) *(?:unsub|opt(?:ed)?[ _-]?out|(?:dnc|stop) *(?:$|[,;|:\n])|do[ _-]?n[o'’]?t[ _-](?:contact|call|text|sms|e?-?mail|market|solicit|service)(?! (?:before|after|on|at|between|during)\b|.{0,30}\b(?:only|instead)\b))/i

const saysYes = (cell: string) =>
  /^x$/i.test(cell) || !(isNoValue(cell) || NO.test(cell) || STILL_IN.test(cell))
const saysNo = (cell: string) => NO.test(cell) || WITHDRAWN.test(cell) || listsOptOut(cell)

const READINGS: Partial<Record<ColumnField, [(cell: string) => boolean, MessageChannel[]]>> = {
  doNotContact: [saysYes, BOTH],
  noTexts: [saysYes, ['sms']],
  noEmail: [saysYes, ['email']],
  agreed: [saysNo, BOTH],
  agreedTexts: [saysNo, ['sms']],
  agreedEmail: [saysNo, ['email']],
  type: [listsOptOut, BOTH],
  tags: [listsOptOut, BOTH],
}

export const CONSENT_FIELDS = Object.keys(READINGS) as ColumnField[]

/** Whether the cell, or an item of a list in it, is an opt-out under any heading. */
export function listsOptOut(cell: string): boolean {
  return OPT_OUT_ITEM.test(cell)
}

/** Under "Unsubscribed", anything but a blank or a clear no counts, such as a date or a tick. */
export function channelsRefusedBy(field: ColumnField, cell: string): MessageChannel[] {
  const [refuses, channels = []] = READINGS[field] ?? []
  return cell && refuses?.(cell) ? channels : []
}
