import { readFile } from 'node:fs/promises'
import { createRequire } from 'node:module'
import { join } from 'node:path'

const WASM = join(createRequire(import.meta.url).resolve('@electric-sql/pglite'), '../pglite.wasm')

// While a module is alive, V8 gives its compiled code to every thread that loads the same bytes.
// Otherwise the embedded database would be compiled afresh for each test file.
globalThis.databaseCode ??= await WebAssembly.compile(await readFile(WASM))
