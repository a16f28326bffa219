const UUID = '[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}'
const MESSAGE_IN_MAIL_ID = new RegExp(`<(${UUID})\\.(${UUID})\\.\\w+@`, 'i')

/** Differs for each claim, since mailboxes hide a second mail with an id that they have seen. */
export function mailIdOf(
  message: { id: string; businessId: string; claimedAt: Date },
  mailFrom: string
): string {
  const claim = message.claimedAt.getTime().toString(36)
  return `<${message.id}.${message.businessId}.${claim}${mailFrom.slice(mailFrom.indexOf('@'))}>`
}

/** Finds the first of our Message-IDs in `In-Reply-To`, `References` or a bounce's text. */
export function messageInMailId(text: string): { messageId: string; businessId: string } | null {
  const [, messageId, businessId] = MESSAGE_IN_MAIL_ID.exec(text.toLowerCase()) ?? []
  return messageId && businessId ? { messageId, businessId } : null
}
