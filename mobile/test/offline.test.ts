import { expect, jest, test } from '@jest/globals'
import AsyncStorage from '@react-native-async-storage/async-storage'
import { waitFor } from '@testing-library/react-native'
import { persistStore } from 'redux-persist'
import { api } from '@/store/api/base'
import { http } from '@/store/client'
import { createStore } from '@/store/create-store'
import { selectOwnEdits, submitEdit } from '@/store/send-edits'
import { connectionChanged, identified, tokenReplaced, tokenRestored } from '@/store/session'
import { answerWith } from './support/harness'

const { get, remove } = api.injectEndpoints({
  endpoints: (build) => ({
    get: build.query({ query: (url: string) => ({ url }) }),
    remove: build.mutation({ query: (url: string) => ({ url, method: 'DELETE' }) }),
  }),
}).endpoints

const rename = (firstName: string) =>
  ({
    table: 'contacts',
    id: 'c1',
    action: 'update',
    body: { firstName },
    label: firstName,
  }) as const

function signIn(store, memberId: string) {
  store.dispatch(tokenReplaced(`token of ${memberId}`))
  store.dispatch(identified(memberId))
  return store
}

async function offlineWith(...names: string[]) {
  const store = signIn(createStore(), 'luis')
  answerWith(() => 'unreachable')
  for (const name of names) expect(await store.dispatch(submitEdit(rename(name)))).toBe('queued')
  return store
}

const namesIn = (requests) => requests.map(({ data }) => JSON.parse(data).firstName)
const emptied = (store) => waitFor(() => expect(store.getState().editQueue.edits).toEqual([]))

test('edits outlive the app, and are sent once each, in order', async () => {
  await AsyncStorage.clear()
  const first = createStore()
  const persistor = await new Promise<any>((ready) => {
    const made = persistStore(first, null, () => ready(made))
  })
  signIn(first, 'luis').dispatch(connectionChanged(false))
  for (const name of ['A', 'B', 'C']) await first.dispatch(submitEdit(rename(name)))
  await persistor.flush()
  expect(
    JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))
  ).not.toContain('token of')

  const requests = answerWith(() => [200])
  const second = createStore()
  await new Promise<void>((ready) => persistStore(second, null, ready))
  second.dispatch(tokenRestored('token of luis'))
  await emptied(second)
  expect(namesIn(requests)).toEqual(['A', 'B', 'C'])
})

test('an edit held up by a weak signal is already stored, and the next waits behind it', async () => {
  const store = signIn(createStore(), 'luis')
  const statuses = [504]
  const requests = answerWith(() => [statuses.shift() ?? 200])
  const answer = http.defaults.adapter as any
  let release
  const held = new Promise((resolve) => (release = resolve))
  http.defaults.adapter = (config) => held.then(() => answer(config))

  const first = store.dispatch(submitEdit(rename('A')))
  expect(store.getState().editQueue.edits).toMatchObject([{ label: 'A' }])
  expect(await store.dispatch(submitEdit(rename('B')))).toBe('queued')
  release()
  expect(await first).toBe('queued')
  await emptied(store)
  expect(namesIn(requests)).toEqual(['A', 'A', 'B'])
})

test('a busy server is tried again, and nothing overtakes the edit that waits', async () => {
  const store = await offlineWith('A', 'B')
  const statuses = [503]
  const requests = answerWith(() => [statuses.shift() ?? 200])
  store.dispatch(connectionChanged(true))
  await store.dispatch(submitEdit(rename('C')))
  await jest.advanceTimersByTimeAsync(6000)
  await emptied(store)
  expect(namesIn(requests)).toEqual(['A', 'A', 'B', 'C'])
})

test('a refused edit keeps its text and holds up no other', async () => {
  const store = await offlineWith('Refused', 'Fine')
  answerWith(({ data }) =>
    data.includes('Refused')
      ? [404, { error: { code: 'not_found', message: 'No such contact.' } }]
      : [200]
  )
  store.dispatch(connectionChanged(true))
  await waitFor(() =>
    expect(selectOwnEdits(store.getState())).toMatchObject([
      { body: { firstName: 'Refused' }, refusal: 'No such contact.' },
    ])
  )
})

test('after a 401 the queue waits for its own user, and another neither sees nor sends it', async () => {
  const store = await offlineWith('A')
  answerWith(() => [401])
  store.dispatch(connectionChanged(true))
  await waitFor(() => expect(store.getState().session.token).toBeNull())

  const requests = answerWith(() => [200])
  signIn(store, 'ana')
  await jest.advanceTimersByTimeAsync(6000)
  expect(selectOwnEdits(store.getState())).toEqual([])
  signIn(store, 'luis')
  await emptied(store)
  expect(requests.map(({ headers }) => headers.Authorization)).toEqual(['Bearer token of luis'])
})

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
