import { execFile } from 'node:child_process'
import { promisify } from 'node:util'
import { expect, test } from 'vitest'

const COMPILED = new URL('../server/dist/kernel/memory.js', import.meta.url)

/** The number that the code prints in a process of its own, since the settings are process-wide. */
async function printedBy(code: string): Promise<number> {
  const program = `import * as memory from '${COMPILED.href}'\n${code}`
  const flags = ['--predictable', '--max-old-space-size=4096', '--input-type=module']
  const { stdout } = await promisify(execFile)(process.execPath, [...flags, '-e', program], {
    cwd: import.meta.dirname,
  })
  return Number.parseFloat(stdout)
}

test('garbage that outlives a few collections does not pile up', async () => {
  const peakMegabytes = `
    import { getHeapSpaceStatistics } from 'node:v8'
    const alive = new Array(5000)
    let peak = 0
    for (let made = 0; made < 20 * alive.length; made++) {
      alive[made % alive.length] = new Array(1000).fill(made)
      const old = getHeapSpaceStatistics().find((space) => space.space_name === 'old_space')
      peak = Math.max(peak, old.space_used_size)
    }
    console.log(peak / 2 ** 20)`
  const byDefault = await printedBy(peakMegabytes)
  expect(await printedBy(`memory.limitHeapGrowth()\n${peakMegabytes}`)).toBeLessThan(
    byDefault * 0.75
  )
})

test('freed memory goes back to the system', async () => {
  const keptMegabytes = `
    import koffi from 'koffi'
    const libc = koffi.load('libc.so.6')
    const malloc = libc.func('void *malloc(size_t)')
    const memset = libc.func('void *memset(void *, int, size_t)')
    const free = libc.func('void free(void *)')
    const before = process.memoryUsage.rss()
    for (const bytes of [30 * 2 ** 20, 24 * 2 ** 20]) free(memset(malloc(bytes), 1, bytes))
    console.log((process.memoryUsage.rss() - before) / 2 ** 20)`
  expect(await printedBy(keptMegabytes)).toBeGreaterThan(16)
  expect(await printedBy(`await memory.returnFreedMemory()\n${keptMegabytes}`)).toBeLessThan(8)
})
