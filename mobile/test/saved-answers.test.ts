import { expect, test } from '@jest/globals'
import { api } from '@/store/api/base'
import { createStore } from '@/store/create-store'
import { answerWith, signIn } from './support/harness'

const { get, remove } = api.injectEndpoints({
  endpoints: (build) => ({
    get: build.query({ query: (url: string) => ({ url }) }),
    remove: build.mutation({ query: (url: string) => ({ url, method: 'DELETE' }) }),
  }),
}).endpoints

test('offline, a list and its records come from the last answers, until someone else signs in', async () => {
  const store = signIn(createStore(), 'luis')
  const read = (url: string) => store.dispatch(get.initiate(url, { forceRefetch: true }))
  const page = { items: [{ id: 'c1', firstName: 'Maria' }] }
  answerWith(() => [200, page])
  await read('/contacts?type=lead')

  answerWith(() => 'unreachable')
  expect(await read('/contacts?type=lead')).toMatchObject({ isSuccess: true, data: page })
  expect(await read('/contacts/c1')).toMatchObject({ data: { firstName: 'Maria' } })
  signIn(store, 'ana')
  expect(await read('/contacts/c1')).toMatchObject({ error: { message: "You're offline" } })
})

test('offline, a record is its newest saved copy from any page, unless it was deleted', async () => {
  const store = signIn(createStore(), 'luis')
  const read = (url: string) => store.dispatch(get.initiate(url, { forceRefetch: true }))
  answerWith(() => [200, { id: 'c1', firstName: 'Old' }])
  await read('/contacts/c1')
  answerWith(() => [200, { items: [{ id: 'c1', firstName: 'New' }, { id: 'c2' }] }])
  await read('/contacts?cursor=later')
  await store.dispatch(remove.initiate('/contacts/c2'))

  answerWith(() => 'unreachable')
  expect(await read('/contacts/c1')).toMatchObject({ data: { firstName: 'New' } })
  expect((await read('/contacts?cursor=later')).data).toMatchObject({ items: [{ id: 'c1' }] })
})

test('a saved answer is marked as old while the server fails, but not while offline', async () => {
  const store = signIn(createStore(), 'luis')
  const staleAfter = async (answer) => {
    answerWith(() => answer)
    const request = get.initiate('/calls', { forceRefetch: true, subscribe: false })
    expect((await store.dispatch(request)).data).toEqual({ items: [] })
    return store.getState().session.staleUrls
  }
  const fine = [200, { items: [] }]
  expect(await staleAfter(fine)).toEqual([])
  expect(await staleAfter([503, {}])).toEqual(['/calls'])
  expect(await staleAfter(fine)).toEqual([])
  expect(await staleAfter('unreachable')).toEqual([])
})
