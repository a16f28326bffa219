/**
 * Claiming, and every change of consent, holds this lock. A transaction that will also change
 * rows which `messagesSettled` subscribers change must take it first, or the two can deadlock.
 */
export { lockConsent as lockOutbox } from '../consent/lock.ts'
