import { expect, it, onTestFinished } from 'vitest'
import { hasStatus, messages } from '../server/src/db/schema/messages.ts'
import { readSettings } from '../server/src/kernel/settings.ts'
import { startMailServer } from '../server/src/sandbox/mail-server.ts'
import { startSmsCentre } from '../server/src/sandbox/sms-centre.ts'
import { startServer } from '../server/src/start.ts'
import { apiClient } from '../server/test/support/api.ts'
import { addAudience } from '../server/test/support/audience.ts'
import { newBusiness } from '../server/test/support/business.ts'
import { spawnServer } from '../server/test/support/server-process.ts'
import { newStorage, postgresAdminUrl } from '../server/test/support/storage.ts'
import { TEST_SETTINGS } from '../server/test/support/test-settings.ts'

const RECIPIENTS = 2000
const FAULTS = 10
const DROP_AFTER = 20
const KILL_AFTER = 70
const MOST_IN_A_ROUND = 130
const OFTEN = { interval: 5, timeout: 90_000 }

it.each([
  ['the embedded database', () => null, 1],
  ['PostgreSQL with 3 processes', postgresAdminUrl, 3],
])(
  'campaigns by text and mail outlast 10 kills and 10 dropped links on %s',
  async (_name, adminUrl, processCount) => {
    const { ends, urls } = await startFarEnds()
    const storage = await newStorage(adminUrl())
    const env = { ...storage.env, ...urls, LEASE_SECONDS: '3' }
    const servers = []
    onTestFinished(() => Promise.all(servers.map(({ kill }) => kill())).then(storage.remove))
    const { id, token } = await inProcess(env, seed)
    servers.push(
      ...(await Promise.all(Array.from({ length: processCount }, () => spawnServer(env))))
    )
    const api = () => apiClient(servers[0].url, token)

    for (const end of ends) {
      const offer = {
        name: 'Offer',
        subject: 'Offer',
        body: 'Hi {{firstName}}, book a pipe check.',
      }
      const audience = { type: 'all' }
      end.campaign = `/campaigns/${(await api().post('/campaigns', { ...offer, audience, channel: end.channel })).id}`
      await api().post(`${end.campaign}/send`)
    }

    for (let fault = 0; fault < FAULTS; fault++) {
      for (const end of ends) {
        end.dropAt = end.taken.length + DROP_AFTER
        end.killAt = end.taken.length + KILL_AFTER
        end.letThrough(MOST_IN_A_ROUND)
      }
      await expect.poll(() => ends.every((end) => end.taken.length > end.killAt), OFTEN).toBe(true)
      await servers[fault % processCount].kill()
      for (const end of ends) expect(end.taken.length).toBeLessThan(RECIPIENTS)
      servers[fault % processCount] = await spawnServer(env)
    }

    for (const end of ends) end.letThrough(Infinity)
    for (const { campaign, taken, droppedAt } of ends) {
      await expect
        .poll(() => api().get(campaign), { timeout: 90_000 })
        .toMatchObject({ status: 'sent' })
      const recipients = await api().all(`${campaign}/recipients`)
      const reached = new Set(taken)
      const unconfirmed = recipients.filter(({ status }) => status === 'unconfirmed')
      const sent = recipients.filter(({ status }) => status === 'sent' || status === 'delivered')

      expect(droppedAt).toHaveLength(FAULTS)
      expect(taken).toHaveLength(reached.size)
      expect(sent.length + unconfirmed.length).toBe(RECIPIENTS)
      expect(sent.filter(({ address }) => !reached.has(address))).toEqual([])
    }

    await Promise.all(servers.map(({ kill }) => kill()))
    const inDoubt = await inProcess(env, ({ runtime }) =>
      runtime.db.inBusiness(id, ({ tx }) =>
        tx.select().from(messages).where(hasStatus('unconfirmed'))
      )
    )
    for (const { channel, window, droppedAt } of ends) {
      const rows = inDoubt.filter((row) => row.channel === channel)
      const killed = rows.filter(({ reason }) => reason.startsWith('The server stopped'))
      const dropped = rows.filter((row) => !killed.includes(row))
      const byKill = killed.map(({ ownerId }) => ownerId)
      const byDrop = dropped.map(({ claimedAt }) => droppedAt.find((at) => at >= claimedAt))
      expect(byDrop).not.toContain(undefined)
      expect(rows.length).toBeGreaterThan(0)
      expect(mostOfAKind(byKill)).toBeLessThanOrEqual(2 * window)
      expect(mostOfAKind(byDrop)).toBeLessThanOrEqual(window)
    }
  },
  420_000
)

/** Past its allowance it keeps its answers back, so that a campaign lasts until the last fault. */
function farEnd(channel, window) {
  let allowedUntil = 0
  let release
  let released = new Promise((resolve) => (release = resolve))
  return {
    channel,
    window,
    taken: [],
    dropAt: Infinity,
    droppedAt: [],
    letThrough(count) {
      allowedUntil = this.taken.length + count
      release()
      released = new Promise((resolve) => (release = resolve))
    },
    plan(dropLink) {
      if (this.taken.length >= allowedUntil) return { answerWhen: released }
      if (this.taken.length < this.dropAt) return { answerAfterMs: window }
      this.dropAt = Infinity
      this.droppedAt.push(new Date())
      return { dropLink }
    },
  }
}

async function startFarEnds() {
  const [texts, mail] = [farEnd('sms', 10), farEnd('email', 5)]
  const centre = await startSmsCentre({ onText: ({ to }) => texts.taken.push(to) })
  // Half of the texts get no receipt, which would otherwise make up for a lost answer.
  centre.script = ({ to }) => ({ ...texts.plan(true), receipt: to % 2 ? 'none' : 'DELIVRD' })
  const mailServer = await startMailServer({ onMail: ({ to }) => void mail.taken.push(to) })
  mailServer.script = () => mail.plan('after-content')
  onTestFinished(() => Promise.all([centre.stop(), mailServer.stop()]))
  return { ends: [texts, mail], urls: { SMPP_URL: centre.url, SMTP_URL: mailServer.url } }
}

async function inProcess(env, work) {
  const server = await startServer(readSettings({ ...TEST_SETTINGS, ...env }))
  return work(server).finally(() => server.stop())
}

async function seed(server) {
  const business = await newBusiness(server.url)
  await addAudience(server, business.id, RECIPIENTS)
  return business
}

function mostOfAKind(values) {
  return Math.max(0, ...values.map((value) => values.filter((other) => other === value).length))
}
