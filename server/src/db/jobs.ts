import PgBoss from 'pg-boss'
import type * as z from 'zod'
import type { Log } from '../kernel/log.ts'
import { withConnection, type Driver } from './driver.ts'
import { outlastOutage } from './outages.ts'

const POLL_SECONDS = 5
const QUEUE_OPTIONS = { retryLimit: 5, retryDelay: 5, retryBackoff: true, expireInSeconds: 180 }

export interface JobQueue<Data> {
  /** Call after the commit. A job holds nothing that a sweep could not derive from the rows. */
  add(data: Data): Promise<void>
}

/** Background work in real time. Business deadlines are rows and a due loop instead. */
export interface Jobs {
  /** A job that throws is tried again with backoff. Jobs of one name run one at a time here. */
  define<Data extends object>(
    name: string,
    shape: z.ZodType<Data>,
    work: (data: Data) => Promise<unknown>
  ): JobQueue<Data>
  /** Runs in one process at each tick of the cron expression. */
  schedule(name: string, cron: string, work: () => Promise<unknown>): void
  stop(): Promise<void>
}

export async function startJobs(driver: Driver, log: Log): Promise<Jobs> {
  // pg-boss does not wait for the statement that ends a job, so after a stop nothing would catch
  // its failure. The job expires instead, and runs again.
  const executeSql = (text: string, values: unknown[]) =>
    driver.pool.ending
      ? new Promise<never>(() => {})
      : withConnection(driver, (connection) => connection.query(text, values))
  const boss = new PgBoss({ db: { executeSql } })
  const report = (err: unknown) => log.error({ err }, 'The job queue failed')
  boss.on('error', report)
  await boss.start()

  // A queue is a table partition. Making two at once deadlocks, here or across processes.
  let setUp: Promise<unknown> = Promise.resolve()
  function afterEarlierSetUp<Result>(step: () => Promise<Result>): Promise<Result> {
    const result = setUp.then(() => outlastOutage(step))
    setUp = result.catch(report)
    return result
  }

  async function startWorker(name: string, work: (data: unknown) => Promise<unknown>) {
    await boss.createQueue(name, { name, ...QUEUE_OPTIONS })
    const options = { pollingIntervalSeconds: POLL_SECONDS }
    const workerId: string = await boss.work(name, options, async ([job]) => {
      // More may be waiting, and the worker would otherwise sleep out its polling interval.
      boss.notifyWorker(workerId)
      await work(job?.data).catch((err: unknown) => {
        log.error({ err, job: name }, 'A job failed')
        throw err
      })
    })
    return workerId
  }

  return {
    define(name, shape, work) {
      const worker = afterEarlierSetUp(() =>
        startWorker(name, async (data) => work(shape.parse(data)))
      )
      return {
        async add(data) {
          const workerId = await worker
          await outlastOutage(() => boss.send(name, data))
          boss.notifyWorker(workerId)
        },
      }
    },
    schedule(name, cron, work) {
      void afterEarlierSetUp(() => startWorker(name, work))
      void afterEarlierSetUp(() => boss.schedule(name, cron))
    },
    async stop() {
      await setUp
      await boss.stop({ close: false, wait: true, timeout: 10_000 })
    },
  }
}
