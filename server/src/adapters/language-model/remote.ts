import * as z from 'zod'
import type { Complete } from './chat.ts'

export interface RemoteModel {
  url: string
  model: string | undefined
  apiKey: string | undefined
}

const Completion = z.object({
  choices: z.tuple([z.object({ message: z.object({ content: z.string() }) })], z.unknown()),
})

/** Speaks the chat completions API that Ollama, llama.cpp, vLLM and LM Studio share. */
export function completeRemotely(
  { url, model, apiKey }: RemoteModel,
  closing: AbortSignal
): Complete {
  const endpoint = new URL(url)
  const base = endpoint.pathname.replace(/\/(chat\/completions)?\/?$/, '') || '/v1'
  endpoint.pathname = `${base}/chat/completions`

  return async (chat) => {
    const response = await fetch(endpoint, {
      method: 'POST',
      headers: {
        'content-type': 'application/json',
        ...(apiKey && { authorization: `Bearer ${apiKey}` }),
      },
      body: JSON.stringify({
        model,
        messages: [...chat.history, { role: 'user', content: chat.prompt }],
        max_tokens: chat.maxTokens,
        temperature: chat.temperature,
        response_format: {
          type: 'json_schema',
          json_schema: { name: 'answer', schema: chat.jsonSchema },
        },
      }),
      redirect: 'error',
      signal: AbortSignal.any([closing, AbortSignal.timeout(chat.deadlineMs)]),
    })
    if (!response.ok) throw new Error(`LLM_URL answered ${response.status}`)
    const completion = Completion.safeParse(await response.json().catch(() => null)).data
    if (!completion) throw new Error('LLM_URL did not answer with a chat completion')
    return completion.choices[0].message.content
  }
}
