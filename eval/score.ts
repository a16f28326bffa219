import type { LanguageModel } from '../server/src/adapters/language-model/types.ts'
import { guessIntent } from '../server/src/assistant/guesses.ts'
import { askOrb } from '../server/src/assistant/orb/ask.ts'
import type { Runtime } from '../server/src/runtime.ts'
import { call } from '../server/test/assistant/memory-desk.ts'

export type Hear = (text: string) => Promise<string>

interface CallCase {
  says: string[]
  outcome: string
  /** The local start that the caller meant to agree to. */
  start?: string
  urgent?: boolean
}

const RIGHT_ANSWERS: Record<string, RegExp> = {
  open_estimates: /three open estimates/,
  leads_today: /two new leads today/,
  unread: /two unread messages/,
  visits_tomorrow: /two appointments tomorrow/,
  next_visit: /^Next is Maria Gonzalez/,
  overdue_invoices: /one overdue invoice, worth \$50/,
  unpaid_invoices: /two unpaid invoices, worth \$428\.86/,
  open_deals: /one open deal, worth \$4,500/,
  missed_calls: /one missed call today/,
  calls_today: /three calls today/,
  follow_ups: /one thing waiting for you/,
  campaign: /Winter check/,
  cannot: /^I can(?:'t answer| only look)/,
}

/** Callers keep to their lines whatever is asked, so one who is misheard never corrects it. */
export async function scoreCalls(cases: CallCase[], hear: Hear, model: LanguageModel) {
  const misses: string[] = []
  let [right, falseSpam, wrongTime] = [0, 0, 0]
  for (const wanted of cases) {
    const lines = []
    for (const line of wanted.says) lines.push(await hear(line))
    const { findings, starts, said } = await call(lines, {
      taken: ['2027-01-07 10:00'],
      guessIntent: (text) => guessIntent(model, text),
    })
    const isRight =
      findings.outcome === wanted.outcome &&
      findings.urgent === wanted.urgent &&
      starts[0] === wanted.start
    if (isRight) right++
    else
      misses.push(
        `${wanted.outcome} → ${findings.outcome} ${starts}`,
        ...lines.map((line, turn) => `  ${line} ⇒ ${said[turn + 1]}`)
      )
    if (findings.outcome === 'spam' && wanted.outcome !== 'spam') falseSpam++
    if (starts.some((start) => start !== wanted.start)) wrongTime++
  }
  const figures = {
    'Right outcomes': share(right, cases.length),
    'Customers marked spam': falseSpam,
    'Booked at an unmeant time': wrongTime,
  }
  return { figures, misses }
}

export async function scoreOrb(
  cases: { asks: string; answer: string }[],
  hear: Hear,
  runtime: Runtime,
  businessId: string
) {
  const misses: string[] = []
  for (const wanted of cases) {
    const { question, answer } = await askOrb(runtime, businessId, await hear(wanted.asks))
    if (!RIGHT_ANSWERS[wanted.answer].test(answer)) misses.push(`${question} ⇒ ${answer}`)
  }
  return {
    figures: { 'Right orb answers': share(cases.length - misses.length, cases.length) },
    misses,
  }
}

function share(part: number, whole: number): string {
  return `${Math.round((100 * part) / whole)}% (${part}/${whole})`
}
