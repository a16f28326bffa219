import { pino, type LevelWithSilent, type Logger } from 'pino'

export type Log = Logger

export function createLog(level: LevelWithSilent): Log {
  return pino({ level, base: undefined, serializers: { err: describeError } })
}

// A failed query's message and fields repeat its parameters, which can be message bodies.
function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { message: String(error) }
  if ('params' in error && error.cause) return describeError(error.cause)
  const code = 'code' in error ? error.code : undefined
  return { type: error.name, code, message: error.message, stack: error.stack }
}
