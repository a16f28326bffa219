import type { ImportReport } from '@crm/core/shapes/contact-import'
import { parentPort } from 'node:worker_threads'
import { Refusal } from '../../../kernel/errors.ts'
import { readFile, type FileToRead } from './read-file.ts'

export interface PackedReading {
  /** Each is the JSON of the entries for one commit. Strings cross threads without a long copy. */
  chunks: string[]
  total: number
  report: ImportReport
}

export type ThreadAnswer = PackedReading | { refusal: Pick<Refusal, 'kind' | 'code' | 'message'> }

const ENTRIES_PER_COMMIT = 150

parentPort?.on('message', (file: FileToRead) => {
  void answer(file).then((reply) => parentPort?.postMessage(reply))
})

async function answer(file: FileToRead): Promise<ThreadAnswer> {
  try {
    const { entries, report } = await readFile(file)
    const chunks: string[] = []
    for (let at = 0; at < entries.length; at += ENTRIES_PER_COMMIT) {
      chunks.push(JSON.stringify(entries.slice(at, at + ENTRIES_PER_COMMIT)))
    }
    return { chunks, total: entries.length, report }
  } catch (error) {
    if (!(error instanceof Refusal)) throw error
    return { refusal: { kind: error.kind, code: error.code, message: error.message } }
  }
}
