export const FOLLOW_UP_SOURCES = ['call', 'appointment'] as const
export const FOLLOW_UP_STATUSES = ['pending', 'done', 'skipped', 'failed'] as const
