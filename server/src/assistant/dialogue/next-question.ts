import type { Turn } from '../types.ts'
import { continueBooking, lacksNeed } from './booking.ts'
import { continueClosing } from './closing.ts'
import { ask, say, timesAsked, type Conversation } from './conversation.ts'
import { LINES } from './lines.ts'
import { continueVisitChange } from './own-visit.ts'

/** Asks for the first thing that the goal still lacks. A goal that is met gives way to the next. */
export async function nextQuestion(talk: Conversation): Promise<Turn> {
  return (await pursueGoal(talk)) ?? nextQuestion(talk)
}

async function pursueGoal(talk: Conversation): Promise<Turn | undefined> {
  const { goal, notes } = talk
  switch (goal.kind) {
    case 'open':
      return ask(talk, 'how_to_help', LINES.howToHelp)
    case 'booking':
      return continueBooking(talk, goal)
    case 'own_visit':
      return continueVisitChange(talk, goal)
    case 'closing':
      return continueClosing(talk)
    case 'quote':
      if (lacksNeed(talk)) return ask(talk, 'need', LINES.askNeed)
      break
    case 'urgent':
      if (!notes.address && timesAsked(talk, 'address') === 0) {
        return ask(talk, 'address', LINES.askAddress)
      }
      break
    case 'message':
      talk.reached.add('message')
      if (!notes.message && timesAsked(talk, 'message') < 2) {
        return ask(talk, 'message', LINES.askMessage)
      }
      if (notes.message) say(talk, LINES.passedOn)
  }
  talk.goal = { kind: 'closing' }
  return undefined
}
