import type { Settings } from '../../kernel/settings.ts'
import { accountOn } from './account.ts'
import { throwFault } from './faults.ts'
import {
  GoogleFault,
  RETURN_PATH,
  SCOPES,
  type GoogleAccess,
  type GoogleCalendar,
} from './types.ts'

const TIMEOUT_MS = 6000

/** The real Google, or null when its settings are not set. */
export function googleFromSettings(settings: Settings, publicUrl: string): GoogleCalendar | null {
  const { GOOGLE_CLIENT_ID: clientId, GOOGLE_CLIENT_SECRET: clientSecret } = settings
  if (!clientId || !clientSecret) return null
  return createGoogleCalendar({ clientId, clientSecret, redirectUri: publicUrl + RETURN_PATH })
}

export function createGoogleCalendar(access: GoogleAccess): GoogleCalendar {
  const scopes = Object.values(SCOPES)

  async function open(refreshToken: string) {
    const auth = await oauthClient(access)
    auth.setCredentials({ refresh_token: refreshToken })
    await auth.getAccessToken().catch(throwFault)
    const { calendar } = await loadSdk()
    const rootUrl = access.simulation?.apiUrl
    return accountOn(calendar({ version: 'v3', auth, rootUrl, retry: false }))
  }

  return {
    open,
    async checkClient() {
      // Google judges the client before the token, so "no such grant" is the good answer.
      await open('none').catch((error: unknown) => {
        if (!(error instanceof GoogleFault && error.kind === 'revoked')) throw error
      })
    },
    consentUrl: async (state) =>
      (await oauthClient(access)).generateAuthUrl({
        state,
        scope: scopes,
        access_type: 'offline',
        prompt: 'consent',
      }),
    async redeem(code) {
      const { tokens } = await (await oauthClient(access)).getToken(code).catch(throwFault)
      const granted = tokens.scope?.split(' ') ?? []
      if (tokens.refresh_token && scopes.every((scope) => granted.includes(scope)))
        return tokens.refresh_token
      throw new GoogleFault('refused', 'Both of Google’s boxes need a tick.')
    },
    async revoke(refreshToken) {
      await (await oauthClient(access)).revokeToken(refreshToken).catch(throwFault)
    },
  }
}

// Start-up should not wait for the SDK, which most servers never use.
function loadSdk() {
  return import('@googleapis/calendar')
}

// Never `GoogleAuth`, which hunts for default credentials and probes the cloud metadata address.
async function oauthClient({ simulation, ...client }: GoogleAccess) {
  const { auth } = await loadSdk()
  return new auth.OAuth2({
    ...client,
    transporterOptions: { timeout: TIMEOUT_MS, noProxy: ['127.0.0.1'] },
    endpoints: simulation && {
      oauth2AuthBaseUrl: simulation.consentUrl,
      oauth2TokenUrl: `${simulation.apiUrl}/token`,
      oauth2RevokeUrl: `${simulation.apiUrl}/revoke`,
    },
  })
}
