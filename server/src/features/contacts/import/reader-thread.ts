import type { ImportReport } from '@crm/core/shapes/contact-import'
import { parentPort } from 'node:worker_threads'
import { Refusal } from '../../../kernel/errors.ts'
import { chunksOf } from './chunks.ts'
import { batchOptOuts } from './opt-out-batches.ts'
import { readFile, type FileToRead } from './read-file.ts'

/** Each string is the JSON for one commit. Strings cross threads without a long copy. */
export interface PackedReading {
  optOutBatches: string[]
  chunks: string[]
  total: number
  report: ImportReport
}

export type ThreadAnswer = PackedReading | { refusal: Pick<Refusal, 'kind' | 'code' | 'message'> }

const ENTRIES_PER_COMMIT = 700

parentPort?.on('message', (file: FileToRead) => {
  void answer(file).then((reply) => parentPort?.postMessage(reply))
})

async function answer(file: FileToRead): Promise<ThreadAnswer> {
  try {
    const { entries, report } = await readFile(file)
    const batches = batchOptOuts(entries.flatMap(({ optOuts }) => optOuts))
    return {
      optOutBatches: batches.map((batch) => JSON.stringify(batch)),
      chunks: chunksOf(entries, ENTRIES_PER_COMMIT).map((chunk) => JSON.stringify(chunk)),
      total: entries.length,
      report,
    }
  } catch (error) {
    if (!(error instanceof Refusal)) throw error
    return { refusal: { kind: error.kind, code: error.code, message: error.message } }
  }
}
