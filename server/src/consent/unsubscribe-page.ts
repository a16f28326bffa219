import escapeHtml from 'escape-html'
import { customerPage } from '../kernel/customer-page.ts'

interface Subscription {
  businessName: string
  address: string
  optedOut: boolean
}

export function unsubscribePage({ businessName, address, optedOut }: Subscription): string {
  const business = escapeHtml(businessName)
  const mailbox = `<strong>${escapeHtml(address)}</strong>`
  return optedOut
    ? customerPage(
        'You are unsubscribed',
        `<p>${business} will send no more e-mail to ${mailbox}.</p>
        <form method="post"><button class="quiet" name="undo" value="1">Subscribe again</button></form>`
      )
    : customerPage(
        `E-mail from ${businessName}`,
        `<p>${mailbox} gets e-mail from ${business}. You can stop it here.</p>
        <form method="post"><button>Unsubscribe</button></form>`
      )
}

export function brokenLinkPage(): string {
  return customerPage(
    'This link is not complete',
    '<p>Open it again from the e-mail, or reply to that e-mail with the word “unsubscribe”.</p>'
  )
}
