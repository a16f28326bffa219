import { open } from 'node:fs/promises'
import * as z from 'zod'

export interface Safetensors {
  shapes: Map<string, number[]>
  read(name: string): Promise<Float32Array>
  close(): Promise<void>
}

const Entry = z.object({
  dtype: z.string(),
  shape: z.array(z.number()),
  data_offsets: z.tuple([z.number(), z.number()]),
})
const LENGTH_BYTES = 8

export async function openSafetensors(path: string): Promise<Safetensors> {
  const file = await open(path)
  async function bytesAt(position: number, length: number) {
    const bytes = Buffer.allocUnsafeSlow(length)
    await file.read(bytes, 0, length, position)
    return bytes
  }

  const headerBytes = Number((await bytesAt(0, LENGTH_BYTES)).readBigUInt64LE())
  const header: unknown = JSON.parse((await bytesAt(LENGTH_BYTES, headerBytes)).toString())
  const listed = Object.entries(z.record(z.string(), z.unknown()).parse(header))
  const entries = new Map(
    listed.filter(([name]) => name !== '__metadata__').map(([name, it]) => [name, Entry.parse(it)])
  )

  return {
    shapes: new Map(Array.from(entries, ([name, { shape }]) => [name, shape])),
    async read(name) {
      const { dtype, data_offsets: offsets } = Entry.parse(entries.get(name))
      const [start, end] = offsets
      const { buffer } = await bytesAt(LENGTH_BYTES + headerBytes + start, end - start)
      if (dtype === 'F32') return new Float32Array(buffer)
      if (dtype !== 'BF16') throw new Error(`${name} is stored as ${dtype}, which is not supported`)
      const widened = new Uint32Array(new Uint16Array(buffer))
      for (let at = 0; at < widened.length; at++) widened[at] = (widened[at] ?? 0) << 16
      return new Float32Array(widened.buffer)
    },
    close: () => file.close(),
  }
}
