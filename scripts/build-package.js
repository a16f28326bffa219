// npm runs this as `prepare`: on `npm pack`, on an install from a git URL, and on a plain install here.
import { cpSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs'
import { join, relative } from 'node:path'
import { buildWebAppIfStale, ROOT } from './steps.js'

const SHIPPED = ['bin', 'core/src', 'server/src', 'server/migrations', 'mobile/dist']
const DIST = join(ROOT, 'dist')

const isRunFromHere = !relative(ROOT, process.env.INIT_CWD ?? ROOT).startsWith('..')
const isInstallingHere = isRunFromHere && ['ci', 'install'].includes(process.env.npm_command)

if (!isInstallingHere) {
  buildWebAppIfStale()
  rmSync(DIST, { recursive: true, force: true })
  for (const folder of SHIPPED) cpSync(join(ROOT, folder), join(DIST, folder), { recursive: true })

  // An installed package has no workspaces, so it reaches `core` through its own "imports".
  for (const file of readdirSync(join(DIST, 'server/src'), { recursive: true })) {
    if (!file.endsWith('.ts')) continue
    const path = join(DIST, 'server/src', file)
    writeFileSync(path, readFileSync(path, 'utf8').replaceAll("'@crm/core/", "'#core/"))
  }
}
