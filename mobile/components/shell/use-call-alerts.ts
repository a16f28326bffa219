import { router } from 'expo-router'
import { useEffect, useRef } from 'react'
import { AppState } from 'react-native'
import { callerOf, callStatus } from '@/components/calls/call-words'
import { onAlertOpened } from '@/lib/notifier'
import { dotted } from '@/lib/words'
import { raiseAlert } from '@/store/alerts'
import { useCallsInfiniteQuery } from '@/store/api/calls'

/** Tells of each call that finishes while the app is out of sight, and opens any alert's screen. */
export function useCallAlerts(): void {
  const latest = useCallsInfiniteQuery({}).data?.pages[0]?.items
  const known = useRef<Set<string>>(undefined)

  useEffect(
    () =>
      onAlertOpened((href) => {
        router.navigate(href)
      }),
    []
  )

  useEffect(() => {
    if (!latest) return
    const finished = latest.filter(({ status }) => status === 'done' || status === 'failed')
    const fresh = finished.filter(
      ({ id, outcome }) => known.current?.has(id) === false && outcome !== 'spam'
    )
    known.current = new Set(finished.map(({ id }) => id))
    if (AppState.currentState === 'active') return
    for (const call of fresh) {
      const title = dotted(call.urgent && 'Urgent', callerOf(call), callStatus(call).label)
      raiseAlert('calls', {
        id: call.id,
        title,
        body: call.summary ?? '',
        href: `/calls/${call.id}`,
      })
    }
  }, [latest])
}
