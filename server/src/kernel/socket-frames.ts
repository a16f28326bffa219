import type * as z from 'zod'

/** The frame's JSON in its shape, or undefined when it is anything else. */
export function readFrame<Frame>(shape: z.ZodType<Frame>, data: unknown): Frame | undefined {
  try {
    return shape.parse(JSON.parse(String(data)))
  } catch {
    return undefined
  }
}
