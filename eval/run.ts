import { SAMPLE_RATE_HZ } from '../server/src/adapters/phone/types.ts'
import alawmulaw from 'alawmulaw'
import { setTimeout as sleep } from 'node:timers/promises'
import { parseArgs } from 'node:util'
import { printTable } from '../bench/support/measure.ts'
import type { LanguageModel } from '../server/src/adapters/language-model/types.ts'
import { warmUpGuesses } from '../server/src/assistant/guesses.ts'
import { businessWithRecords } from '../server/test/assistant/orb-records.ts'
import { startTestServer } from '../server/test/support/server.ts'
import heldOut from './cases/held-out.json'
import tuning from './cases/tuning.json'
import { scoreCalls, scoreOrb, type Hear } from './score.ts'

const { values: options } = parseArgs({
  options: { tuning: { type: 'boolean' }, typed: { type: 'boolean' } },
})
// Naming a writer that does not exist saves fetching one. It has no part in an outcome.
const server = await startTestServer({
  SPEECH: options.typed ? 'off' : 'on',
  LANGUAGE_MODEL: 'on',
  LLM_MODEL: 'none',
})
const { speech, languageModel } = server.runtime
try {
  await ready('The understanding model', () => languageModel.understandingStatus())
  await warmUpGuesses(languageModel)
  const business = await businessWithRecords(server)
  const inputs: Record<string, Hear> = { typed: async (text) => text }
  if (!options.typed) inputs['phone audio'] = await throughAPhone()
  // A busy machine must not count against the model, so its deadline is lifted.
  const patient: LanguageModel = {
    ...languageModel,
    closest: (request) => languageModel.closest({ ...request, deadlineMs: 60_000 }),
  }
  const models = { no: { ...languageModel, closest: async () => null }, yes: patient }

  const rows = []
  for (const [part, cases] of Object.entries(
    options.tuning ? { tuning } : { tuning, 'held out': heldOut }
  )) {
    for (const [input, hear] of Object.entries(inputs)) {
      for (const [withModel, model] of Object.entries(models)) {
        const calls = await scoreCalls(cases.calls, hear, model)
        const orb = await scoreOrb(
          cases.orb,
          hear,
          { ...server.runtime, languageModel: model },
          business.id
        )
        rows.push({ Cases: part, Input: input, Model: withModel, ...calls.figures, ...orb.figures })
        // Held-out misses are never shown, so that nobody tunes on them.
        if (options.tuning && withModel === 'yes')
          console.log([...calls.misses, ...orb.misses].join('\n'))
      }
    }
  }
  console.log('All cases are model-labelled, and the audio is a synthetic voice through G.711.')
  printTable(rows)
} finally {
  await server.stop()
}

async function throughAPhone(): Promise<Hear> {
  const voice = () => speech.voices()[0]
  speech.fetchVoice(voice().id)
  await ready('Hearing', () => speech.hearingStatus())
  await ready('The voice', () => voice().status)
  const heard = new Map<string, string>()
  return async (text) => {
    if (!heard.has(text)) {
      const sound = { sampleRateHz: SAMPLE_RATE_HZ, urgency: 'live' } as const
      const spoken = await speech.say({ ...sound, text, voiceId: voice().id })
      // The margins that the line leaves around a caller's words.
      const [before, after] = [0.3, 0.16].map((sec) => Array(sec * SAMPLE_RATE_HZ).fill(0))
      const line = alawmulaw.mulaw.encode(Int16Array.from([...before, ...spoken, ...after]))
      heard.set(
        text,
        await speech.hear({ ...sound, samples: alawmulaw.mulaw.decode(line) }, 'live')
      )
    }
    return heard.get(text) ?? ''
  }
}

async function ready(name: string, status: () => { state: string }): Promise<void> {
  while (status().state !== 'ready') {
    if (/failed|off/.test(status().state))
      throw new Error(`${name} is needed: ${JSON.stringify(status())}`)
    await sleep(250)
  }
}
