import { RECENT_CAMPAIGN_DAYS, type Audience, type LeftOutCause } from '@crm/core/shapes/campaign'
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

/** Of several that stand against one address, the last here is the one that is given. */
const OBJECTIONS = [
  'recent_campaign',
  'shared_address',
  'spam_caller',
  'dead_address',
  'opted_out',
  'no_address',
] as const satisfies LeftOutCause[]

/**
 * One row for each objection, and one for none: how many addresses of the audience it stands
 * against, and how many contacts share them. Grouping does the work of a join, in one pass.
 */
export function audienceTallies(selection: Selection): SQL {
  return sql`
    SELECT ${objectionOfWeight()} AS objection, count(*)::int AS addresses, sum(contacts)::int AS contacts
    FROM (
      SELECT max(weight) AS weight, count(*) FILTER (WHERE weight IS NULL)::int AS contacts FROM (
        SELECT NULL::int AS weight, ${addressColumn(selection)} AS address
        FROM contacts WHERE ${isInAudience(selection)}
        UNION ALL SELECT weight, address FROM ${objections(selection)}
        UNION ALL SELECT ${weightOf('no_address')}, NULL
      ) AS mention GROUP BY address
    ) AS grouped WHERE contacts > 0 GROUP BY weight`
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
        ${objectionsByAddress(selection)} ->> ${address} AS objection,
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
function objectionsByAddress(selection: Selection): SQL {
  return sql`(
    SELECT jsonb_object_agg(address, ${objectionOfWeight()} ORDER BY weight) FROM ${objections(selection)})`
}

function objections(selection: Selection): SQL {
  const { channel, id = null, splitId = null } = selection
  const address = addressColumn(selection)
  const hasGone = sql`status IN ('queued', 'sending', 'sent', 'delivered', 'unconfirmed')`
  const lately = sql`(SELECT business_now() - make_interval(days => ${RECENT_CAMPAIGN_DAYS}))`
  return sql`(
    SELECT weight, address FROM (
      SELECT ${weightOf('recent_campaign')} AS weight,
        CASE WHEN channel = ${channel} THEN address
          ELSE (SELECT ${address} FROM contacts WHERE id = messages.contact_id) END AS address
      FROM messages WHERE ${hasGone} AND coalesce(sent_at, send_at) > ${lately}
        AND campaign_id = ANY (ARRAY(
          SELECT id FROM campaigns WHERE started_at > ${lately} OR status = 'sending'
            OR resumed_at > now() - make_interval(days => ${RECENT_CAMPAIGN_DAYS + 1})))
      UNION ALL
      SELECT ${weightOf('shared_address')}, address FROM messages
      WHERE ${splitId !== null} AND ${hasGone} AND campaign_id = ANY (ARRAY(
        SELECT id FROM campaigns WHERE split_id = ${splitId} AND id <> ${id}))
      UNION ALL
      -- Those whom a campaign that has just started has yet to queue.
      SELECT CASE WHEN other.split_id = ${splitId} THEN ${weightOf('shared_address')}
          ELSE ${weightOf('recent_campaign')} END,
        CASE WHEN other.channel = ${channel} THEN person.address
          ELSE (SELECT ${address} FROM contacts WHERE id = person.id) END
      FROM campaign_batches AS batch JOIN campaigns AS other ON other.id = batch.campaign_id,
        jsonb_to_recordset(batch.people) AS person(id uuid, address text)
      WHERE batch.cause IS NULL AND other.id IS DISTINCT FROM ${id}
      UNION ALL
      SELECT ${weightOf('spam_caller')}, ${spamCallerAddress(address)}
      FROM (SELECT DISTINCT contact_id FROM calls WHERE outcome = 'spam') AS spam
      UNION ALL
      SELECT ${weightOf('dead_address')}, address FROM dead_addresses WHERE channel = ${channel}
      UNION ALL
      SELECT ${weightOf('opted_out')}, address FROM consents WHERE channel = ${channel} AND opted_out
      OFFSET 0 -- Keeps the filter from running each sub-select a second time.
    ) AS found WHERE address IS NOT NULL) AS objection`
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

function weightOf(objection: (typeof OBJECTIONS)[number]): SQL {
  return sql`${OBJECTIONS.indexOf(objection) + 1}::int`
}

function objectionOfWeight(): SQL {
  return sql`(${sql.param(OBJECTIONS)}::text[])[weight]`
}
