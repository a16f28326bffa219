export type NotifyPermission = 'granted' | 'denied' | 'unasked'

export interface Alert {
  /** A second alert with the same id replaces the first. */
  id: string
  title: string
  body: string
  /** The route that a tap opens. */
  href: string
}

export interface TimedAlert extends Alert {
  inMs: number
}
