import { sql } from 'drizzle-orm'
import { drizzle } from 'drizzle-orm/node-postgres'
import { EventEmitter } from 'node:events'
import pg from 'pg'
import type { Clock } from '../kernel/clock.ts'
import { EventBus } from '../kernel/events.ts'
import type { Log } from '../kernel/log.ts'
import { NOTICE_CHANNEL, withConnection, type Driver } from './driver.ts'
import type { Scope, SystemQuery, Tx } from './scope.ts'

export interface Database {
  /** Never use `db` inside `work`: the embedded database has one connection and would deadlock. */
  inBusiness<Result>(businessId: string, work: (scope: Scope) => Promise<Result>): Promise<Result>
  /** Runs outside a transaction, so a query of several statements opens its own. */
  system<Result>(query: SystemQuery<Result>): Promise<Result>
  /** Hears `scope.signal` from every process. `changed` comes with a table's name as its detail. */
  onSignal(name: string, listener: (businessId: string, detail: string) => void): () => void
  events: EventBus<Scope>
}

export async function createDatabase(driver: Driver, clock: Clock, log: Log): Promise<Database> {
  const events = new EventBus<Scope>()
  const signals = new EventEmitter().setMaxListeners(0)
  await driver.listen((payload) => {
    const [name = '', businessId, ...detail] = payload.split(' ')
    signals.emit(name, businessId, detail.join(' '))
  })

  return {
    events,
    system: (query) =>
      withConnection(driver, (connection) =>
        query.runAcrossBusinesses(txOn(connection), clock.now())
      ),
    onSignal(name, listener) {
      signals.on(name, listener)
      return () => signals.off(name, listener)
    },
    async inBusiness(businessId, work) {
      const afterCommit: (() => unknown)[] = []
      const result = await withConnection(driver, async (connection) => {
        const now = clock.now()
        await connection.query(
          `BEGIN; SET LOCAL ROLE crm_tenant;
           SET LOCAL crm.business_id = ${pg.escapeLiteral(businessId)};
           SET LOCAL crm.now = ${pg.escapeLiteral(now.toISOString())}`
        )
        const value = await work(
          createScope(txOn(connection), businessId, now, events, afterCommit)
        )
        const { command } = await connection.query('COMMIT')
        if (command !== 'COMMIT') throw new Error('A swallowed error rolled the transaction back')
        return value
      })
      for (const action of afterCommit) {
        Promise.resolve()
          .then(action)
          .catch((err: unknown) => log.error({ err }, 'Work after a commit failed'))
      }
      return result
    },
  }
}

const txByConnection = new WeakMap<pg.PoolClient, Tx>()

function txOn(connection: pg.PoolClient): Tx {
  const tx = txByConnection.get(connection) ?? drizzle(connection, { casing: 'snake_case' })
  txByConnection.set(connection, tx)
  return tx
}

function createScope(
  tx: Tx,
  businessId: string,
  now: Date,
  events: EventBus<Scope>,
  afterCommit: (() => unknown)[]
): Scope {
  const scope: Scope = {
    tx,
    businessId,
    now,
    emit: (event, payload) => events.emit(scope, event, payload),
    afterCommit: (action) => afterCommit.push(action),
    async signal(name, detail = '') {
      await tx.execute(
        sql`SELECT pg_notify(${NOTICE_CHANNEL}, ${`${name} ${businessId} ${detail}`})`
      )
    },
    async lock(key) {
      await tx.$client.query({
        name: 'lock',
        text: 'SELECT pg_advisory_xact_lock(hashtextextended($1, 0))',
        values: [businessId + key],
      })
    },
    async attempt(work) {
      const earlierActions = afterCommit.length
      await tx.$client.query('SAVEPOINT attempt')
      try {
        const result = await work()
        await tx.$client.query('RELEASE attempt')
        return result
      } catch (error) {
        afterCommit.length = earlierActions
        await tx.$client.query('ROLLBACK TO attempt; RELEASE attempt')
        throw error
      }
    },
  }
  return scope
}
