import type { MessageChannel } from '@crm/core/shapes/common'
import { and, eq } from 'drizzle-orm'
import { deadAddresses } from '../db/schema/consent.ts'
import type { Scope } from '../db/scope.ts'

/** The gate skips the address from now on, giving this reason. */
export async function markDeadAddress(
  { tx }: Scope,
  channel: MessageChannel,
  address: string,
  reason: string
): Promise<void> {
  await tx.insert(deadAddresses).values({ channel, address, reason }).onConflictDoNothing()
}

/** For when a message comes from it, or a member says that it works again. */
export async function reviveAddress({ tx }: Scope, channel: MessageChannel, address: string) {
  await tx.delete(deadAddresses).where(isEntry(channel, address))
}

export async function whyDead({ tx }: Scope, channel: MessageChannel, address: string) {
  const [entry] = await tx.select().from(deadAddresses).where(isEntry(channel, address))
  return entry?.reason ?? null
}

function isEntry(channel: MessageChannel, address: string) {
  return and(eq(deadAddresses.channel, channel), eq(deadAddresses.address, address))
}
