import type { MessageChannel } from '@crm/core/shapes/common'
import type { ColumnField } from '@crm/core/shapes/contact-import'
import { isNoValue } from './table.ts'

const BOTH: MessageChannel[] = ['sms', 'email']
const NO = /^(?:no?|f|false|falsch|faux|nein|non|0(?:[.,]0+)?|off|☐)$/i
const STILL_IN = /^(?:subscribed|opt(?:ed)?[ _-]?in|active|ok|never|not (?:unsub|opted)\w*.*)$/i
const OPTED_OUT =
  /^(?:unsub|opt(?:ed)?[ _-]?out|do[ _-]?not[ _-]|dnc$|stop$|declined|revoked|cleaned|complain)/i

const saysYes = (cell: string) =>
  /^x$/i.test(cell) || !(isNoValue(cell) || NO.test(cell) || STILL_IN.test(cell))
const saysNo = (cell: string) =>
  NO.test(cell) || OPTED_OUT.test(cell) || /^not[ _]subscribed/i.test(cell)
const listsOptOut = (cell: string) =>
  cell.split(/[,;|]/).some((item) => OPTED_OUT.test(item.trim()))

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

/** Under "Unsubscribed", anything but a blank or a clear no counts, such as a date or a tick. */
export function channelsRefusedBy(field: ColumnField, cell: string): MessageChannel[] {
  const [refuses, channels = []] = READINGS[field] ?? []
  return cell && refuses?.(cell) ? channels : []
}
