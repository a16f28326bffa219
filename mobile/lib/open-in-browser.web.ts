/** In a new tab. expo-linking would replace the app, and whatever was being typed in it. */
export function openInBrowser(url: string): Promise<void> {
  window.open(url, '_blank', 'noopener')
  return Promise.resolve()
}
