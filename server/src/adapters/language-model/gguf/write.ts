import { writeFile } from 'node:fs/promises'
import type { Encoding } from './encodings.ts'

/** A bare number is an unsigned integer. */
export type GgufValue = string | number | boolean | { float: number } | string[] | Int32Array

export interface GgufTensor {
  name: string
  shape: number[]
  encoding: Encoding
  read(): Promise<Float32Array>
}

const VERSION = 3
const ALIGNMENT_BYTES = 32
const TYPE = { uint32: 4, int32: 5, float32: 6, bool: 7, string: 8, array: 9 }

/** Writes llama.cpp's model format, holding one tensor in memory at a time. */
export async function writeGguf(
  path: string,
  metadata: Record<string, GgufValue>,
  tensors: GgufTensor[]
): Promise<void> {
  const entries = Object.entries(metadata)
  let offset = 0
  const header = Buffer.concat([
    Buffer.from('GGUF'),
    uint32(VERSION),
    uint64(tensors.length),
    uint64(entries.length),
    ...entries.flatMap(([key, value]) => [text(key), typed(value)]),
    ...tensors.flatMap(({ name, shape, encoding }) => {
      const start = offset
      offset += encoding.bytesFor(shape.reduce((count, size) => count * size))
      offset += padding(offset).length
      const sizes = shape.toReversed().map(uint64)
      return [text(name), uint32(shape.length), ...sizes, uint32(encoding.id), uint64(start)]
    }),
  ])

  async function* parts() {
    yield* [header, padding(header.length)]
    for (const tensor of tensors) {
      const bytes = tensor.encoding.encode(await tensor.read())
      yield* [bytes, padding(bytes.length)]
    }
  }
  await writeFile(path, parts())
}

function typed(value: GgufValue): Buffer {
  const tagged = (type: number, parts: Buffer[]) => Buffer.concat([uint32(type), ...parts])
  if (typeof value === 'string') return tagged(TYPE.string, [text(value)])
  if (typeof value === 'number') return tagged(TYPE.uint32, [uint32(value)])
  if (typeof value === 'boolean') return tagged(TYPE.bool, [Buffer.of(Number(value))])
  if ('float' in value) return tagged(TYPE.float32, [bytesOf(Float32Array.of(value.float))])
  const [itemType, items] = Array.isArray(value)
    ? [TYPE.string, Buffer.concat(value.map(text))]
    : [TYPE.int32, bytesOf(value)]
  return tagged(TYPE.array, [uint32(itemType), uint64(value.length), items])
}

function text(value: string): Buffer {
  return Buffer.concat([uint64(Buffer.byteLength(value)), Buffer.from(value)])
}

function uint32(value: number): Buffer {
  return bytesOf(Uint32Array.of(value))
}

function uint64(value: number): Buffer {
  return bytesOf(BigUint64Array.of(BigInt(value)))
}

function bytesOf(values: ArrayBufferView): Buffer {
  return Buffer.from(values.buffer)
}

function padding(byteCount: number): Buffer {
  return Buffer.alloc((ALIGNMENT_BYTES - (byteCount % ALIGNMENT_BYTES)) % ALIGNMENT_BYTES)
}
