import type { Readable } from 'node:stream'
import { parentPort, workerData } from 'node:worker_threads'
import { createTransport } from 'nodemailer'
import type { SendResult } from '../transport.ts'
import { composeMail } from './compose-mail.ts'
import type { MailAccount } from './mail-url.ts'
import { readSmtpFailure } from './smtp-failure.ts'
import type { DkimKey, OutgoingMail } from './types.ts'

export interface SmtpSetup {
  account: MailAccount
  connections: number
  dkim?: DkimKey
}

export type SmtpRequest = { id: number; mail: OutgoingMail } | 'close'

export interface SmtpAnswer {
  id: number
  result: SendResult
  error?: Error
}

const CONNECT_TIMEOUT_MS = 15_000
const SILENCE_TIMEOUT_MS = 120_000

// RFC 8058 honours one-click unsubscribing only when both of its headers are signed.
const SIGNED_HEADERS =
  'From:Reply-To:To:Subject:Date:Message-ID:In-Reply-To:References:MIME-Version:Content-Type:' +
  'List-Unsubscribe:List-Unsubscribe-Post'

const { account, connections, dkim } = workerData as SmtpSetup
const { needsStartTls, ...server } = account
const contents = new Map<string | undefined, Readable>()
const underWay = new Set<Promise<unknown>>()

const pool = createTransport({
  ...server,
  requireTLS: needsStartTls,
  pool: true,
  maxConnections: connections,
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

parentPort?.postMessage('ready')
parentPort?.on('message', (request: SmtpRequest) => {
  if (request === 'close') return void close()
  const answering = transmit(request.mail).then((answer) => {
    underWay.delete(answering)
    parentPort?.postMessage({ id: request.id, ...answer } satisfies SmtpAnswer)
  })
  underWay.add(answering)
})

async function transmit(mail: OutgoingMail): Promise<Omit<SmtpAnswer, 'id'>> {
  const { messageId, replyTo, to } = mail
  try {
    const envelope = { from: replyTo, to: [to] }
    await pool.sendMail({ raw: composeMail(mail), messageId, envelope })
    return { result: { kind: 'accepted', providerId: messageId } }
  } catch (thrown) {
    const error = thrown instanceof Error ? thrown : new Error(String(thrown))
    const wasContentSent = contents.get(messageId)?.readableDidRead ?? false
    return { result: readSmtpFailure(error, wasContentSent), error }
  } finally {
    contents.delete(messageId)
  }
}

async function close(): Promise<void> {
  pool.close({ force: true })
  await Promise.all(underWay)
  process.exit()
}
