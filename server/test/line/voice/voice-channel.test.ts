import { expect, test } from 'vitest'
import type { Turn } from '../../../src/assistant/types.ts'
import { createLog } from '../../../src/kernel/log.ts'
import { transcribeLeg } from '../../../src/line/voice/transcribe-leg.ts'
import { createVoiceChannel } from '../../../src/line/voice/voice-channel.ts'
import { createScriptedSpeech, createSteppedLeg, SENTENCE_MS } from './scripted-line.ts'

const log = createLog('silent')

function call(turn: Partial<Turn> = {}) {
  const line = createSteppedLeg()
  const { speech, encode, decode } = createScriptedSpeech()
  const channel = createVoiceChannel({ leg: line.leg, speech, voiceId: 'basic', log })
  const answers: unknown[] = []
  const ask = (next: Partial<Turn>) =>
    channel
      .ask({ say: ['How can I help?'], next: 'listen', ...next })
      .then((input) => answers.push(input))
  void ask(turn)
  return {
    ...line,
    speech,
    answers,
    ask,
    say: (text: string, ms = 600) => line.send(encode(text, ms)),
    saidInFull: () => line.played.map(decode),
  }
}

test.each([
  ['Yes.', 'short', 300],
  ['Yes it is.', 'short', 300],
  ['I need a quote.', 'open', 400],
  ['My address is.', 'open', 1400],
  ['Hi, this is Dana.', 'open', 1400],
  ['Four one five, 555.', 'phone_number', 2200],
  ['415-555-0134.', 'phone_number', 400],
] as const)('after "%s" (%s) a pause of %i ms ends the answer', async (text, expects, pauseMs) => {
  const { say, wait, answers } = call({ expects })
  await wait(SENTENCE_MS + 200)
  await say(text)
  await wait(pauseMs - 20)
  expect(answers).toEqual([])
  await wait(20)
  expect(answers).toEqual([{ kind: 'speech', text }])
})

test('an introduction is the whole answer when the name was asked for', async () => {
  const { say, wait, answers } = call({ say: ['May I have your name?'] })
  await wait(SENTENCE_MS)
  await say('My name is Dana.')
  await wait(400)
  expect(answers).toHaveLength(1)
})

test('a pause in the middle of a sentence does not cut the caller off', async () => {
  const { say, wait, answers } = call()
  await wait(SENTENCE_MS)
  await say('I need a quote for a')
  await wait(1100)
  await say('water heater.')
  await wait(400)
  expect(answers).toEqual([{ kind: 'speech', text: 'I need a quote for a water heater.' }])
})

test('a long message is heard whole and once', async () => {
  const { say, wait, answers } = call()
  await wait(SENTENCE_MS)
  for (const part of ['One.', 'Two.', 'Three.', 'Four.'])
    await say(part, 4000).then(() => wait(300))
  await wait(100)
  expect(answers).toEqual([{ kind: 'speech', text: 'One. Two. Three. Four.' }])
})

test('stops talking when interrupted', async () => {
  const { say, wait, leg, answers, saidInFull } = call({ say: ['First.', 'Second.', 'Third.'] })
  await wait(SENTENCE_MS + 500)
  await say('Can I book', 260)
  expect(leg.queuedMs).toBe(0)
  await say('a visit?')
  await wait(400)
  expect(answers).toEqual([{ kind: 'speech', text: 'Can I book a visit?' }])
  expect(saidInFull()).toEqual(['First.'])
})

test('says what must be heard, and keeps what was said over it', async () => {
  const { say, wait, answers, saidInFull } = call({ say: ['Recorded.', 'Go on.'], mustHear: 1 })
  await say('My pipe burst.', 400)
  await wait(500)
  expect(answers).toEqual([])
  await wait(200)
  expect(saidInFull()).toEqual(['Recorded.'])
  expect(answers).toEqual([{ kind: 'speech', text: 'My pipe burst.', beforeQuestion: true }])
})

test.each(['', 'Mm-hmm.', 'we open at eight'])('carries on after the noise "%s"', async (noise) => {
  const turn = { say: ['Sure.', 'We open at eight.'] }
  const { say, wait, answers, saidInFull } = call(turn)
  await wait(SENTENCE_MS + 200)
  await say(noise, 400)
  await wait(2 * SENTENCE_MS)
  expect(saidInFull()).toEqual(turn.say)
  expect(answers).toEqual([])
})

test('keeps what is said while the assistant is thinking', async () => {
  const { say, wait, answers, ask } = call()
  await wait(SENTENCE_MS)
  await say('I need a quote.')
  await wait(400)
  await say('It leaks.', 200)
  void ask({ say: ['What is your name?'], expects: 'short' })
  await wait(400)
  expect(answers[1]).toEqual({ kind: 'speech', text: 'It leaks.', beforeQuestion: true })
})

test('tells silence from a sound without words, and ignores a click', async () => {
  const { say, wait, answers, ask } = call()
  await wait(SENTENCE_MS)
  await say('', 60)
  await wait(7000)
  void ask({})
  await wait(SENTENCE_MS + 100)
  await say('')
  await wait(900)
  expect(answers).toEqual([{ kind: 'silence' }, { kind: 'unclear' }])
})

test('takes one key at once, and collects a phone number', async () => {
  const { press, wait, answers, ask } = call({ expects: 'short' })
  press('1')
  await wait(20)
  for (const keys of ['14155550134', '5550134#', '555']) {
    void ask({ expects: 'phone_number' })
    press(keys.slice(0, 2))
    await wait(1000)
    press(keys.slice(2))
    await wait(keys === '555' ? 3000 : 20)
  }
  expect(answers).toEqual(
    ['1', '14155550134', '5550134', '555'].map((digits) => ({ kind: 'keys', digits }))
  )
})

test('last words before a hang-up still count', async () => {
  const { say, wait, leg, answers, ask } = call()
  await wait(SENTENCE_MS)
  await say('Call me back.')
  leg.hangUp()
  await wait(0)
  await ask({})
  expect(answers).toEqual([{ kind: 'speech', text: 'Call me back.' }, { kind: 'hung_up' }])
})

test('without hearing, talk is unclear and the call goes on', async () => {
  const { say, wait, speech, answers } = call()
  speech.hearingStatus = () => ({ state: 'downloading', percent: 10 })
  speech.hear = () => Promise.reject(new Error('Still downloading'))
  await wait(SENTENCE_MS)
  await say('Hello there.')
  await wait(900)
  expect(answers).toEqual([{ kind: 'unclear' }])
})

test('a bridged party is written down line by line, to the last word', async () => {
  const { leg, send, wait } = createSteppedLeg()
  const { speech, encode } = createScriptedSpeech()
  const lines: string[] = []
  const transcription = transcribeLeg({ leg, speech, log, onLine: ({ text }) => lines.push(text) })
  await send(encode('This is Sam.', 600))
  await wait(1000)
  await send(encode('Goodbye.', 400))
  await transcription.finish()
  expect(lines).toEqual(['This is Sam.', 'Goodbye.'])
})
