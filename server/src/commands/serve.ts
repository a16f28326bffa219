import type { ModelStatus } from '@crm/core/shapes/models'
import { limitHeapGrowth, returnFreedMemory } from '../kernel/memory.ts'
import type { Settings } from '../kernel/settings.ts'
import { startServer } from '../start.ts'

export async function serve(settings: Settings): Promise<void> {
  await returnFreedMemory()
  const server = await startServer(settings, printModelStatus)
  limitHeapGrowth()
  const { phoneLine, log } = server.runtime
  process.on('unhandledRejection', (err) => log.error({ err }, 'A fault went unhandled'))

  // A terminal's Ctrl-C reaches both npm and us, and npm passes its own on.
  let stopping: Promise<void> | undefined
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      stopping ??= server.stop().then(() => process.exit(0))
    })
  }

  console.log(`AI Voice CRM is ready at ${server.url}\nCalls are answered at ${phoneLine.address}`)
  if (settings.MODE === 'sandbox') console.log('This is the sandbox: nothing leaves this machine.')
}

function printModelStatus(name: string, status: ModelStatus): void {
  if (status.state === 'downloading') console.log(`Downloading ${name}: ${status.percent}%`)
  if (status.state === 'ready') console.log(`${name} is ready.`)
  if (status.state === 'failed') {
    console.log(`Notice: ${name} did not arrive, and will be tried again. ${status.reason}`)
  }
}
