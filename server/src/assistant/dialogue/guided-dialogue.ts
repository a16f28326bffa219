import type { CallFindings } from '@crm/core/shapes/findings'
import type { CallerInput, Dialogue, Turn } from '../types.ts'
import { matchService } from '../understanding/service.ts'
import { Utterance } from '../understanding/utterance.ts'
import { finish, takeReplyNumber } from './closing.ts'
import {
  ask,
  endTurn,
  heardInFull,
  say,
  startConversation,
  timesAsked,
  type Conversation,
} from './conversation.ts'
import type { Desk } from './desk.ts'
import { FIXED_LINES, LINES } from './lines.ts'
import { nextQuestion } from './next-question.ts'
import { findingsOf } from './outcome.ts'
import { listen, react } from './react.ts'
import * as wording from './wording.ts'

const MAX_TURNS = 30
const MAX_SILENCES = 2
const MAX_MISUNDERSTANDINGS = 2
const KEY_WORDS: Record<string, string> = { '1': 'yes', '2': 'no', '0': 'operator' }

export function answerCall(desk: Desk): Dialogue {
  const talk = startConversation(desk)
  return guide(talk, () => ask(talk, 'how_to_help', ...wording.greeting(desk)))
}

/** Picks up from what the earlier call had reached. */
export function returnCall(desk: Desk, earlier: CallFindings | undefined): Dialogue {
  const talk = startConversation(desk)
  const { need, topic, address, askedForPerson, urgent } = earlier ?? {}
  talk.notes = { need, topic, address }
  talk.reached.add('customer')
  talk.service = matchService(new Utterance(need ?? '').plain, desk.business.services)
  return guide(talk, () => {
    say(
      talk,
      ...wording.callBackGreeting(desk.business, topic),
      ...wording.ourNumber(desk.business)
    )
    if ((askedForPerson ?? urgent) && desk.canTransfer()) {
      return ask(talk, 'offer_transfer', LINES.offerTransfer)
    }
    return need
      ? ask(talk, 'offer_booking', LINES.offerBooking)
      : ask(talk, 'how_to_help', LINES.howToHelp)
  })
}

function guide(talk: Conversation, opening: () => Turn): Dialogue {
  let lastTurn: Turn | undefined
  let turns = 0
  let silences = 0

  async function reply(input: CallerInput): Promise<Turn> {
    silences = input.kind === 'silence' ? silences + 1 : 0
    if (++turns > MAX_TURNS) return finish(talk)
    if (silences >= MAX_SILENCES)
      return endTurn(talk, 'hang_up', LINES.cannotHear, LINES.shortGoodbye)
    if (input.kind === 'silence') return repeatQuestion(talk, lastTurn, LINES.stillThere)
    if (input.kind === 'keys' && (talk.asked === 'number' || input.digits.length > 2)) {
      return hearNumber(talk, input.digits)
    }
    const text =
      input.kind === 'speech' ? input.text : input.kind === 'keys' && KEY_WORDS[input.digits]
    if (!text || text.trim() === '') return misunderstand(talk, lastTurn)

    talk.reached.add('spoke')
    const isEarly = input.kind === 'speech' && input.beforeQuestion === true
    // A question that was talked over has not been asked.
    if (isEarly) talk.timesAsked[talk.asked] = Math.max(0, timesAsked(talk, talk.asked) - 1)
    const heard = await listen(talk, text, !isEarly)
    if (heard.asksToRepeat && lastTurn) return lastTurn
    const reaction = await react(talk, heard)
    if (reaction === 'not_understood' && !isEarly) {
      if (heard.asksToWait)
        return { ...endTurn(talk, 'listen', LINES.takeYourTime), expects: 'open' }
      return misunderstand(talk, lastTurn)
    }
    talk.misunderstandings = 0
    return typeof reaction === 'string' ? nextQuestion(talk) : reaction
  }

  return {
    open: async () => (lastTurn = heardInFull(opening())),
    async respond(input) {
      const turn = withQuickStart(await reply(input))
      if (turn.say.at(-1) !== LINES.takeYourTime) lastTurn = turn
      return turn
    },
    async transferFailed() {
      say(talk, LINES.nobodyFree)
      return (lastTurn = await nextQuestion(talk))
    },
    findings: () => findingsOf(talk),
  }
}

/** A fixed sentence is already voiced, and plays while the one after it is being made. */
function withQuickStart(turn: Turn): Turn {
  if (FIXED_LINES.includes(turn.say[0] ?? '')) return turn
  return { ...turn, say: [LINES.okay, ...turn.say], mustHear: turn.mustHear && turn.mustHear + 1 }
}

async function misunderstand(talk: Conversation, lastTurn: Turn | undefined): Promise<Turn> {
  const { goal, asked } = talk
  if (++talk.misunderstandings < MAX_MISUNDERSTANDINGS) {
    const hint =
      asked === 'how_to_help'
        ? [LINES.whatICanDo]
        : lastTurn?.expects === 'short'
          ? [LINES.yesOrNo]
          : []
    return repeatQuestion(talk, lastTurn, LINES.notUnderstood, ...hint)
  }
  talk.misunderstandings = 0
  // Names are what hearing gets wrong most, and a call can do without one.
  if (asked === 'name') return nextQuestion(talk)
  if (goal.kind === 'closing' || goal.kind === 'urgent' || timesAsked(talk, 'message') > 0) {
    return finish(talk)
  }
  talk.goal = { kind: 'message' }
  return ask(talk, 'message', LINES.givingUp, LINES.askMessage)
}

function repeatQuestion(
  talk: Conversation,
  lastTurn: Turn | undefined,
  ...preface: string[]
): Turn {
  // A yes to "Shall I book that?" counts only straight after what it refers to.
  const length = talk.asked === 'read_back' || talk.asked === 'cancel' ? 2 : 1
  const turn = endTurn(talk, 'listen', ...preface, ...(lastTurn?.say.slice(-length) ?? []))
  return { ...turn, expects: lastTurn?.expects }
}

async function hearNumber(talk: Conversation, keys: string): Promise<Turn> {
  const digits = keys.replace(/\D/g, '')
  if (digits !== '' && !takeReplyNumber(talk, digits) && timesAsked(talk, 'number') < 2) {
    return ask(talk, 'number', LINES.badNumber, LINES.askNumber)
  }
  return nextQuestion(talk)
}
