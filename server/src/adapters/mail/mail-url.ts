import { isLoopback } from '../../kernel/loopback.ts'

export interface MailAccount {
  host: string
  port: number | undefined
  /** TLS from the first byte. */
  secure: boolean
  /** A password never crosses a network in the clear. */
  needsStartTls: boolean
  auth: { user: string; pass: string } | undefined
}

export function readMailUrl(url: URL): MailAccount {
  const host = url.hostname.replace(/^\[|\]$/g, '')
  const secure = url.protocol.endsWith('s:')
  const auth = url.username
    ? { user: decodeURIComponent(url.username), pass: decodeURIComponent(url.password) }
    : undefined
  return {
    host,
    port: Number(url.port) || undefined,
    secure,
    needsStartTls: !secure && auth !== undefined && !isLoopback(host),
    auth,
  }
}
