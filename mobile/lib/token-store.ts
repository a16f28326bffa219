import * as Keychain from 'react-native-keychain'

const OPTIONS = { service: 'session-token' }

export async function readToken(): Promise<string | null> {
  const stored = await Keychain.getGenericPassword(OPTIONS)
  return stored ? stored.password : null
}

export async function writeToken(token: string | null): Promise<void> {
  if (token === null) await Keychain.resetGenericPassword(OPTIONS)
  else await Keychain.setGenericPassword('token', token, OPTIONS)
}
