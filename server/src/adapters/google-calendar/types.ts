/** The operator registers this, under PUBLIC_URL, as the OAuth client's redirect URI. */
export const RETURN_PATH = '/google/return'

export const SCOPES = {
  ownCalendars: 'https://www.googleapis.com/auth/calendar.app.created',
  busyTimes: 'https://www.googleapis.com/auth/calendar.freebusy',
}

export interface GoogleAccess {
  clientId: string
  clientSecret: string
  redirectUri: string
  /** Only the sandbox names other addresses than Google's. */
  simulation?: { apiUrl: string; consentUrl: string }
}

/** Each call, here and on an account, rejects with a `GoogleFault`. */
export interface GoogleCalendar {
  /** Resolves if Google knows the client's id and secret. */
  checkClient(): Promise<void>
  consentUrl(state: string): Promise<string>
  /** Trades the code from the consent page for a refresh token. */
  redeem(code: string): Promise<string>
  revoke(refreshToken: string): Promise<void>
  /** For one spell of work: it asks for a new access token, and so notices a revoked grant. */
  open(refreshToken: string): Promise<GoogleAccount>
}

export interface GoogleAccount {
  hasCalendar(calendarId: string): Promise<boolean>
  createCalendar(business: { name: string; timezone: string }): Promise<string>
  /** Creates it, updates it or brings it back. */
  saveEvent(calendarId: string, event: CalendarEvent): Promise<void>
  /** One that is not there counts as deleted. */
  deleteEvent(calendarId: string, eventId: string): Promise<void>
  /** Of the primary calendar, which holds none of our own events. */
  busyTimes(within: Period): Promise<Period[]>
}

export interface Period {
  start: Date
  end: Date
}

export interface CalendarEvent extends Period {
  id: string
  title: string
  location: string | null
  notes: string
}

/** Its message is written for the user. The SDK's own errors carry tokens, so none is kept. */
export class GoogleFault extends Error {
  /** `refused`: this request alone. `unavailable`: any other would fail too, for now. */
  readonly kind: 'revoked' | 'unavailable' | 'refused'
  readonly status: number | undefined

  constructor(kind: GoogleFault['kind'], message: string, status?: number) {
    super(message)
    this.kind = kind
    this.status = status
  }
}
