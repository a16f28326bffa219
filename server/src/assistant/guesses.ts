import type { LanguageModel } from '../adapters/language-model/types.ts'
import type { Subject } from './orb/subjects.ts'
import type { Intent } from './understanding/intent.ts'

type Model = Pick<LanguageModel, 'closest'>

const CALLER_DEADLINE_MS = 150
const ORB_DEADLINE_MS = 3000
const WARM_UP_DEADLINE_MS = 60_000
const CALLER_THRESHOLD = { similarity: 0.35, margin: 0.03 }
const ORB_THRESHOLD = { similarity: 0.5, margin: 0.03 }

// `none` draws away what resembles a request without being one.
const CALLER_EXAMPLES = {
  job: [
    'Something in my house is not working properly',
    'The appliance is making a strange sound',
    'Water is not going down in the bathroom',
    'The heating is weak and the rooms stay cold',
    'The lights in one room keep dimming',
    'There is a stain spreading on the wall',
    'The door will not stay on its track',
    'The yard has got out of hand',
  ],
  booking: [
    'I would like someone to visit my house',
    'When could you get here?',
    'Can you fit in a job this week?',
  ],
  quote: [
    'What would the job come to in dollars?',
    'I am comparing contractors for a project',
    'I want to know whether I can afford it',
    'We are planning a renovation and have a budget',
  ],
  question: [
    'I would like some information about your company',
    'How long have you been in business?',
    'Which brands do you use?',
  ],
  person: [
    'I do not want to deal with a machine',
    'Who is in charge there?',
    'Get me whoever runs the place',
  ],
  message: [
    'I am calling about the work you did last week',
    'I am not happy with the job',
    'I wanted to say thank you to your technician',
    'I sent the payment yesterday',
    'I am calling from your supplier about an order',
  ],
  emergency: [
    'The whole floor is soaked and it will not stop',
    'This cannot wait, the house is being ruined',
  ],
  none: [
    'Can you hear me?',
    'I am not sure what to say',
    'We would like to sell you our product',
    'I would like to order a pizza',
  ],
} satisfies Partial<Record<Intent | 'question' | 'none', string[]>>

const ORB_EXAMPLES = {
  leads: ['Did anyone new get in touch?', 'Any new business come in?'],
  calls: ['How often did the phone ring?', 'Who rang us?'],
  unread_messages: ['Did anyone write to us?', 'Is there anything to read?'],
  follow_ups: ['Who is waiting to hear from me?', 'What do I need to chase?'],
  visits: ['What does my day look like?', 'What work is lined up?', 'Where do I have to be?'],
  next_visit: ['Where do I go now?', 'Who do I see after this?'],
  open_deals: ['How much work might we win?', 'What sales are in progress?'],
  open_estimates: ['Which prices are customers still considering?'],
  unpaid_invoices: ['How much money is outstanding?', 'What are we waiting to be paid for?'],
  overdue_invoices: ['Who is late paying?', 'Which customers are behind on money?'],
  paid_invoices: ['How much money came in?', 'What were our sales?'],
  campaigns: ['How did our marketing go?', 'Did the mass mailing go out?'],
  none: [
    'Will it rain?',
    'Tell me a joke',
    'What time is it?',
    'Who won the game?',
    'How do I fix a tap?',
    'How much should I charge?',
  ],
} satisfies Partial<Record<Subject | 'none', string[]>>

/** For words that the rules could not place. It has no label for spam or for opting out. */
export function guessIntent(model: Model, text: string) {
  return guess(
    model,
    { text, examples: CALLER_EXAMPLES, deadlineMs: CALLER_DEADLINE_MS },
    CALLER_THRESHOLD
  )
}

export function guessSubject(model: Model, text: string) {
  return guess(model, { text, examples: ORB_EXAMPLES, deadlineMs: ORB_DEADLINE_MS }, ORB_THRESHOLD)
}

/** The examples are read on first use, which would cost the first caller their deadline. */
export async function warmUpGuesses(model: Model): Promise<void> {
  await model.closest({ text: 'Hello', examples: CALLER_EXAMPLES, deadlineMs: WARM_UP_DEADLINE_MS })
}

async function guess<Label extends string>(
  model: Model,
  request: { text: string; examples: Record<Label, string[]>; deadlineMs: number },
  needed: { similarity: number; margin: number }
): Promise<Exclude<Label, 'none'> | undefined> {
  const closest = await model.closest(request)
  if (!closest || closest.similarity < needed.similarity || closest.margin < needed.margin)
    return undefined
  return closest.label === 'none' ? undefined : (closest.label as Exclude<Label, 'none'>)
}
