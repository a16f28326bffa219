import { useMembersQuery } from '@/store/api/team'

/** Undefined in a team of one, where it would say nothing. */
export function useMemberName(memberId: string | undefined): string | undefined {
  const members = useMembersQuery().data?.items ?? []
  return members.length > 1 ? members.find(({ id }) => id === memberId)?.displayName : undefined
}
