import { buildSync, transformSync } from 'esbuild'
import { mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs'
import { dirname, join, posix } from 'node:path'
import { filesUnder, ROOT } from './files.js'

const IMPORT_READER = 'server/dist/features/contacts/import/reader-thread.js'
// Most of these load CommonJS, whose `require` of Node's own modules fails inside an ES bundle.
const UNBUNDLED_PACKAGES = ['fflate', 'iconv-lite', 'libqp', 'read-excel-file', 'vcf']

/** Each file of `src` to the same place in `dist`. Loading TypeScript as it is triples start-up. */
export function compileServer() {
  const written = new Set()
  for (const source of ['core/src', 'server/src'].flatMap(filesUnder)) {
    if (source.endsWith('.d.ts')) continue
    const target = source.replace('/src/', '/dist/').replace(/\.ts$/, '.js')
    const text = readFileSync(join(ROOT, source), 'utf8')
    mkdirSync(dirname(join(ROOT, target)), { recursive: true })
    writeFileSync(join(ROOT, target), source.endsWith('.ts') ? compile(text, source) : text)
    written.add(target)
  }
  for (const file of bundle(IMPORT_READER)) written.add(file)
  for (const file of ['core/dist', 'server/dist'].flatMap(filesUnder)) {
    if (!written.has(file)) rmSync(join(ROOT, file))
  }
}

/** For a thread that starts while someone waits: Node is slow to load ES modules one by one. */
function bundle(entry) {
  const { metafile } = buildSync({
    absWorkingDir: ROOT,
    entryPoints: [entry],
    outdir: dirname(entry),
    allowOverwrite: true,
    bundle: true,
    splitting: true,
    platform: 'node',
    format: 'esm',
    external: UNBUNDLED_PACKAGES,
    metafile: true,
  })
  return Object.keys(metafile.outputs)
}

function compile(typescript, sourcefile) {
  // An installed package has no workspaces, so `core` is reached by its path.
  const core = posix.relative(posix.dirname(sourcefile), 'core/dist')
  const relinked = typescript
    .replace(/'(\.\.?\/[^']*)\.ts'/g, "'$1.js'")
    .replace(/'@crm\/core\/([^']*)'/g, `'${core}/$1.js'`)
  return transformSync(relinked, { sourcefile, loader: 'ts', target: 'node20.19' }).code
}
