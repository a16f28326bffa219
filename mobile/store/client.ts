import { ErrorAnswer } from '@crm/core/shapes/common'
import type { Dispatch } from '@reduxjs/toolkit'
import { create, isAxiosError, type AxiosRequestConfig, type AxiosResponse } from 'axios'
import { Platform } from 'react-native'
import { OFFLINE, type ApiError } from '@/lib/api-error'
import { connectionChanged, tokenReplaced, type SessionState } from './session'

const TIMEOUT_MS = 15_000

export const http = create({ timeout: TIMEOUT_MS, validateStatus: null })

export type Outcome = { data: unknown; error?: undefined } | { data?: undefined; error: ApiError }

export interface SessionStore {
  dispatch: Dispatch
  getState: () => { session: SessionState }
}

export function serverUrlOf({ session }: { session: SessionState }): string {
  return Platform.OS === 'web' ? window.location.origin : session.serverUrl
}

/** Every request passes here, which is how the app knows that it is offline or signed out. */
export async function send(request: AxiosRequestConfig, store: SessionStore): Promise<Outcome> {
  const { token } = store.getState().session
  const noteConnection = (online: boolean) => {
    if (store.getState().session.online !== online) store.dispatch(connectionChanged(online))
  }
  try {
    const response = await http.request<unknown>({
      ...request,
      baseURL: `${serverUrlOf(store.getState())}/api`,
      headers: Object.assign(
        {},
        request.headers,
        token ? { Authorization: `Bearer ${token}` } : {}
      ),
    })
    noteConnection(true)
    if (response.status < 300) return { data: response.data }
    if (response.status === 401 && token && token === store.getState().session.token) {
      store.dispatch(tokenReplaced(null))
    }
    return { error: refusalOf(response) }
  } catch (error) {
    if (!isAxiosError(error)) throw error
    if (error.code === 'ERR_NETWORK') {
      noteConnection(false)
      return { error: OFFLINE }
    }
    return {
      error: {
        status: 'timeout',
        code: 'timeout',
        message: 'The server is taking too long. Try again.',
      },
    }
  }
}

function refusalOf({ status, data }: AxiosResponse<unknown>): ApiError {
  const answer = ErrorAnswer.safeParse(data).data?.error
  if (status === 403 && (!answer || answer.code === 'forbidden'))
    return { status, code: 'forbidden', message: 'Owner only' }
  return { status, code: 'fault', message: 'The server could not do that. Try again.', ...answer }
}
