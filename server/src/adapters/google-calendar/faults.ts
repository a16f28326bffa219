import * as z from 'zod'
import { GoogleFault } from './types.ts'

const Answered = z.object({ response: z.object({ status: z.number(), data: z.unknown() }) })
const OAuthError = z.object({ error: z.string() })
const ApiError = z.object({
  error: z.object({
    message: z.string(),
    errors: z.array(z.object({ domain: z.string() })).default([]),
  }),
})

export function throwFault(error: unknown): never {
  throw asFault(error)
}

/** For `catch`: these statuses answer null, and any other failure is a fault. */
export function allowing(...statuses: number[]): (error: unknown) => null {
  return (error) => {
    const fault = asFault(error)
    if (fault.kind === 'refused' && statuses.includes(fault.status ?? 0)) return null
    throw fault
  }
}

function asFault(error: unknown): GoogleFault {
  const response = Answered.safeParse(error).data?.response
  if (!response) return new GoogleFault('unavailable', 'Google did not answer.')
  const { status, data } = response
  const oauthCode = OAuthError.safeParse(data).data?.error
  const apiError = ApiError.safeParse(data).data?.error

  if (oauthCode === 'invalid_grant')
    return new GoogleFault('revoked', 'Google no longer accepts this connection.')
  if (oauthCode === 'invalid_client')
    return new GoogleFault(
      'unavailable',
      'Google refused GOOGLE_CLIENT_ID or GOOGLE_CLIENT_SECRET.'
    )
  if (status === 429 || status >= 500)
    return new GoogleFault('unavailable', 'Google is busy or down.')
  const isLimit = apiError?.errors.some(({ domain }) => domain === 'usageLimits')
  const message = `Google refused: ${apiError?.message ?? oauthCode ?? status}`
  return new GoogleFault(
    !apiError || isLimit || status === 401 ? 'unavailable' : 'refused',
    message,
    status
  )
}
