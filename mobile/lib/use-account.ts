import type { Me, Member } from '@crm/core/shapes/account'
import type { Business } from '@crm/core/shapes/business'
import { createContext, use } from 'react'

export interface Account {
  user: Me['user']
  member: Member
  business: Business
  isOwner: boolean
}

export const AccountContext = createContext<Account | null>(null)

export function useAccount(): Account {
  const account = use(AccountContext)
  if (!account) throw new Error('This screen belongs under app/(app)')
  return account
}
