import * as z from 'zod'
import { createPacedLeg } from '../../adapters/phone/paced-leg.ts'
import type { CallLeg } from '../../adapters/phone/types.ts'
import { joinSamples } from '../../adapters/speech/samples.ts'
import { openTopic } from '../../db/topic.ts'
import type { Runtime } from '../../runtime.ts'

const MIN_FRAMES = 2
/** Fits one notification. Anything older is of no use in a conversation. */
const MAX_FRAMES = 15
/** A leg sends silence too, so this much of nothing means that its process is gone. */
const LOST_AFTER_MS = 15_000

/** Null hangs up. */
const Audio = z.base64().nullable()

/** One end of a call's audio between two processes, carried by the database's notifications. */
export function createRemoteLeg(
  { db, log }: Runtime,
  businessId: string,
  linkId: string,
  side: 'call' | 'app'
): CallLeg {
  const outward = openTopic(db, `audio/${linkId}/${side}`, Audio)
  const inward = openTopic(db, `audio/${linkId}/${side === 'app' ? 'call' : 'app'}`, Audio)
  const unsent: Int16Array[] = []
  let isSending = false
  const transmit = (audio: string | null) =>
    outward
      .send(businessId, audio)
      .catch((err: unknown) => log.debug({ err }, 'Audio for another process was lost'))

  const { leg, receive, end } = createPacedLeg({
    send(frame) {
      if (unsent.push(frame) < MIN_FRAMES || isSending) return
      isSending = true
      const { buffer } = joinSamples(unsent.splice(0).slice(-MAX_FRAMES))
      void transmit(Buffer.from(buffer).toString('base64')).then(() => (isSending = false))
    },
    hangUp: () => void transmit(null),
  })
  const watchdog = setTimeout(() => end('connection_lost'), LOST_AFTER_MS)
  const stopListening = inward.listen((_, audio) => {
    if (audio === null) return end('they_hung_up')
    watchdog.refresh()
    receive(new Int16Array(new Uint8Array(Buffer.from(audio, 'base64')).buffer))
  })
  void leg.ended.then(() => {
    clearTimeout(watchdog)
    stopListening()
  })
  return leg
}
