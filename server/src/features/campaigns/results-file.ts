import { formatPhone } from '@crm/core/phone'
import { inZone } from '@crm/core/time'
import { currentBusiness } from '../../db/current-business.ts'
import type { Database } from '../../db/database.ts'
import { csvReply, type CsvRow } from '../../kernel/csv-reply.ts'
import type { RawReply } from '../../kernel/route.ts'
import { getCampaign } from './records.ts'
import { listRecipients } from './results.ts'

const ROWS_PER_READ = 500

export async function resultsFile(db: Database, businessId: string, id: string): Promise<RawReply> {
  const { campaign, timezone, country } = await db.inBusiness(businessId, async (scope) => ({
    campaign: await getCampaign(scope, id),
    ...(await currentBusiness(scope)),
  }))
  const isText = campaign.channel === 'sms'

  async function* rows(): AsyncGenerator<CsvRow> {
    let cursor: string | undefined
    do {
      const query = { cursor, limit: ROWS_PER_READ }
      const page = await db.inBusiness(businessId, (scope) =>
        listRecipients(scope, campaign, query)
      )
      for (const { address, sentAt, ...person } of page.items) {
        yield [
          person.firstName,
          person.lastName,
          address && isText ? formatPhone(address, country) : address,
          person.status,
          person.reason,
          sentAt && inZone(sentAt, timezone).format('YYYY-MM-DD HH:mm'),
          person.reply,
          person.booked ? 'yes' : 'no',
          person.optedOutSince || person.cause === 'opted_out' ? 'yes' : 'no',
        ]
      }
      cursor = page.nextCursor ?? undefined
    } while (cursor)
  }

  const person = ['First name', 'Last name', isText ? 'Phone' : 'Email']
  const outcome = ['Status', 'Reason', 'Sent', 'Reply', 'Booked', 'Opted out']
  return csvReply('campaign-results.csv', [...person, ...outcome], rows())
}
