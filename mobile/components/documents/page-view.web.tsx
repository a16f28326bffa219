export function PageView({ html }: { html: string }) {
  return <iframe title="Preview" sandbox="" srcDoc={html} style={{ flex: 1, border: 0 }} />
}
