// Each pattern reads one short line, so the time taken grows only with the length of the mail.
const MAX_MARKER_LENGTH = 300
const HEADER_LINES = 4

const QUOTED = /^\s*>/
const DIVIDER =
  /^(-+ ?(original message|mensaje original|message d'origine|ursprüngliche nachricht) ?-*|_{20,})$/i
const FROM_HEADER = /^\*?(from|de|von|van|da) ?:/i
const LATER_HEADER =
  /^\*?(sent|date|to|subject|enviado( el)?|envoyé|gesendet|verzonden|inviato) ?:/i
const OPENS_ATTRIBUTION = /^(on|el|le|am|il|em|op) /i
const WROTE = /(^|\s)(wrote|escribió|écrit|schrieb|scritto|escreveu|schreef)[\s:]/i
const CLIENTS_OWN_LINE =
  /^(sent from (my|yahoo|mail|outlook|gmail)|get outlook for|enviado desde mi)\b/i

/** Drops the mail that is being answered. Answers between marked quotes, and signatures, stay. */
export function withoutQuotes(text: string): string {
  const lines = text.split(/\r?\n/)
  const markers = lines.map((line) => (line.length > MAX_MARKER_LENGTH ? '…' : line.trim()))
  const kept: string[] = []
  for (let at = 0; at < lines.length; at++) {
    const [marker = '', ...following] = markers.slice(at, at + 1 + HEADER_LINES)
    const attribution = attributionLength(marker, following[0])
    if (attribution > 0) {
      // Where the quote carries no marks, all that follows belongs to it.
      if (!following.some((line) => QUOTED.test(line))) break
      at += attribution - 1
    } else if (startsHeaders(marker, following)) break
    else if (!QUOTED.test(lines[at] ?? '') && !CLIENTS_OWN_LINE.test(marker))
      kept.push(lines[at] ?? '')
  }
  return kept.join('\n').trim()
}

/** The lines of "On Tuesday at 10:00, Dana wrote:", which a mail client may wrap once. */
function attributionLength(line: string, next = ''): number {
  const isWhole = (words: string) => words.endsWith(':') && /\d/.test(words) && WROTE.test(words)
  if (!OPENS_ATTRIBUTION.test(line)) return 0
  if (isWhole(line)) return 1
  return !OPENS_ATTRIBUTION.test(next) && !QUOTED.test(next) && isWhole(`${line} ${next}`) ? 2 : 0
}

function startsHeaders(line: string, following: string[]): boolean {
  if (DIVIDER.test(line)) return following.some((next) => FROM_HEADER.test(next))
  return FROM_HEADER.test(line) && following.some((next) => LATER_HEADER.test(next))
}
