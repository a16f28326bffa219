import {
  createCipheriv,
  createDecipheriv,
  createHash,
  createHmac,
  hkdfSync,
  randomBytes,
  timingSafeEqual,
} from 'node:crypto'

const NONCE_BYTES = 12
const TAG_BYTES = 16
const SIGNATURE_BYTES = 16

/** Signs and encrypts under the server's key. A purpose keeps one use's tokens out of another's. */
export class Secrets {
  readonly #rootKey: string

  constructor(rootKey: string) {
    this.#rootKey = rootKey
  }

  signature(purpose: string, text: string): string {
    const digest = createHmac('sha256', this.#rootKey).update(`${purpose}\0${text}`).digest()
    return digest.subarray(0, SIGNATURE_BYTES).toString('base64url')
  }

  /** A URL-safe token that cannot be forged. Its holder can read the text. */
  sign(purpose: string, text: string): string {
    return `${Buffer.from(text).toString('base64url')}.${this.signature(purpose, text)}`
  }

  /** The signed text, or null for a forged or damaged token. */
  verify(purpose: string, token: string): string | null {
    const text = Buffer.from(token.split('.', 1)[0] ?? '', 'base64url').toString()
    return isSameSecret(token, this.sign(purpose, text)) ? text : null
  }

  encrypt(purpose: string, text: string): string {
    const nonce = randomBytes(NONCE_BYTES)
    const cipher = createCipheriv('aes-256-gcm', this.#cipherKey(purpose), nonce)
    const sealed = Buffer.concat([cipher.update(text), cipher.final()])
    return Buffer.concat([nonce, cipher.getAuthTag(), sealed]).toString('base64url')
  }

  decrypt(purpose: string, encrypted: string): string {
    const bytes = Buffer.from(encrypted, 'base64url')
    const nonce = bytes.subarray(0, NONCE_BYTES)
    const decipher = createDecipheriv('aes-256-gcm', this.#cipherKey(purpose), nonce)
    decipher.setAuthTag(bytes.subarray(NONCE_BYTES, NONCE_BYTES + TAG_BYTES))
    const sealed = bytes.subarray(NONCE_BYTES + TAG_BYTES)
    return Buffer.concat([decipher.update(sealed), decipher.final()]).toString()
  }

  #cipherKey(purpose: string): Buffer {
    return Buffer.from(hkdfSync('sha256', this.#rootKey, '', purpose, 32))
  }
}

export function randomToken(): string {
  return randomBytes(32).toString('base64url')
}

/** For storing random tokens. Passwords need a slow hash instead. */
export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('base64url')
}

export function isSameSecret(given: string, expected: string): boolean {
  return timingSafeEqual(Buffer.from(hashToken(given)), Buffer.from(hashToken(expected)))
}
