/**
 * Statements that are started together reach the database in one trip, and run in that order.
 * Unlike `Promise.all` this waits for every one, so none can outlive a transaction that failed.
 */
export async function together<const Work extends readonly unknown[]>(...work: Work) {
  await Promise.allSettled(work)
  return Promise.all(work)
}
