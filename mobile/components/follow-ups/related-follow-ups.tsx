import { ClockJump } from '@/components/sandbox/clock-jump'
import { SectionHeading } from '@/components/ui/card'
import { itemsOf } from '@/components/ui/paged-list'
import { useIsSandbox } from '@/store/api/account'
import { useFollowUpsInfiniteQuery, type FollowUpFilters } from '@/store/api/follow-ups'
import { FollowUpRow } from './follow-up-row'

const MAX_SHOWN = 3

/** A few follow-ups on another screen, such as a call's own. Shows nothing when there are none. */
export function RelatedFollowUps({ heading, ...filters }: FollowUpFilters & { heading: string }) {
  const followUps = itemsOf(useFollowUpsInfiniteQuery(filters)).slice(0, MAX_SHOWN)
  const isSandbox = useIsSandbox()
  if (followUps.length === 0) return null
  const next = followUps.find(
    ({ waitsFor }) => waitsFor === 'quiet_hours' || waitsFor === 'its_time'
  )
  return (
    <>
      <SectionHeading>{heading}</SectionHeading>
      {followUps.map((followUp) => (
        <FollowUpRow key={followUp.id} followUp={followUp}>
          {isSandbox && followUp === next && <ClockJump to={next.runsAt} />}
        </FollowUpRow>
      ))}
    </>
  )
}
