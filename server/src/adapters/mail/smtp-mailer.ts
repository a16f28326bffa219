import type { Worker } from 'node:worker_threads'
import { StartupError } from '../../kernel/errors.ts'
import type { Log } from '../../kernel/log.ts'
import { startThread } from '../../kernel/run-module.ts'
import { reconnectDelayMs } from '../reconnect-delay.ts'
import { createSendWindow } from '../send-window.ts'
import type { SendResult } from '../transport.ts'
import { readMailUrl } from './mail-url.ts'
import { NEVER_CONFIRMED } from './smtp-failure.ts'
import type { SmtpAnswer, SmtpRequest, SmtpSetup } from './smtp-thread.ts'
import type { DkimKey, Mailer, OutgoingMail } from './types.ts'

export interface SmtpOptions {
  url: string
  dkim?: DkimKey
  log: Log
}

const DEFAULT_CONNECTIONS = 5
const NEVER_STARTED: SendResult = {
  kind: 'retry',
  reason: 'The server could not start sending mail.',
  tried: false,
}

/** Mail is written, signed and sent on a thread of its own, which starts with the first one. */
export function createSmtpMailer({ url, dkim, log }: SmtpOptions): Mailer {
  const address = new URL(url)
  const connections = readConnections(address)
  const setup: SmtpSetup = { account: readMailUrl(address), connections, dkim }
  const window = createSendWindow(connections)
  const unanswered = new Map<number, (answer: SmtpAnswer) => void>()
  let thread: Worker | undefined
  let lastId = 0
  let failuresInARow = 0

  function start(): Worker {
    let resultOfExit = NEVER_STARTED
    return startThread(new URL('./smtp-thread.ts', import.meta.url), setup)
      .on('message', (answer: SmtpAnswer | 'ready') => {
        if (answer === 'ready') resultOfExit = NEVER_CONFIRMED
        else unanswered.get(answer.id)?.(answer)
      })
      .on('error', (err) => log.error({ err }, 'The thread that sends mail failed'))
      .on('exit', () => {
        thread = undefined
        for (const [id, answer] of unanswered) answer({ id, result: resultOfExit })
      })
  }

  async function transmit(mail: OutgoingMail): Promise<SendResult> {
    const id = ++lastId
    const { result, error } = await new Promise<SmtpAnswer>((resolve) => {
      unanswered.set(id, resolve)
      thread ??= start()
      thread.postMessage({ id, mail } satisfies SmtpRequest)
    })
    unanswered.delete(id)
    if (result.kind === 'accepted') failuresInARow = 0
    if (result.kind === 'retry' && !result.tried && !window.obstacle()) {
      log.warn({ err: error }, result.reason)
      window.close(result.reason, reconnectDelayMs(failuresInARow))
      failuresInARow += 1
    }
    return result
  }

  return {
    window: window.window,
    obstacle: window.obstacle,
    onReady: window.onReady,
    send: (mail, startWithinMs) => window.run(() => transmit(mail), startWithinMs),
    async stop() {
      window.close('The server is restarting.')
      thread?.postMessage('close' satisfies SmtpRequest)
      await new Promise((resolve) => thread?.once('exit', resolve) ?? resolve(null))
    },
  }
}

function readConnections(url: URL): number {
  const connections = Number(url.searchParams.get('connections') ?? DEFAULT_CONNECTIONS)
  if (Number.isInteger(connections) && connections >= 1 && connections <= 100) return connections
  throw new StartupError('SMTP_URL: connections must be a whole number from 1 to 100.')
}
