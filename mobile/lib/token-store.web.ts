const KEY = 'session-token'

// Another tab signed in or out, so this one's memory belongs to the wrong person.
window.addEventListener('storage', (event) => {
  if (event.key === KEY) window.location.reload()
})

export function readToken(): Promise<string | null> {
  return Promise.resolve(localStorage.getItem(KEY))
}

export function writeToken(token: string | null): Promise<void> {
  if (token === null) localStorage.removeItem(KEY)
  else localStorage.setItem(KEY, token)
  return Promise.resolve()
}
