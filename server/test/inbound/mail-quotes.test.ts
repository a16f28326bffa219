import { expect, it } from 'vitest'
import { withoutQuotes } from '../../src/inbound/mail-quotes.ts'

it.each([
  'On Tuesday, January 12, 2027 at 10:00:00 AM CST, Ortega <a@example.com> wrote:\n\nYour quote',
  'On Tue, Jan 12, 2027 at 10:00 AM Ortega Plumbing <a@example.com>\nwrote:\n\n> Your quote',
  'El mar, 12 ene 2027 a las 10:00, Ortega (<a@example.com>) escribió:\n> Your quote',
  'Am 12.01.2027 um 10:00 schrieb Ortega <a@example.com>:\n> Your quote',
  'De: Ortega <a@example.com>\nEnviado el: martes\n\nYour quote',
  `> ${'x on at '.repeat(2400)}`,
])('drops the quote %#', (quote) => {
  expect(withoutQuotes(`Friday works.\n\n${quote}`)).toBe('Friday works.')
})

it('keeps answers between and below marked quotes', () => {
  const mail = 'On 12 Jan 2027, Ortega wrote:\n> Which day?\nFriday\n> What time?\nNoon'
  expect(withoutQuotes(mail)).toBe('Friday\nNoon')
})

it.each([
  'On Friday at 3 I am home.\nMy landlord said:\nfix the tap',
  'From: the kitchen\nIt drips all night.',
  'Sent from the job site: the valve is stuck',
])('keeps %j', (words) => {
  expect(withoutQuotes(words)).toBe(words)
})
