export interface Reply {
  status: number
  body: any
  headers: Headers
}

export type Api = ReturnType<typeof apiClient>

/** Paths are under `/api`. The verbs answer with the body and throw on a refusal; `raw` never throws. */
export function apiClient(url: string, token?: string) {
  async function raw(method: string, path: string, body?: unknown): Promise<Reply> {
    const isBytes = typeof body === 'string' || body instanceof Uint8Array
    const response = await fetch(`${url}/api${path}`, {
      method,
      redirect: 'manual',
      headers: {
        'Content-Type': isBytes ? 'application/octet-stream' : 'application/json',
        ...(token && { Authorization: `Bearer ${token}` }),
      },
      body: isBytes ? body : JSON.stringify(body),
    })
    const isJson = response.headers.get('content-type')?.includes('json')
    const { status, headers } = response
    return { status, headers, body: await (isJson ? response.json() : response.text()) }
  }

  const verb = (method: string) => async (path: string, body?: unknown) => {
    const reply = await raw(method, path, body)
    if (reply.status < 300) return reply.body
    throw new Error(`${method} ${path} answered ${reply.status}: ${JSON.stringify(reply.body)}`)
  }

  /** Every item of a list, page after page. */
  async function all(path: string): Promise<any[]> {
    const items = []
    const firstPage = `${path}${path.includes('?') ? '&' : '?'}limit=200`
    for (let cursor = ''; cursor !== null;) {
      const page = await verb('GET')(`${firstPage}&cursor=${cursor}`)
      items.push(...page.items)
      cursor = page.nextCursor
    }
    return items
  }

  return {
    raw,
    all,
    get: verb('GET'),
    post: verb('POST'),
    put: verb('PUT'),
    patch: verb('PATCH'),
    delete: verb('DELETE'),
  }
}
