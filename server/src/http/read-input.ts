import type * as z from 'zod'
import { Refusal } from '../kernel/errors.ts'

const MAX_NESTING = 16

/** The input in its shape, or a refusal with a message for each wrong field. */
export function readInput(shape: z.ZodType, input: unknown): unknown {
  const parsed = shape.safeParse(storable(input, 0))
  if (parsed.success) return parsed.data
  const problems = parsed.error.issues
    .slice(0, 20)
    .map(({ path, message }) => [path.join('.') || 'body', message] as const)
  const message = problems.map(([field, problem]) => `${field}: ${problem}`).join(' ')
  throw new Refusal('invalid', message, { fields: Object.fromEntries(problems.toReversed()) })
}

// PostgreSQL stores neither a NUL nor half a surrogate pair, and neither shows as a character.
function storable(value: unknown, depth: number): unknown {
  if (typeof value === 'string') return value.replace(/\0|\p{Surrogate}/gu, '')
  if (typeof value !== 'object' || value === null) return value
  if (depth >= MAX_NESTING) {
    throw new Refusal('invalid', `The body is nested more than ${MAX_NESTING} levels deep.`)
  }
  if (Array.isArray(value)) return value.map((item) => storable(item, depth + 1))
  return Object.fromEntries(
    Object.entries(value).map(([key, item]) => [key, storable(item, depth + 1)])
  )
}
