import { parentPort } from 'node:worker_threads'
import { Refusal } from '../../../kernel/errors.ts'
import { batchOptOuts } from './opt-out-batches.ts'
import { readFile, type FileReading, type FileToRead } from './read-file.ts'

export interface Opening extends Pick<FileReading, 'rowCount' | 'chunkCount' | 'report'> {
  /** The JSON for one commit each. Strings cross threads without a long copy. */
  optOutBatches: string[]
}

/** An opening is followed by the JSON of each chunk. */
export type FirstAnswer = Opening | { refusal: Pick<Refusal, 'kind' | 'code' | 'message'> }

parentPort?.on('message', (file: FileToRead) => void answer(file))

async function answer(file: FileToRead): Promise<void> {
  const reading = await readFile(file).catch(sendRefusal)
  if (!reading) return
  const { optOuts, chunks, ...opening } = reading
  send({ ...opening, optOutBatches: batchOptOuts(optOuts).map((batch) => JSON.stringify(batch)) })
  for (const chunk of chunks) send(JSON.stringify(chunk))
}

function sendRefusal(error: unknown): void {
  if (!(error instanceof Refusal)) throw error
  send({ refusal: { kind: error.kind, code: error.code, message: error.message } })
}

function send(answer: FirstAnswer | string): void {
  parentPort?.postMessage(answer)
}
