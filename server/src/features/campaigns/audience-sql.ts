import { RECENT_CAMPAIGN_DAYS, type Audience } from '@crm/core/shapes/campaign'
import type { MessageChannel } from '@crm/core/shapes/common'
import { sql, type SQL } from 'drizzle-orm'

export interface Selection {
  channel: MessageChannel
  audience: Audience
  skipRecent?: boolean
  /** Both are set for a part of a split campaign. */
  id?: string
  splitId?: string | null
}

/** One row for each address in the audience: how many contacts share it, and what stands against it. */
export function audienceAddresses(selection: Selection): SQL {
  return sql`(
    SELECT ${objections(selection)} ->> address AS objection, address IS NULL AS is_missing, contacts
    FROM (
      SELECT ${addressColumn(selection)} AS address, count(*)::int AS contacts
      FROM contacts WHERE ${isInAudience(selection)} GROUP BY 1) AS grouped)`
}

/** One row for each contact in the audience. `cause` is null for those who get the message. */
export function audienceMembers(selection: Selection): SQL {
  const address = addressColumn(selection)
  return sql`(
    SELECT id, first_name AS "firstName", last_name AS "lastName", address,
      CASE WHEN address IS NULL THEN 'no_address'
        WHEN objection <> 'recent_campaign' THEN objection
        WHEN place > 1 THEN 'shared_address'
        WHEN ${selection.skipRecent ?? false} THEN objection END AS cause
    FROM (
      SELECT id, first_name, last_name, ${address} AS address,
        ${objections(selection)} ->> ${address} AS objection,
        row_number() OVER (
          PARTITION BY ${address} ORDER BY first_name = '', type <> 'customer', created_at, id) AS place
      FROM contacts WHERE ${isInAudience(selection)}) AS ranked)`
}

function isInAudience({ audience, id, splitId }: Selection): SQL {
  if (splitId) {
    return sql`id IN (SELECT unnest(contact_ids) FROM campaign_parts WHERE campaign_id = ${id})`
  }
  if (audience.type === 'all') return sql`true`
  if (audience.type === 'tag') return sql`${audience.tag ?? ''} = ANY (tags)`
  return sql`type = ${audience.type === 'leads' ? 'lead' : 'customer'}`
}

// One object from address to cause, built once, is as fast whatever the planner knows of the
// tables. A join can become a nested loop just after an import. Of equal keys the last is kept.
function objections(selection: Selection): SQL {
  const { channel, id = null, splitId = null } = selection
  const address = addressColumn(selection)
  const hasGone = sql`status IN ('queued', 'sending', 'sent', 'delivered', 'unconfirmed')`
  const lately = sql`(SELECT business_now() - make_interval(days => ${RECENT_CAMPAIGN_DAYS}))`
  return sql`(
    SELECT jsonb_object_agg(address, cause ORDER BY weight) FROM (
      SELECT 1 AS weight, 'recent_campaign' AS cause,
        CASE WHEN channel = ${channel} THEN address
          ELSE (SELECT ${address} FROM contacts WHERE id = messages.contact_id) END AS address
      FROM messages WHERE ${hasGone} AND coalesce(sent_at, send_at) > ${lately}
        AND campaign_id = ANY (ARRAY(
          SELECT id FROM campaigns WHERE started_at > ${lately} OR status = 'sending'
            OR resumed_at > now() - make_interval(days => ${RECENT_CAMPAIGN_DAYS + 1})))
      UNION ALL
      SELECT 2, 'shared_address', address FROM messages WHERE ${hasGone} AND campaign_id = ANY (ARRAY(
        SELECT id FROM campaigns WHERE split_id = ${splitId} AND id <> ${id}))
      UNION ALL
      SELECT 3, 'spam_caller', ${spamCallerAddress(address)}
      FROM (SELECT DISTINCT contact_id FROM calls WHERE outcome = 'spam') AS spam
      UNION ALL
      SELECT 4, 'dead_address', address FROM dead_addresses WHERE channel = ${channel}
      UNION ALL
      SELECT 5, 'opted_out', address FROM consents WHERE channel = ${channel} AND opted_out
    ) AS objection WHERE address IS NOT NULL)`
}

// Anything else that the business knows of them, such as a tag or a job, makes them a real contact.
function spamCallerAddress(address: SQL): SQL {
  return sql`(
    SELECT ${address} FROM contacts AS caller
    WHERE id = spam.contact_id AND source = 'call' AND type = 'lead' AND tags = '{}'
      AND NOT EXISTS (SELECT FROM calls WHERE contact_id = caller.id AND outcome NOT IN ('spam', 'missed'))
      AND NOT EXISTS (SELECT FROM appointments WHERE contact_id = caller.id)
      AND NOT EXISTS (SELECT FROM deals WHERE contact_id = caller.id)
      AND NOT EXISTS (SELECT FROM contacts WHERE phone = caller.phone AND id <> caller.id))`
}

function addressColumn({ channel }: Selection): SQL {
  return sql.raw(channel === 'sms' ? 'phone' : 'email')
}
