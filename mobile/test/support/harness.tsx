import { render } from '@testing-library/react-native'
import { AxiosError, type InternalAxiosRequestConfig } from 'axios'
import type { ReactElement } from 'react'
import { Provider } from 'react-redux'
import { AccountContext, type Account } from '@/lib/use-account'
import { http } from '@/store/client'
import { createStore } from '@/store/create-store'
import { identified, tokenReplaced } from '@/store/session'

const ACCOUNT = { business: { timezone: 'America/Chicago', country: 'US' } } as Account

export type Answer = [status: number, body?: unknown] | 'unreachable'

/** Stands in for the network, and lists the requests that were made. */
export function answerWith(answer: (request: InternalAxiosRequestConfig) => Answer) {
  const requests: InternalAxiosRequestConfig[] = []
  http.defaults.adapter = async (config) => {
    requests.push(config)
    const reply = answer(config)
    if (reply === 'unreachable') throw new AxiosError('Network Error', 'ERR_NETWORK')
    return { status: reply[0], data: reply[1], statusText: '', headers: {}, config }
  }
  return requests
}

export function signIn(store, memberId: string) {
  store.dispatch(tokenReplaced(`token of ${memberId}`))
  store.dispatch(identified(memberId))
  return store
}

export function show(screen: ReactElement) {
  render(
    <Provider store={createStore()}>
      <AccountContext value={ACCOUNT}>{screen}</AccountContext>
    </Provider>
  )
}
