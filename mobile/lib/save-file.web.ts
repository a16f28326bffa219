export function saveFile(name: string, bytes: ArrayBuffer, mimeType: string): Promise<void> {
  const link = document.createElement('a')
  link.href = URL.createObjectURL(new Blob([bytes], { type: mimeType }))
  link.download = name
  link.click()
  URL.revokeObjectURL(link.href)
  return Promise.resolve()
}
