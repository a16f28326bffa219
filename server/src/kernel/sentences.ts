/** Typed and heard words often come without a full stop, and would run into one another. */
export function joinSentences(texts: string[]): string {
  return texts.map((text) => (/[.?!…]$/.test(text) ? text : `${text}.`)).join(' ')
}
