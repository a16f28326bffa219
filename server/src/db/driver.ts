import type pg from 'pg'
import { DatabaseUnreachable } from './outages.ts'

export const NOTICE_CHANNEL = 'crm'
export const CONNECTION_WAIT_MS = 30_000

/** Connections to one database, embedded or PostgreSQL. */
export interface Driver {
  kind: 'embedded' | 'postgres'
  pool: pg.Pool
  listen(onNotice: (payload: string) => void): Promise<void>
  close(): Promise<void>
}

/** Unlike `pool.query`, this keeps the connection after an error: the embedded one is the only one. */
export async function withConnection<Result>(
  { pool }: Driver,
  work: (connection: pg.PoolClient) => Promise<Result>
): Promise<Result> {
  const connection = await pool.connect().catch((cause: unknown) => {
    throw pool.ending ? cause : new DatabaseUnreachable('No connection to the database', { cause })
  })
  let isBroken = false
  try {
    return await work(connection)
  } catch (error) {
    await connection.query('ROLLBACK').catch(() => (isBroken = true))
    throw isBroken ? new DatabaseUnreachable('Lost the database', { cause: error }) : error
  } finally {
    connection.release(isBroken)
  }
}
