import { rm } from 'node:fs/promises'
import { join } from 'node:path'
import type { Log } from '../../kernel/log.ts'
import type { ModelSource } from '../model-cache/cache.ts'
import { fetchFromHub, type HubFiles } from '../model-cache/hub.ts'
import { superviseModelProcess } from '../model-process/supervise.ts'
import type { ConversionJobs } from './gguf/main.ts'

export const MODEL_FILE = 'model.gguf'

const DOWNLOAD_SHARE = 0.9

export function understandingModel(log: Log): ModelSource {
  return converted('Understanding (all-MiniLM-L6-v2, 91 MB)', 'all-minilm-l6-v2-1', log, {
    repository: 'sentence-transformers/all-MiniLM-L6-v2',
    revision: '1110a243fdf4706b3f48f1d95db1a4f5529b4d41',
    files: [
      file('config.json', 612, '953f9c0d463486b10a6871cc2fd59f223b2c70184f49815e7efbcab5d8908b41'),
      file(
        'tokenizer.json',
        466_247,
        'be50c3628f2bf5bb5e3a7f17b1f74611b2561a3a27eeab05e5aa30f411572037'
      ),
      file(
        'model.safetensors',
        90_868_376,
        '53aa51172d142c89d9012cce15ae4d6cc0ca6895895114379cacb4fab128d9db'
      ),
    ],
  })
}

export function writingModel(log: Log): ModelSource {
  return converted('Writing (SmolLM2 1.7B Instruct, 3.4 GB)', 'smollm2-1.7b-instruct-1', log, {
    repository: 'HuggingFaceTB/SmolLM2-1.7B-Instruct',
    revision: '31b70e2e869a7173562077fd711b654946d38674',
    files: [
      file('config.json', 908, '994f50b16abb4ae00880baefe03c10260b5bd608d2bf586f7056ca05a534feea'),
      file(
        'tokenizer.json',
        2_104_556,
        '9ca9acddb6525a194ec8ac7a87f24fbba7232a9a15ffa1af0c1224fcd888e47c'
      ),
      file(
        'model.safetensors',
        3_422_777_952,
        'f55217be716b6a997b97b9d8d7eb6fad02e00858f5010ec24f64603c3a98a0e8'
      ),
    ],
  })
}

function file(path: string, bytes: number, sha256: string) {
  return { path, saveAs: path, bytes, sha256 }
}

export function converted(
  name: string,
  folder: string,
  log: Log,
  published: HubFiles
): ModelSource {
  return {
    name,
    folder,
    async fetch(context) {
      const { dir, signal } = context
      const onProgress = (fraction: number) => context.onProgress(fraction * DOWNLOAD_SHARE)
      await fetchFromHub(published, { ...context, onProgress })
      signal.throwIfAborted()
      const converter = superviseModelProcess<ConversionJobs>({
        module: new URL('./gguf/main.ts', import.meta.url),
        log,
        jobTimeoutMs: 60 * 60_000,
        isLowPriority: true,
      })
      const stop = () => void converter.close()
      signal.addEventListener('abort', stop)
      await converter.run('convert', { dir, target: join(dir, MODEL_FILE) }).finally(() => {
        signal.removeEventListener('abort', stop)
        return converter.close()
      })
      for (const { saveAs } of published.files) await rm(join(dir, saveAs))
    },
  }
}
