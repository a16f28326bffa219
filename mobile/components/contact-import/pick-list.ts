import { MAX_IMPORT_BYTES } from '@crm/core/shapes/contact-import'
import { getDocumentAsync } from 'expo-document-picker'
import { File } from 'expo-file-system'

export interface PickedList {
  name: string
  bytes: ArrayBuffer
}

/** Null when nothing was chosen. Any type may be, since phones label CSV files in many ways. */
export async function pickList(): Promise<PickedList | null> {
  const [asset] = (await getDocumentAsync({ base64: false })).assets ?? []
  if (!asset) return null
  if ((asset.size ?? 0) > MAX_IMPORT_BYTES) {
    throw new Error(
      `This file is over ${MAX_IMPORT_BYTES / 2 ** 20} MB. Split it into smaller files.`
    )
  }
  return { name: asset.name, bytes: await (asset.file ?? new File(asset.uri)).arrayBuffer() }
}
