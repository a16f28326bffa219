import { randomUUID } from 'node:crypto'
import MimeNode from 'nodemailer/lib/mime-node'
import { encode, wrap } from 'nodemailer/lib/qp'
import type { OutgoingMail } from './types.ts'

/**
 * The whole message at once. nodemailer's own composer runs each part through a chain of streams
 * and writes it in pieces, which was most of the work of sending a campaign.
 */
export function composeMail(mail: OutgoingMail): string {
  // Quoted-printable never holds "=_", so no text can end its own part.
  const boundary = `=_${randomUUID()}`
  const head = new MimeNode(`multipart/alternative; boundary="${boundary}"`).setHeader({
    ...mail.headers,
    From: mail.from,
    To: { name: '', address: mail.to },
    'Reply-To': mail.replyTo,
    Subject: mail.subject,
    'Message-ID': mail.messageId,
  })
  const part = (type: string, content: string) => [
    `--${boundary}`,
    `Content-Type: ${type}; charset=utf-8`,
    'Content-Transfer-Encoding: quoted-printable',
    '',
    wrap(encode(content.replace(/\r\n?|\n/g, '\r\n'))),
  ]
  return [
    head.buildHeaders(),
    '',
    ...part('text/plain', mail.text),
    ...part('text/html', mail.html),
    `--${boundary}--`,
    '',
  ].join('\r\n')
}
