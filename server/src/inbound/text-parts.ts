import { and, eq } from 'drizzle-orm'
import type { PartOfText } from '../adapters/sms/types.ts'
import { incomingParts } from '../db/schema/inbound.ts'
import type { Scope } from '../db/scope.ts'

export interface LongText {
  sender: string
  reference: number
  total: number
}

const GAP = '[…]'

/** Answers with the texts that this part finishes: its own, or an older one under the same number. */
export async function addPart(
  scope: Scope,
  sender: string,
  part: PartOfText,
  body: string
): Promise<string[]> {
  const text = { sender, ...part }
  const held = await scope.tx.select().from(incomingParts).where(isPartOf(text))
  const isNewText = held.some(({ index }) => index === part.index)
  const finished = isNewText ? await takeParts(scope, text) : []
  await scope.tx.insert(incomingParts).values({ ...text, body })
  return !isNewText && held.length + 1 === part.total ? takeParts(scope, text) : finished
}

/** Removes the parts and joins them, marking those that never came. Empty if there were none. */
export async function takeParts({ tx }: Scope, text: LongText): Promise<string[]> {
  const parts = await tx.delete(incomingParts).where(isPartOf(text)).returning()
  if (parts.length === 0) return []
  const bodies = new Map(parts.map(({ index, body }) => [index, body]))
  const pieces = Array.from(
    { length: text.total },
    (_, at) => bodies.get(at + 1) ?? (at === 0 || bodies.has(at) ? GAP : '')
  )
  return [pieces.join('')]
}

function isPartOf({ sender, reference, total }: LongText) {
  return and(
    eq(incomingParts.sender, sender),
    eq(incomingParts.reference, reference),
    eq(incomingParts.total, total)
  )
}
