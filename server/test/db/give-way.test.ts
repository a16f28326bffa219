import { afterAll, beforeAll, expect, test } from 'vitest'
import { giveWay } from '../../src/db/system/give-way.ts'
import { startTestServer, type TestServer } from '../support/server.ts'
import { newStorage, type TestStorage } from '../support/storage.ts'

let storage: TestStorage
let server: TestServer

beforeAll(async () => {
  storage = await newStorage(null)
  server = await startTestServer(storage.env)
})

afterAll(async () => {
  await server.stop()
  await storage.remove()
})

test('on one connection, a request of several steps waits for only one commit of a long job', async () => {
  const { db } = server.runtime
  const { id } = await server.newBusiness()
  const order: string[] = []
  const take = (name: string) => db.inBusiness(id, async () => void order.push(name))

  async function job() {
    await take('job')
    await giveWay(db)
    await take('job')
  }
  async function request() {
    for (let step = 0; step < 3; step++) await take('request')
  }
  await Promise.all([job(), request()])
  expect(order).toEqual(['job', 'request', 'request', 'request', 'job'])
})
