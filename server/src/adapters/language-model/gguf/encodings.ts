export interface Encoding {
  /** ggml's number for the type. */
  id: number
  bytesFor(weightCount: number): number
  encode(weights: Float32Array): Uint8Array
}

const BLOCK_WEIGHTS = 32
const SCALE_BYTES = 2
const float = new Float32Array(1)
const floatBits = new Uint32Array(float.buffer)

export const F32: Encoding = {
  id: 0,
  bytesFor: (count) => count * Float32Array.BYTES_PER_ELEMENT,
  encode: (weights) => new Uint8Array(weights.buffer, weights.byteOffset, weights.byteLength),
}

export const Q4_0 = blockEncoding(2, 16, -8, (weights, from, inverse, bytes, to) => {
  const nibble = (at: number) => Math.min(15, ((weights[from + at] ?? 0) * inverse + 8.5) | 0)
  for (let at = 0; at < 16; at++) bytes[to + at] = nibble(at) | (nibble(at + 16) << 4)
})

export const Q8_0 = blockEncoding(8, 32, 127, (weights, from, inverse, bytes, to) => {
  for (let at = 0; at < 32; at++) bytes[to + at] = Math.round((weights[from + at] ?? 0) * inverse)
})

type Pack = (
  weights: Float32Array,
  from: number,
  inverse: number,
  bytes: Buffer,
  to: number
) => void

/** Each block of 32 weights shares one scale, which maps its largest weight to `extremeLevel`. */
function blockEncoding(
  id: number,
  packedBytes: number,
  extremeLevel: number,
  pack: Pack
): Encoding {
  const blockBytes = SCALE_BYTES + packedBytes
  const bytesFor = (count: number) => (count / BLOCK_WEIGHTS) * blockBytes
  return {
    id,
    bytesFor,
    encode(weights) {
      const bytes = Buffer.alloc(bytesFor(weights.length))
      for (let from = 0, to = 0; from < weights.length; from += BLOCK_WEIGHTS, to += blockBytes) {
        let extreme = 0
        for (let at = from; at < from + BLOCK_WEIGHTS; at++) {
          const weight = weights[at] ?? 0
          if (Math.abs(weight) > Math.abs(extreme)) extreme = weight
        }
        const scale = extreme / extremeLevel
        bytes.writeUInt16LE(halfPrecisionBits(scale), to)
        pack(weights, from, scale === 0 ? 0 : 1 / scale, bytes, to + SCALE_BYTES)
      }
      return bytes
    },
  }
}

/** Scaling by 2^-112 moves a float's exponent to half precision's, subnormal numbers included. */
function halfPrecisionBits(value: number): number {
  float[0] = Math.abs(value) * 2 ** -112
  return (value < 0 ? 0x8000 : 0) | (((floatBits[0] ?? 0) + 0x1000) >>> 13)
}
