import { randomInt } from 'node:crypto'
import { availableParallelism } from 'node:os'
import { serveJobs } from '../../model-process/serve.ts'
import type { Chat, ChatMessage } from '../chat.ts'
import { loadLlama, type ChatItem, type ModelFiles } from './llama.ts'

export type LanguageJobs = typeof jobs

const EMBEDDING_CONTEXT_TOKENS = 128
/** Leaves room for the tokens that mark the start and the end. */
const EMBEDDED_TOKENS = EMBEDDING_CONTEXT_TOKENS - 8
const WRITING_CONTEXT_TOKENS = 2560
/** Half the machine, so that calls keep the other half. */
const WRITING_THREADS = Math.max(1, Math.min(8, Math.floor(availableParallelism() / 2)))

let embedder: ReturnType<typeof loadEmbedder> | undefined
let writer: ReturnType<typeof loadWriter> | undefined

const jobs = {
  async embed({ files, text }: { files: ModelFiles; text: string }): Promise<Float32Array> {
    const { model, context } = await (embedder ??= loadEmbedder(files))
    const { vector } = await context.getEmbeddingFor(model.tokenize(text).slice(0, EMBEDDED_TOKENS))
    const length = Math.hypot(...vector)
    return Float32Array.from(vector, (value) => value / length)
  },

  async chat({ files, chat }: { files: ModelFiles; chat: Chat }): Promise<string> {
    const signal = AbortSignal.timeout(chat.deadlineMs)
    const { llama, session } = await (writer ??= loadWriter(files))
    session.setChatHistory(chat.history.map(toChatItem))
    return session.prompt(chat.prompt, {
      grammar: await llama.createGrammarForJsonSchema(chat.jsonSchema),
      maxTokens: chat.maxTokens,
      temperature: chat.temperature,
      seed: randomInt(2 ** 31),
      repeatPenalty: false,
      signal,
    })
  },
}

serveJobs(jobs)

async function loadEmbedder(files: ModelFiles) {
  const { model } = await loadLlama(files, 1)
  const options = { contextSize: EMBEDDING_CONTEXT_TOKENS, threads: 1 }
  return { model, context: await model.createEmbeddingContext(options) }
}

async function loadWriter(files: ModelFiles) {
  const { library, llama, model } = await loadLlama(files, WRITING_THREADS)
  const options = { contextSize: WRITING_CONTEXT_TOKENS, threads: WRITING_THREADS }
  const context = await model.createContext(options)
  return {
    llama,
    session: new library.LlamaChatSession({ contextSequence: context.getSequence() }),
  }
}

function toChatItem({ role, content }: ChatMessage): ChatItem {
  return role === 'assistant'
    ? { type: 'model', response: [content] }
    : { type: role, text: content }
}
