import { randomInt } from 'node:crypto'
import { hashToken } from '../../kernel/secrets.ts'

// No 0, O, 1, I or L, which people mistake for one another.
const ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ'

/** "7KQ2-M9XD-4TZP": 59 bits that a person can read aloud. */
export function createTypedCode(): string {
  const letter = () => ALPHABET[randomInt(ALPHABET.length)]
  const group = () => Array.from({ length: 4 }, letter).join('')
  return Array.from({ length: 3 }, group).join('-')
}

export function hashTypedCode(typed: string): string {
  return hashToken(typed.toUpperCase().replace(/[^A-Z\d]/g, ''))
}
