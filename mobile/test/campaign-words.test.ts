import { expect, test } from '@jest/globals'
import { progressOf, statusOf } from '@/components/campaigns/campaign-words'

const NONE = { sentCount: 0, skippedCount: 0, pendingCount: 0, unconfirmedCount: 0 }

test.each([
  ['Sending', 30, 90, { status: 'sending', sentCount: 30, skippedCount: 10, pendingCount: 60 }],
  ['Sent', 90, 90, { status: 'sent', sentCount: 90, skippedCount: 10 }],
  ['Cancelled', 30, 100, { status: 'cancelled', sentCount: 30, skippedCount: 70 }],
  ['None sent', 0, 100, { status: 'sent', skippedCount: 100 }],
  ['None sent', 100, 100, { status: 'sent', failedCount: 100 }],
])('a campaign for 100 reads “%s”, %i of %i', (label, done, total, fields) => {
  const campaign: any = { ...NONE, audienceCount: 100, ...fields }
  expect(statusOf(campaign).label).toBe(label)
  expect(progressOf(campaign)).toEqual({ done, total })
})
