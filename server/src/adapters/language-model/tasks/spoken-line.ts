import * as z from 'zod'
import type { LanguageModel } from '../types.ts'

const Line = z.object({ line: z.string().trim().min(3).max(90) })

const INSTRUCTIONS =
  'Reword a receptionist’s line in the given tone. Keep its meaning, keep it as short, and keep a question a question.'

const EXAMPLES = [
  {
    source: 'Tone: cheerful and casual\nLine: Please hold.',
    output: { line: 'Hang tight for just a sec!' },
  },
  {
    source: 'Tone: formal and polite\nLine: Where do you live?',
    output: { line: 'May I ask where you live?' },
  },
  {
    source: 'Tone: blunt, no small talk\nLine: Could you tell me the model?',
    output: { line: 'Which model?' },
  },
]

export async function rewordLine(
  model: Pick<LanguageModel, 'write'>,
  line: string,
  personality: string
): Promise<string | null> {
  const written = await model.write({
    instructions: INSTRUCTIONS,
    examples: EXAMPLES,
    source: `Tone: ${personality}\nLine: ${line}`,
    facts: line,
    shape: Line,
    maxTokens: 40,
    deadlineMs: 90_000,
  })
  return written?.line ?? null
}
