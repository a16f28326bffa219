import { formatPhone } from './phone.ts'

interface Named {
  firstName: string
  lastName?: string | null
  phone?: string | null
  email?: string | null
}

/** What the team sees. A lead who gave no name has an empty `firstName` and shows their address. */
export function contactLabel({ firstName, lastName, phone, email }: Named): string {
  const name = [firstName, lastName].filter(Boolean).join(' ')
  return name || (phone ? formatPhone(phone) : email) || 'Unknown'
}
