import type { ModelStatus } from '@crm/core/shapes/models'
import { existsSync } from 'node:fs'
import { StartupError } from './kernel/errors.ts'
import { readSettings } from './kernel/settings.ts'
import { startServer } from './start.ts'

try {
  if (existsSync('.env')) process.loadEnvFile()
  const server = await startServer(readSettings(process.env), printModelStatus)
  const { settings, phoneLine, log } = server.runtime
  process.on('unhandledRejection', (err) => log.error({ err }, 'A fault went unhandled'))
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => void server.stop().then(() => process.exit(0)))
  }
  console.log(`AI Voice CRM is ready at ${server.url}`)
  console.log(`Calls are answered at ${phoneLine.address}`)
  if (settings.MODE === 'sandbox') console.log('This is the sandbox: nothing leaves this machine.')
} catch (error) {
  console.error(error instanceof StartupError ? error.message : error)
  process.exit(1)
}

function printModelStatus(name: string, status: ModelStatus): void {
  if (status.state === 'downloading') console.log(`Downloading ${name}: ${status.percent}%`)
  if (status.state === 'ready') console.log(`${name} is ready.`)
  if (status.state === 'failed') console.log(`Notice: ${name} is not here yet. ${status.reason}`)
}
