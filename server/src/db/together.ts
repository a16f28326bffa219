/**
 * Statements that are started together reach the database in one trip, and run in that order,
 * except that a Drizzle query starts a tick late, and so behind any `$client.query` beside it.
 * Unlike `Promise.all` this waits for every one, so none can outlive a transaction that failed.
 */
export async function together<const Work extends readonly unknown[]>(...work: Work) {
  // Drizzle runs a query again each time that it is awaited.
  const started = work.map((each) => Promise.resolve(each)) as unknown as Work
  await Promise.allSettled(started)
  return Promise.all(started)
}
