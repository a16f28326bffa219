export function withinDeadline<Result>(
  work: Promise<Result>,
  deadlineMs: number
): Promise<Result | null> {
  let timer: NodeJS.Timeout
  const lapse = new Promise<null>((resolve) => (timer = setTimeout(resolve, deadlineMs, null)))
  return Promise.race([work, lapse]).finally(() => clearTimeout(timer))
}
