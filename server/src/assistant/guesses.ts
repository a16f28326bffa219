import type { LanguageModel } from '../adapters/language-model/types.ts'
import type { Guess } from './dialogue/desk.ts'
import type { Subject } from './orb/subjects.ts'

type Model = Pick<LanguageModel, 'closest'>

const CALLER_DEADLINE_MS = 150
const ORB_DEADLINE_MS = 3000
const WARM_UP_DEADLINE_MS = 60_000
const LIKELY = { similarity: 0.35, margin: 0.03 }
const SURE = { similarity: 0.45, margin: 0.06 }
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
    'There is water on the floor under the appliance',
    'We have pests in the house',
  ],
  booking: [
    'I would like someone to visit my house',
    'When could you get here?',
    'Can you fit in a job this week?',
    'I was referred to you for some work on my home',
    'I am calling about having something cleaned or serviced',
  ],
  quote: [
    'What would the job come to in dollars?',
    'How much money would that be?',
    'What is the typical price for that work?',
    'What would I pay for it?',
    'I need the cost of the repair in writing',
    'I am comparing contractors for a project',
    'I want to know whether I can afford it',
    'We are planning a renovation and have a budget',
    'Do you charge hourly or a flat amount?',
    'What does a visit cost?',
    'What does a new unit run with installation?',
  ],
  hours: [
    'Which days and times are you open?',
    'Is the office staffed on the weekend?',
    'When does the shop shut?',
  ],
  services: ['What kinds of jobs do you do?', 'What is your specialty?'],
  location: ['Where is your office?', 'Which town are you based in?'],
  other: [
    'I would like some information about your company',
    'How long have you been in business?',
    'Which brands do you use?',
    'Which languages does your staff speak?',
    'Does someone have to be present while you work?',
    'Which ways of paying do you accept?',
    'Are your workers licensed?',
    'Is your work guaranteed?',
    'Do you cover my area?',
    'Can I drop something off at your shop?',
    'Do you take the old unit away?',
  ],
  person: [
    'I do not want to deal with a machine',
    'Who is in charge there?',
    'Get me whoever runs the place',
  ],
  message: [
    'I have a complaint about the work you did last week',
    'Your technician did not turn up',
    'I wanted to say thank you to your technician',
    'I sent the payment yesterday',
    'Your parts order has arrived at our warehouse',
    'Your crew left a mess behind',
    'I am still waiting to hear back from you',
    'There is a mistake in what you billed me',
    'I would like to apply for a job with your company',
    'I am following up on our conversation',
  ],
  emergency: [
    'The whole floor is soaked and it will not stop',
    'Deep water is filling the house and getting higher',
    'This cannot wait, the house is being ruined',
    'The wiring is overheating and making a crackling sound',
    'Part of the building is about to collapse',
    'The tank ruptured and the room is under water',
    'The shutoff valve failed and water keeps gushing out',
    'The house is dangerously cold or hot and someone frail lives here',
  ],
  spam: [
    'We would like to sell your company our product',
    'I represent an agency that works with businesses like yours',
    'We can improve your website and your online reviews',
    'Would you like more customers sent to your business every month?',
    'Our software handles scheduling and invoicing for contractors',
    'Your business is eligible for funding',
    'We could get you a better rate on your insurance, phones or energy',
    'Would you like to advertise with us?',
    'Could I set up a short meeting to present our services?',
    'We are raising money for a charity',
    'We are conducting a survey of business owners',
    'There is suspicious activity on your account',
    'We recruit workers for companies in your industry',
    'I have an investment that may interest you',
  ],
  none: ['Can you hear me?', 'I am not sure what to say', 'I would like to order a pizza'],
} satisfies Partial<Record<Guess['wants'] | 'none', string[]>>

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

export async function guessIntent(model: Model, text: string): Promise<Guess | undefined> {
  const closest = await model.closest({
    text,
    examples: CALLER_EXAMPLES,
    deadlineMs: CALLER_DEADLINE_MS,
  })
  if (!closest || closest.label === 'none') return undefined
  const isSure = reaches(closest, SURE)
  // An emergency wakes the team, so a mere likeness is not enough.
  const isEnough = isSure || (closest.label !== 'emergency' && reaches(closest, LIKELY))
  return isEnough ? { wants: closest.label, isSure } : undefined
}

export async function guessSubject(model: Model, text: string): Promise<Subject | undefined> {
  const closest = await model.closest({ text, examples: ORB_EXAMPLES, deadlineMs: ORB_DEADLINE_MS })
  return closest && closest.label !== 'none' && reaches(closest, ORB_THRESHOLD)
    ? closest.label
    : undefined
}

/** The examples are read on first use, which would cost the first caller their deadline. */
export async function warmUpGuesses(model: Model): Promise<void> {
  await model.closest({ text: 'Hello', examples: CALLER_EXAMPLES, deadlineMs: WARM_UP_DEADLINE_MS })
}

function reaches(closest: typeof SURE, needed: typeof SURE): boolean {
  return closest.similarity >= needed.similarity && closest.margin >= needed.margin
}
