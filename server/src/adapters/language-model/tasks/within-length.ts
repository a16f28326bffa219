/** Keeps the opening and the close, where people say what they want and what was agreed. */
export function withinLength(text: string, maxChars: number): string {
  if (text.length <= maxChars) return text
  const half = Math.floor(maxChars / 2)
  // Half a number would be another number, so each cut drops the word that it falls in.
  const opening = text.slice(0, half).replace(/\s\S*$/, '')
  const close = text.slice(-half).replace(/^\S*\s/, '')
  return `${opening}\n[…]\n${close}`
}
