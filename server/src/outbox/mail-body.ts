import escapeHtml from 'escape-html'

export interface MailFooter {
  name: string
  postalAddress: string | null
  unsubscribeUrl: string
}

const LINK = /(https?:\/\/[^\s<>"]*[^\s<>".,;:!?)'])/
const BODY_STYLE = 'font-family:system-ui,sans-serif;font-size:16px;line-height:1.5;max-width:600px'
const FOOTER_STYLE = 'font-size:13px;color:#625849'

/** The same words as plain text and as HTML. What the user typed is never read as markup. */
export function writeMailBody(
  body: string,
  footer: MailFooter | null
): { text: string; html: string } {
  const paragraphs = body.trim().split(/(?:\r?\n){2,}/)
  let text = body.trim()
  let html = paragraphs.map((paragraph) => `<p>${toHtml(paragraph)}</p>\n`).join('')
  if (footer) {
    const sender = [footer.name, footer.postalAddress].filter(Boolean).join('\n')
    text += `\n\n-- \n${sender}\nUnsubscribe: ${footer.unsubscribeUrl}`
    html += `<p style="${FOOTER_STYLE}">${toHtml(sender)}<br>\n${link(footer.unsubscribeUrl, 'Unsubscribe')}</p>\n`
  }
  return {
    text,
    html: `<!doctype html>\n<html><body style="${BODY_STYLE}">\n${html}</body></html>`,
  }
}

function toHtml(text: string): string {
  const pieces = text
    .split(LINK)
    .map((piece, at) => (at % 2 ? link(piece, piece) : escapeHtml(piece)))
  return pieces.join('').replace(/\r?\n/g, '<br>\n')
}

function link(url: string, label: string): string {
  return `<a href="${escapeHtml(url)}">${escapeHtml(label)}</a>`
}
