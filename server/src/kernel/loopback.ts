import { isIPv4 } from 'node:net'

/**
 * Takes an address or a URL's host. Only plain spellings count: a resolver may send any other,
 * such as `127.0.0.999`, to DNS as a name.
 */
export function isLoopback(host: string): boolean {
  return isIPv4(host) ? host.startsWith('127.') : /^(localhost|::1|\[::1\])$/i.test(host)
}
