import { once } from 'node:events'
import { createServer } from 'node:http'
import type { AddressInfo } from 'node:net'
import { json } from 'node:stream/consumers'
import { afterAll } from 'vitest'

export interface ChatRequest {
  path?: string
  authorization?: string
  model?: string
  messages: { role: string; content: string }[]
}

/** An OpenAI-compatible server for one test file. `answer` gives content, a status, or null to hang. */
export async function scriptedModelForFile() {
  const model = {
    url: '',
    requests: [] as ChatRequest[],
    answer: (_prompt: string): object | string | number | null => 500,
  }
  const server = createServer(async (request, response) => {
    const chat = (await json(request)) as ChatRequest
    model.requests.push({
      ...chat,
      path: request.url,
      authorization: request.headers.authorization,
    })
    const answer = model.answer(chat.messages.at(-1)?.content ?? '')
    if (answer === null) return
    if (typeof answer === 'number') return void response.writeHead(answer).end()
    const content = typeof answer === 'string' ? answer : JSON.stringify(answer)
    response.end(JSON.stringify({ choices: [{ message: { role: 'assistant', content } }] }))
  }).listen(0, '127.0.0.1')
  await once(server, 'listening')
  afterAll(() => server.close().closeAllConnections())
  model.url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`
  return model
}
