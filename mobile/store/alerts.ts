import { notifyNow } from '@/lib/notifier'
import type { Alert } from '@/lib/notifier-types'
import { store } from '.'
import type { AlertKind } from './alert-preferences'

/** Shows a notification, if this device wants that kind. The screen says the same, so a failure is let pass. */
export function raiseAlert(kind: AlertKind, alert: Alert): void {
  if (store.getState().alertPreferences[kind]) notifyNow(alert).catch(() => undefined)
}
