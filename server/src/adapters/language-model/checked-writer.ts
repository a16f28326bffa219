import PQueue from 'p-queue'
import type { Log } from '../../kernel/log.ts'
import { chatFor, type Complete } from './chat.ts'
import { withinDeadline } from './deadline.ts'
import { isGrounded } from './grounding.ts'
import type { LanguageModel, WritingTask } from './types.ts'

/** Nothing that a model writes gets past here unless it has the task's shape and invents no figure. */
export function createCheckedWriter(
  complete: Complete,
  concurrency: number,
  log: Log
): LanguageModel['write'] {
  const queue = new PQueue({ concurrency })

  return (task) => {
    const dueAtMs = performance.now() + task.deadlineMs
    async function attempt() {
      const leftMs = Math.floor(dueAtMs - performance.now())
      if (leftMs <= 0) return null
      const output = check(await complete(chatFor(task, leftMs)), task)
      if (output === null) log.info('The model’s text failed its checks, so the rules’ text stands')
      return output
    }
    const written = queue
      .add(attempt, { priority: task.isAwaited ? 1 : 0 })
      .catch((err: unknown) => {
        log.warn({ err }, 'The language model did not answer')
        return null
      })
    return withinDeadline(written, task.deadlineMs)
  }
}

function check<Output>(answer: string, task: WritingTask<Output>): Output | null {
  const texts: string[] = []
  let json: unknown
  try {
    json = JSON.parse(answer.replace(/^\s*```(?:json)?|```\s*$/g, ''), (_, value: unknown) => {
      if (typeof value === 'string' || typeof value === 'number') texts.push(String(value))
      return value
    })
  } catch {
    return null
  }
  const output = task.shape.safeParse(json).data ?? null
  return isGrounded(texts.join('\n'), task.facts ?? task.source) ? output : null
}
