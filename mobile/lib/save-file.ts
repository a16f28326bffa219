import { File, Paths } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'

/** Opens the share sheet, from which the file can be saved or sent on. */
export async function saveFile(name: string, bytes: ArrayBuffer, mimeType: string): Promise<void> {
  const file = new File(Paths.cache, name.replace(/[/\\:]/g, '-'))
  file.create({ overwrite: true })
  file.write(new Uint8Array(bytes))
  await shareAsync(file.uri, { mimeType, dialogTitle: name })
}
