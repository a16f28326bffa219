import type { Secrets } from '../kernel/secrets.ts'

export interface MailRecipient {
  businessId: string
  address: string
  messageId: string
}

const PURPOSE = 'unsubscribe'

/** It never expires: an old mail's link has to work for as long as the mail is kept. */
export function unsubscribeUrl(
  { secrets, publicUrl }: { secrets: Secrets; publicUrl: string },
  { businessId, address, messageId }: MailRecipient
): string {
  return `${publicUrl}/unsubscribe/${secrets.sign(PURPOSE, `${businessId} ${messageId} ${address}`)}`
}

export function readUnsubscribeToken(secrets: Secrets, token: string): MailRecipient | null {
  const [businessId, messageId, address] = secrets.verify(PURPOSE, token)?.split(' ') ?? []
  return businessId && messageId && address ? { businessId, messageId, address } : null
}
