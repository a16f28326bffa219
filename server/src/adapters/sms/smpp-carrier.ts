import smpp, { type Pdu, type Session } from 'smpp'
import type { Log } from '../../kernel/log.ts'
import { createSendWindow } from '../send-window.ts'
import type { SendResult } from '../transport.ts'
import { isReceipt, readReceipt } from './receipt-pdu.ts'
import { CARRIER_UNREACHABLE, gatherWrites, keepLink, type SmppLink } from './smpp-link.ts'
import { readSubmitAnswer, SLOW_DOWN, STATUS } from './smpp-status.ts'
import { readSmppUrl } from './smpp-url.ts'
import { readText, writeText } from './text-pdu.ts'
import type { OutgoingText, TextCarrier, TextHandlers } from './types.ts'

export interface SmppOptions {
  url: string
  window: number
  log: Log
  keepAliveMs?: number
  answerTimeoutMs?: number
}

const THROTTLE_PAUSE_MS = 1000
const FINAL_RECEIPT = 1
const NO_ANSWER = 'The carrier never confirmed it, so it may or may not have been sent.'

export function createSmppCarrier(options: SmppOptions): TextCarrier {
  const { log, keepAliveMs = 30_000, answerTimeoutMs = 30_000 } = options
  const account = readSmppUrl(options.url)
  const window = createSendWindow(options.window)
  const unanswered = new Set<(result: SendResult) => void>()
  const links: SmppLink[] = []
  const unheard = () => Promise.reject(new Error('Nothing listens for this'))
  const handlers: TextHandlers = { onText: unheard, onReceipt: unheard }
  let session: Session | null = null
  window.close(CARRIER_UNREACHABLE)

  function submit(text: OutgoingText): Promise<SendResult> {
    return new Promise((resolve) => {
      let onAnswer = settle
      const timer = setTimeout(() => {
        const late = new Promise<SendResult>((resolveLate) => (onAnswer = resolveLate))
        settle({ kind: 'unconfirmed', reason: NO_ANSWER, late })
      }, answerTimeoutMs)

      function settle(result: SendResult): void {
        clearTimeout(timer)
        unanswered.delete(settle)
        resolve(result)
      }

      unanswered.add(settle)
      const fields = { registered_delivery: FINAL_RECEIPT, ...writeText(text) }
      if (session) gatherWrites(session)
      const isWritten = session?.send(new smpp.PDU('submit_sm', fields), (answer) => {
        const result = readSubmitAnswer(answer)
        if (result.kind === 'retry' && result.reason === SLOW_DOWN) {
          window.close(SLOW_DOWN, THROTTLE_PAUSE_MS)
        }
        if (answer.command_status === STATUS.notBound) session?.destroy()
        onAnswer(result)
      })
      if (isWritten) return
      window.close(CARRIER_UNREACHABLE)
      settle({ kind: 'retry', reason: CARRIER_UNREACHABLE, tried: false })
    })
  }

  function onBound(bound: Session): void {
    session = bound
    window.open()
  }

  function onDown(reason: string): void {
    session = null
    window.close(reason)
    for (const settle of unanswered) settle({ kind: 'unconfirmed', reason: NO_ANSWER })
  }

  async function onDelivery(pdu: Pdu): Promise<number> {
    try {
      if (isReceipt(pdu)) {
        const receipt = readReceipt(pdu, account.hasDecimalReceiptIds)
        if (receipt) await handlers.onReceipt(receipt)
      } else {
        await handlers.onText(readText(pdu))
      }
      return STATUS.ok
    } catch (err) {
      log.error({ err }, 'A delivery from the carrier was not stored; it will be sent again')
      return STATUS.temporaryError
    }
  }

  return {
    window: window.window,
    obstacle: window.obstacle,
    onReady: window.onReady,
    send: (text, startWithinMs) => window.run(() => submit(text), startWithinMs),
    listen: (added) => void Object.assign(handlers, added),
    start() {
      const link = { account, keepAliveMs, answerTimeoutMs, log, onDelivery }
      const role = account.hasSeparateBinds ? 'transmitter' : 'transceiver'
      links.push(keepLink({ ...link, role, onBound, onDown }))
      if (account.hasSeparateBinds) {
        links.push(keepLink({ ...link, role: 'receiver', onBound() {}, onDown() {} }))
      }
    },
    async stop() {
      window.close(CARRIER_UNREACHABLE)
      await Promise.all(links.map((link) => link.stop()))
    },
  }
}
