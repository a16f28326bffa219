// On the web expo-print ignores the page that it is given and prints the app.
export function printPage(html: string): Promise<void> {
  const frame = Object.assign(document.createElement('iframe'), { srcdoc: html, hidden: true })
  frame.onload = () => {
    frame.contentWindow?.addEventListener('afterprint', () => {
      frame.remove()
    })
    frame.contentWindow?.print()
  }
  document.body.append(frame)
  return Promise.resolve()
}
