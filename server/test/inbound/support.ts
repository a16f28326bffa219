import { randomUUID } from 'node:crypto'
import { expect } from 'vitest'
import { plusAddress } from '../../src/kernel/plus-address.ts'
import type { TestBusiness } from '../support/business.ts'

export const DANA = { firstName: 'Dana', phone: '+13125550177', email: 'dana@example.com' }

/** Oldest first. */
export async function received(business: TestBusiness) {
  return (await business.all('/messages?status=received')).reverse()
}

/** Writes to a contact as a member, and answers with the message once it has gone. */
export async function write(business: TestBusiness, contactId: string, message: object) {
  const { id } = await business.post('/messages', { contactId, body: 'Hello', ...message })
  await business.post(`/messages/${id}/send`)
  await expect
    .poll(async () => (await business.get(`/messages/${id}`)).status)
    .toMatch(/^(sent|delivered)$/)
  return business.get(`/messages/${id}`)
}

export function rawMail(headers: Record<string, string>, body: string): Buffer {
  const all = {
    From: DANA.email,
    Subject: 'Hello',
    'Message-ID': `<${randomUUID()}@example.com>`,
    ...headers,
  }
  const lines = Object.entries(all).map(([name, value]) => `${name}: ${value}`)
  return Buffer.from([...lines, '', body.replaceAll('\n', '\r\n')].join('\r\n'))
}

export function mailboxOf(business: TestBusiness): string {
  return plusAddress('hello@example.com', business.id)
}
