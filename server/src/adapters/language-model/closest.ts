import { LRUCache } from 'lru-cache'
import type { Log } from '../../kernel/log.ts'
import { withinDeadline } from './deadline.ts'
import type { Closest, ClosestRequest, LanguageModel } from './types.ts'

const REMEMBERED_VECTORS = 4000

/** `embed` gives vectors of length one. Examples that miss the deadline are ready the next time. */
export function createClosest(
  embed: (text: string) => Promise<Float32Array>,
  log: Log
): LanguageModel['closest'] {
  const vectors = new LRUCache<string, Float32Array>({
    max: REMEMBERED_VECTORS,
    fetchMethod: async (text) => (await embed(text)).slice(),
  })

  async function rank<Label extends string>({
    text,
    examples,
  }: ClosestRequest<Label>): Promise<Closest<Label> | null> {
    const heard = await embed(text)
    const scores: { label: Label; similarity: number }[] = []
    for (const label in examples) {
      let similarity = -1
      for (const example of examples[label]) {
        const vector = vectors.get(example) ?? (await vectors.forceFetch(example))
        similarity = Math.max(similarity, dotProduct(heard, vector))
      }
      scores.push({ label, similarity })
    }
    const [best, next] = scores.sort((a, b) => b.similarity - a.similarity)
    return best ? { ...best, margin: best.similarity - (next?.similarity ?? 0) } : null
  }

  return async (request) => {
    if (request.text.trim() === '') return null
    const ranked = rank(request).catch((err: unknown) => {
      log.warn({ err }, 'The understanding model did not answer')
      return null
    })
    return withinDeadline(ranked, request.deadlineMs)
  }
}

function dotProduct(a: Float32Array, b: Float32Array): number {
  let sum = 0
  for (let at = 0; at < a.length; at++) sum += (a[at] ?? 0) * (b[at] ?? 0)
  return sum
}
