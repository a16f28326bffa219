import { expect, jest, test } from '@jest/globals'
import AsyncStorage from '@react-native-async-storage/async-storage'
import { act, renderHook } from '@testing-library/react-native'
import { Provider } from 'react-redux'
import { useDraft } from '@/components/campaigns/use-draft'
import { createStore } from '@/store/create-store'
import { editRemoved } from '@/store/edit-queue'
import { connectionChanged, tokenRestored } from '@/store/session'
import { answerWith, signIn } from './support/harness'
import { answerEdits, emptied, holdNextRequest, launch } from './support/queue'

const BLANK = { name: '', channel: 'sms', audience: { type: 'all' }, body: '' } as const

function openEditor(store) {
  const { result, unmount } = renderHook(() => useDraft('k1', BLANK), {
    wrapper: ({ children }) => <Provider store={store}>{children}</Provider>,
  })
  const type = (body: string) => act(() => result.current.change({ body }))
  return { result, type, unmount }
}

const wait = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms))
const bodiesIn = (requests) => requests.map(({ data }) => JSON.parse(data).body)

test('a draft is sent once for each pause in typing, and never called unsent meanwhile', async () => {
  const requests = answerEdits(() => [200])
  const store = signIn(createStore(), 'luis')
  const { result, type } = openEditor(store)
  for (const body of ['H', 'Hi']) type(body)
  expect(result.current.isUnsent).toBe(false)
  await wait(600)
  await emptied(store)
  expect(requests).toMatchObject([{ method: 'put', url: '/campaigns/k1/draft' }])
  expect(bodiesIn(requests)).toEqual(['Hi'])
})

test('a draft outlives an app that is killed in the middle of a word', async () => {
  await AsyncStorage.clear()
  answerWith(() => 'unreachable')
  const first = await launch()
  const editor = openEditor(signIn(first.store, 'luis'))
  editor.type('A freeze is com')
  await first.persistor.flush()
  first.persistor.pause()
  await wait(600)
  expect(editor.result.current.isUnsent).toBe(true)

  const { store } = await launch()
  expect(openEditor(store).result.current.values.body).toBe('A freeze is com')
  const requests = answerEdits(() => [200])
  act(() => void store.dispatch(tokenRestored('token of luis')))
  await emptied(store)
  expect(bodiesIn(requests)).toEqual(['A freeze is com'])
})

test('older words that a weak signal held up never land on top of newer ones', async () => {
  const store = signIn(createStore(), 'luis')
  const requests = answerEdits(() => [200])
  const release = holdNextRequest()
  const first = openEditor(store)
  first.type('Old')
  first.unmount()
  await wait(0)
  openEditor(store).type('New')
  await wait(600)
  release()
  await emptied(store)
  expect(bodiesIn(requests)).toEqual(['Old', 'New'])
})

test('a draft that the server refuses keeps its words and says why', async () => {
  const store = signIn(createStore(), 'luis')
  answerWith(() => 'unreachable')
  const { result, type } = openEditor(store)
  type('Too late')
  await wait(600)
  answerEdits(() => [409, { error: { code: 'conflict', message: 'It has started sending.' } }])
  act(() => void store.dispatch(connectionChanged(true)))
  await wait(600)
  expect(result.current.refusal).toBe('It has started sending.')
  await act(() => expect(result.current.save()).rejects.toThrow('It has started sending.'))
  expect(store.getState().editQueue.edits).toMatchObject([{ body: { body: 'Too late' } }])
})

test('before sending, the server gets the words on screen, though their kept copy was discarded', async () => {
  const store = signIn(createStore(), 'luis')
  answerEdits(() => [409])
  const { result, type } = openEditor(store)
  type('On screen')
  await wait(600)
  act(() => void store.dispatch(editRemoved(store.getState().editQueue.edits[0].key)))
  const requests = answerEdits(() => [200])
  await act(() => result.current.save())
  expect(bodiesIn(requests)).toEqual(['On screen'])
})
