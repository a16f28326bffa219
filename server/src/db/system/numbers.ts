import { eq, isNotNull } from 'drizzle-orm'
import { businesses } from '../schema/accounts.ts'
import { systemQuery } from './define.ts'

export function businessWithNumber(phoneNumber: string) {
  return systemQuery(async (tx) => {
    const [business] = await tx
      .select({ id: businesses.id })
      .from(businesses)
      .where(eq(businesses.phoneNumber, phoneNumber))
    return business?.id
  })
}

export function takenNumbers() {
  return systemQuery(async (tx) => {
    const rows = await tx
      .select({ number: businesses.phoneNumber })
      .from(businesses)
      .where(isNotNull(businesses.phoneNumber))
    return new Set(rows.map(({ number }) => number))
  })
}
