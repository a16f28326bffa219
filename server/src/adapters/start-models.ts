import type { ModelStatus } from '@crm/core/shapes/models'
import type { Log } from '../kernel/log.ts'
import type { Settings } from '../kernel/settings.ts'
import type { Teardown } from '../kernel/teardown.ts'
import { startLanguageModel } from './language-model/start.ts'
import type { LanguageModel } from './language-model/types.ts'
import { createModelCache } from './model-cache/cache.ts'
import { startSpeech } from './speech/start.ts'
import type { Speech } from './speech/types.ts'

export type OnModelChange = (name: string, status: ModelStatus) => void

/** Never waits for a download. */
export async function startModels(
  settings: Settings,
  log: Log,
  teardown: Teardown,
  onChange?: OnModelChange
): Promise<{ speech: Speech; languageModel: LanguageModel }> {
  const models = createModelCache({
    dir: settings.MODEL_DIR,
    hubUrl: settings.HF_ENDPOINT,
    onChange,
  })
  teardown.add(() => models.close())

  const speech = await startSpeech({ enabled: settings.SPEECH, models, log })
  teardown.add(() => speech.close())

  const languageModel = startLanguageModel({
    enabled: settings.LANGUAGE_MODEL,
    url: settings.LLM_URL,
    model: settings.LLM_MODEL,
    apiKey: settings.LLM_API_KEY,
    models,
    log,
  })
  teardown.add(() => languageModel.close())
  return { speech, languageModel }
}
