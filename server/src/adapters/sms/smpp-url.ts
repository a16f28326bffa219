import { readFileSync } from 'node:fs'
import * as z from 'zod'
import { StartupError } from '../../kernel/errors.ts'

export interface SmppAccount {
  socket: { host: string; port: number; tls: boolean; ca: Buffer | undefined }
  login: { system_id: string; password: string; system_type: string }
  hasSeparateBinds: boolean
  hasDecimalReceiptIds: boolean
}

const optionsShape = z.strictObject({
  bind: z.enum(['transceiver', 'separate']).default('transceiver'),
  receiptIds: z.enum(['same', 'decimal']).default('same'),
  systemType: z.string().max(12).default(''),
  ca: z.string().optional(),
})

export function readSmppUrl(address: string): SmppAccount {
  const url = new URL(address)
  const options = optionsShape.safeParse(Object.fromEntries(url.searchParams))
  if (!options.success) throw new StartupError(`SMPP_URL: ${z.prettifyError(options.error)}`)
  const { bind, receiptIds, systemType, ca } = options.data
  const tls = url.protocol === 'smpps:'
  try {
    return {
      socket: {
        host: url.hostname.replace(/^\[|\]$/g, ''),
        port: Number(url.port) || (tls ? 3550 : 2775),
        tls,
        ca: ca ? readFileSync(ca) : undefined,
      },
      login: {
        system_id: decodeURIComponent(url.username),
        password: decodeURIComponent(url.password),
        system_type: systemType,
      },
      hasSeparateBinds: bind === 'separate',
      hasDecimalReceiptIds: receiptIds === 'decimal',
    }
  } catch (error) {
    throw new StartupError(`SMPP_URL: ${String(error)}`)
  }
}
