import { openURL } from 'expo-linking'

export async function openInBrowser(url: string): Promise<void> {
  await openURL(url)
}
