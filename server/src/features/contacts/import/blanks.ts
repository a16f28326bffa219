import type { Person } from './read-rows.ts'

export type Details = Omit<Person, 'type'>

const MAX_TAGS = 30

/** What `news` adds to `known` without overwriting anything. Empty when it adds nothing. */
export function blanksFilled(known: Details, news: Details): Partial<Details> {
  const filled: Partial<Details> = {}
  for (const field of ['phone', 'email', 'address'] as const) {
    if (!known[field] && news[field]) filled[field] = news[field]
  }
  // Two people can share a phone, and one must not end up with half of the other's name.
  const agrees = (field: 'firstName' | 'lastName') =>
    !known[field] || known[field].toLowerCase() === news[field]?.toLowerCase()
  if (!known.firstName && news.firstName && (agrees('lastName') || !news.lastName))
    filled.firstName = news.firstName
  if (!known.lastName && news.lastName && agrees('firstName')) filled.lastName = news.lastName
  const tags = withTags(known.tags, news.tags)
  if (tags.length > known.tags.length) filled.tags = tags
  return filled
}

export function withTags(tags: string[], more: string[]): string[] {
  return [...new Set([...tags, ...more])].slice(0, MAX_TAGS)
}
