import encodeWav from 'audiobuffer-to-wav'
import { openOrbMicrophone } from './microphone'
import { createQuestionRecorder } from './question-recorder'

/** One spoken question as a WAV file. The microphone is open only meanwhile. */
export async function hearQuestion(
  signal: AbortSignal
): Promise<ArrayBuffer | 'silence' | 'denied'> {
  let settle: (heard: ArrayBuffer | 'silence') => void = () => undefined
  const heard = new Promise<ArrayBuffer | 'silence'>((resolve) => (settle = resolve))
  signal.addEventListener('abort', () => {
    settle('silence')
  })

  let record: ReturnType<typeof createQuestionRecorder> | undefined
  const microphone = await openOrbMicrophone((chunk, sampleRate) => {
    record ??= createQuestionRecorder(sampleRate)
    const recorded = record(chunk)
    if (recorded?.kind === 'silence') settle('silence')
    if (recorded?.kind === 'question') {
      settle(encodeWav({ sampleRate, numberOfChannels: 1, getChannelData: () => recorded.samples }))
    }
  })
  if (!microphone) return 'denied'
  return heard.finally(() => {
    microphone.close()
  })
}
