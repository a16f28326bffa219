import { saveFile } from '@/lib/save-file'
import { store } from '.'
import { send } from './client'

const DOWNLOAD_TIMEOUT_MS = 120_000

/** Fetches a file from under `/api` as the signed-in user, then saves or shares it. */
export async function download(url: string, name: string, mimeType: string): Promise<void> {
  const { data, error } = await send(
    { url, responseType: 'arraybuffer', timeout: DOWNLOAD_TIMEOUT_MS },
    store
  )
  if (error) throw new Error(error.message)
  await saveFile(name, data as ArrayBuffer, mimeType)
}
