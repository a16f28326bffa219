// npm runs this as `prepare`: on `npm pack`, on an install from a git URL, and on a plain install here.
import { relative } from 'node:path'
import { ROOT } from './files.js'
import { buildServerIfStale, buildWebAppIfStale } from './steps.js'

const isRunFromHere = !relative(ROOT, process.env.INIT_CWD ?? ROOT).startsWith('..')
const isInstallingHere = isRunFromHere && ['ci', 'install'].includes(process.env.npm_command)

if (!isInstallingHere) {
  await buildServerIfStale()
  await buildWebAppIfStale()
}
