import type { Readable } from 'node:stream'
import { createTransport } from 'nodemailer'
import { StartupError } from '../../kernel/errors.ts'
import type { Log } from '../../kernel/log.ts'
import { reconnectDelayMs } from '../reconnect-delay.ts'
import { createSendWindow } from '../send-window.ts'
import type { SendResult } from '../transport.ts'
import { readMailUrl } from './mail-url.ts'
import { readSmtpFailure } from './smtp-failure.ts'
import type { DkimKey, Mailer, OutgoingMail } from './types.ts'

export interface SmtpOptions {
  url: string
  dkim?: DkimKey
  log: Log
}

const DEFAULT_CONNECTIONS = 5
const CONNECT_TIMEOUT_MS = 15_000
const SILENCE_TIMEOUT_MS = 120_000

// RFC 8058 honours one-click unsubscribing only when both of its headers are signed.
const SIGNED_HEADERS =
  'From:Reply-To:To:Subject:Date:Message-ID:In-Reply-To:References:MIME-Version:Content-Type:' +
  'List-Unsubscribe:List-Unsubscribe-Post'

export function createSmtpMailer({ url, dkim, log }: SmtpOptions): Mailer {
  const address = new URL(url)
  const { needsStartTls, ...server } = readMailUrl(address)
  const window = createSendWindow(readConnections(address))
  const contents = new Map<string | undefined, Readable>()
  let failuresInARow = 0

  const pool = createTransport({
    ...server,
    requireTLS: needsStartTls,
    pool: true,
    maxConnections: window.window,
    maxMessages: Infinity,
    maxRequeues: 0,
    connectionTimeout: CONNECT_TIMEOUT_MS,
    socketTimeout: SILENCE_TIMEOUT_MS,
    disableFileAccess: true,
    disableUrlAccess: true,
    dkim: dkim && { ...dkim, headerFieldNames: SIGNED_HEADERS },
  })

  // A dropped link gives the same error before and after DATA. Only the content's stream shows
  // whether the server can have the mail.
  pool.use('stream', ({ message, data }, done) => {
    const createReadStream = message.createReadStream.bind(message)
    message.createReadStream = (options) => {
      const content = createReadStream(options)
      contents.set(data.messageId, content)
      return content
    }
    done()
  })

  async function transmit(mail: OutgoingMail): Promise<SendResult> {
    try {
      await pool.sendMail({
        ...mail,
        to: { name: '', address: mail.to },
        envelope: { from: mail.replyTo, to: [mail.to] },
      })
      failuresInARow = 0
      return { kind: 'accepted', providerId: mail.messageId }
    } catch (thrown) {
      const error = thrown instanceof Error ? thrown : new Error(String(thrown))
      const result = readSmtpFailure(error, contents.get(mail.messageId)?.readableDidRead ?? false)
      if (result.kind === 'retry' && !result.tried && !window.obstacle()) {
        log.warn({ err: error }, result.reason)
        window.close(result.reason, reconnectDelayMs(failuresInARow))
        failuresInARow += 1
      }
      return result
    } finally {
      contents.delete(mail.messageId)
    }
  }

  return {
    window: window.window,
    obstacle: window.obstacle,
    onReady: window.onReady,
    send: (mail, startWithinMs) => window.run(() => transmit(mail), startWithinMs),
    async stop() {
      window.close('The server is restarting.')
      pool.close({ force: true })
    },
  }
}

function readConnections(url: URL): number {
  const connections = Number(url.searchParams.get('connections') ?? DEFAULT_CONNECTIONS)
  if (Number.isInteger(connections) && connections >= 1 && connections <= 100) return connections
  throw new StartupError('SMTP_URL: connections must be a whole number from 1 to 100.')
}
