import { measureText } from '@crm/core/sms-segments'
import fc from 'fast-check'
import smpp from 'smpp'
import { describe, expect, it } from 'vitest'
import { isReceipt, readReceipt } from '../../src/adapters/sms/receipt-pdu.ts'
import { readText, writeText } from '../../src/adapters/sms/text-pdu.ts'

const text = { from: '+13125550142', to: '+17735550188', part: null, validForSec: null }
const hex = (digits) => Buffer.from(digits.replaceAll(' ', ''), 'hex')

describe('writing a text', () => {
  it('uses the GSM alphabet and its escapes', () => {
    expect(writeText({ ...text, body: '@$_€é', encoding: 'gsm' })).toMatchObject({
      data_coding: 0,
      destination_addr: '17735550188',
      short_message: hex('00 02 11 1b65 05'),
    })
  })

  it('gives each character of that alphabet the library’s code', () => {
    const alphabet = Array.from({ length: 0x20ad }, (_, code) => String.fromCharCode(code)).filter(
      (character) => measureText(character).encoding === 'gsm'
    )
    const body = alphabet.join('').repeat(2)
    expect(alphabet.length).toBeGreaterThan(130)
    expect(writeText({ ...text, body, encoding: 'gsm' }).short_message).toEqual(
      smpp.gsmCoder.encode(body, 0)
    )
  })

  it('puts the place in a long text before Unicode content', () => {
    const part = { reference: 7, index: 2, total: 3 }
    expect(writeText({ ...text, body: 'ë😀', encoding: 'ucs2', part })).toMatchObject({
      data_coding: 8,
      esm_class: 0x40,
      short_message: hex('050003070302 00eb d83dde00'),
    })
  })

  it.each([
    [90_061, '000001010101000R'],
    [0.2, '000000000001000R'],
    [1e9, '000007000000000R'],
  ])('gives %d s of validity as %s', (validForSec, period) => {
    const fields = writeText({ ...text, body: 'a', encoding: 'gsm', validForSec })
    expect(fields.validity_period).toBe(period)
  })

  it('is read back unchanged', () => {
    const unit = fc.constantFrom(...'aZ @£$¥èÇ\nØ_Δ^{}\\[~]|€§¿ñë’😀')
    fc.assert(
      fc.property(fc.string({ unit }), (body) => {
        const fields = writeText({ ...text, body, encoding: measureText(body).encoding })
        expect(readText(fields)).toMatchObject({ from: text.from, to: text.to, body })
      }),
      { seed: 1, numRuns: 500 }
    )
  })
})

describe('reading a text', () => {
  it.each([
    ['ASCII', 1, Buffer.from('a_b@c.com $5'), 'a_b@c.com $5'],
    ['Latin-1', 3, hex('5a6feb'), 'Zoë'],
    ['GSM with a message class', 0xf3, hex('610062'), 'a@b'],
    ['Unicode with a message class', 0x18, hex('00eb'), 'ë'],
    ['padding', 1, hex('53544f5000'), 'STOP'],
  ])('understands %s', (_name, data_coding, short_message, body) => {
    expect(readText({ data_coding, short_message }).body).toBe(body)
  })

  it.each([
    [{ esm_class: 0x40, short_message: hex('06080401020302 61') }],
    [
      {
        message_payload: hex('61'),
        sar_msg_ref_num: 258,
        sar_total_segments: 3,
        sar_segment_seqnum: 2,
      },
    ],
  ])('finds the place in a long text in %#', (fields) => {
    const part = { reference: 258, total: 3, index: 2 }
    expect(readText(fields)).toMatchObject({ body: 'a', part })
  })

  it('reads any bytes without throwing', () => {
    const byte = fc.nat(255)
    fc.assert(
      fc.property(fc.uint8Array(), byte, byte, (bytes, esm_class, data_coding) => {
        const { body } = readText({ short_message: Buffer.from(bytes), esm_class, data_coding })
        expect(body).not.toContain('\0')
      }),
      { seed: 1, numRuns: 1000 }
    )
  })
})

describe('reading a receipt', () => {
  const written = (report) => ({ esm_class: 4, short_message: Buffer.from(report) })

  it.each([
    [written('id:00AB12 sub:001 dlvrd:001 stat:DELIVRD err:000 text:Hi'), null],
    [written('id:ab12 stat:UNDELIV err:001 Text:id:9 stat:DELIVRD'), /could not deliver/],
    [{ esm_class: 4, receipted_message_id: 'AB12', message_state: 3 }, /in time/],
  ])('understands form %#', (pdu, failure) => {
    expect(readReceipt(pdu, false)).toMatchObject({
      providerId: 'ab12',
      failure: failure && expect.stringMatching(failure),
    })
  })

  it('turns a decimal id back into the one that the answer gave', () => {
    expect(readReceipt(written('id:0000043794 stat:DELIVRD'), true)?.providerId).toBe('ab12')
  })

  it('lets a report of progress settle nothing', () => {
    expect(readReceipt(written('id:1 stat:ENROUTE'), false)).toBeNull()
  })

  it('does not take a customer’s words for one', () => {
    expect(isReceipt({ ...written('id:1 stat:DELIVRD'), esm_class: 0x40 })).toBe(false)
  })
})
