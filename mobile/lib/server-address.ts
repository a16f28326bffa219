import * as z from 'zod'

const LOCAL_HOST =
  /^(localhost|[\w-]+\.local|(10|127|192\.168|172\.(1[6-9]|2\d|3[01]))(\.\d+)+)(:\d+)?(\/|$)/i
const Address = z.url({ protocol: /^https?$/ })

/** The origin of an address as people type it, or null. Only local addresses default to plain HTTP. */
export function serverOrigin(typed: string): string | null {
  const text = typed.trim()
  const scheme = LOCAL_HOST.test(text) ? 'http' : 'https'
  const address = Address.safeParse(text.includes('://') ? text : `${scheme}://${text}`).data
  return address ? new URL(address).origin.toLowerCase() : null
}
