import escapeHtml from 'escape-html'

const STYLE = `
  :root { color-scheme: light dark; --page: #f5eee3; --card: #fffbf5; --text: #211a14; --line: #dccfbc; --main: #a03c1b }
  @media (prefers-color-scheme: dark) {
    :root { --page: #1a1511; --card: #262019; --text: #f3e9db; --line: #40362b; --main: #ec8a62 }
  }
  body { margin: 0; padding: 16px; background: var(--page); color: var(--text); font: 16px/1.5 system-ui, sans-serif }
  main { max-width: 560px; margin: 24px auto; padding: 24px; background: var(--card); border: 1px solid var(--line); border-radius: 8px; overflow-wrap: anywhere }
  h1 { margin: 0; font-size: 24px; line-height: 1.25 }
  button { min-height: 48px; padding: 0 20px; border: 1px solid var(--main); border-radius: 8px; background: var(--main); color: var(--card); font: inherit; font-weight: 600; cursor: pointer }
  button.quiet { background: none; color: var(--main) }`

/** A page for someone outside the app. The title is text; the content is HTML, already escaped. */
export function customerPage(title: string, contentHtml: string): string {
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex">
<title>${escapeHtml(title)}</title>
<style>${STYLE}</style>
<main><h1>${escapeHtml(title)}</h1>${contentHtml}</main>
</html>`
}
