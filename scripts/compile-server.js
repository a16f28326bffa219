import { transformSync } from 'esbuild'
import { mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs'
import { dirname, join, posix } from 'node:path'
import { filesUnder, ROOT } from './files.js'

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
  for (const file of ['core/dist', 'server/dist'].flatMap(filesUnder)) {
    if (!written.has(file)) rmSync(join(ROOT, file))
  }
}

function compile(typescript, sourcefile) {
  // An installed package has no workspaces, so `core` is reached by its path.
  const core = posix.relative(posix.dirname(sourcefile), 'core/dist')
  const relinked = typescript
    .replace(/'(\.\.?\/[^']*)\.ts'/g, "'$1.js'")
    .replace(/'@crm\/core\/([^']*)'/g, `'${core}/$1.js'`)
  return transformSync(relinked, { sourcefile, loader: 'ts', target: 'node20.19' }).code
}
