import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import { Secrets } from '../../src/kernel/secrets.ts'

const secrets = new Secrets('a root key that is long enough to use')
const anyText = fc.string({ unit: 'grapheme' })

describe('secrets', () => {
  it('verify only what they signed, for the same purpose, unchanged', () => {
    const property = fc.property(anyText, fc.nat(), (text, position) => {
      const token = secrets.sign('link', text)
      const at = position % token.length
      const damaged = token.slice(0, at) + (token[at] === 'A' ? 'B' : 'A') + token.slice(at + 1)
      expect(secrets.verify('link', token)).toBe(text)
      expect(secrets.verify('link', damaged)).toBeNull()
      expect(secrets.verify('other', token)).toBeNull()
      expect(new Secrets('another key').verify('link', token)).toBeNull()
    })
    fc.assert(property, { seed: 1 })
  })

  it('decrypt only for the same purpose', () => {
    const property = fc.property(anyText, (text) => {
      const sealed = secrets.encrypt('token', text)
      expect(secrets.decrypt('token', sealed)).toBe(text)
      expect(() => secrets.decrypt('other', sealed)).toThrow()
    })
    fc.assert(property, { seed: 2 })
  })
})
