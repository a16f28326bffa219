import { describe, expect, it } from 'vitest'
import { serverForFile } from '../support/server.ts'
import { openSocket } from '../support/socket.ts'

const server = serverForFile()

describe('bad requests', () => {
  it.each([
    ['broken JSON', '{"firstName":', 400, /not valid JSON/],
    ['JSON that is no object', '"Maria"', 400, /not valid JSON/],
    ['a list for an object', '[]', 400, /expected object/],
    ['a wrong type', '{"firstName":7}', 400, /firstName/],
    [
      'deep nesting',
      `{"tags":${'['.repeat(100_000)}${']'.repeat(100_000)}}`,
      400,
      /nested more than 16/,
    ],
    ['an oversized body', `{"firstName":"${'a'.repeat(2 ** 21)}"}`, 413, /limit of 1 MB/],
  ])('refuse %s by its cause', async (_name, body, status, message) => {
    const business = await server.newBusiness()
    const reply = await business.raw('POST', '/contacts', body)
    expect(reply.status).toBe(status)
    expect(reply.body.error.message).toMatch(message)
    expect(await business.all('/contacts')).toEqual([])
  })

  it('refuse a malformed address, limit or cursor', async () => {
    const business = await server.newBusiness()
    const forged = Buffer.from('["yesterday-ish","x"]').toString('base64url')
    const paths = [
      '/calls/7',
      '/calls/%E0%A4',
      '/nothing',
      '/calls?limit=201',
      '/calls?cursor=zz',
      `/calls?cursor=${forged}`,
    ]
    const replies = await Promise.all(paths.map((path) => business.raw('GET', path)))
    expect(replies.map(({ body }) => body.error.code)).toEqual([
      'not_found',
      'invalid',
      'not_found',
      'invalid',
      'invalid',
      'invalid',
    ])
  })

  it('keep text as text, less what cannot be stored', async () => {
    const business = await server.newBusiness()
    const firstName = `Robert'); DROP TABLE contacts;-- <b>😀`
    expect(
      (await business.post('/contacts', { firstName: `${firstName}\0\ud800` })).firstName
    ).toBe(firstName)
  })
})

describe('the event socket', () => {
  it.each([
    ['text that is not JSON', 'hello', 4400],
    ['another kind of frame', '{"type":"changed"}', 4400],
    ['bytes', Buffer.from([0, 255, 7]), 4400],
    ['an unknown token', '{"type":"hello","token":"x"}', 4401],
    ['an oversized frame', 'x'.repeat(200_000), expect.toBeOneOf([1006, 1009])],
  ])('closes on %s', async (_name, frame, code) => {
    const { socket, frames, closed } = await openSocket(server.url, '/api/events')
    socket.on('error', () => {}).send(frame)
    expect(await closed).toEqual(code)
    expect(frames).toEqual([])
    expect((await fetch(`${server.url}/api/health`)).status).toBe(200)
  })

  it('tells a business of its own changes only', async () => {
    const [mine, theirs] = [await server.newBusiness(), await server.newBusiness()]
    const { socket, frames } = await openSocket(server.url, '/api/events', mine.token)
    await expect.poll(() => frames[0]?.type).toBe('clock')
    socket.send('ignored')
    await theirs.post('/invites')
    await mine.post('/contacts', { firstName: 'Maria' })
    const changed = () => frames.flatMap((frame) => frame.resources ?? [])
    await expect.poll(changed).toContain('contacts')
    expect(changed()).not.toContain('invites')
  })
})
