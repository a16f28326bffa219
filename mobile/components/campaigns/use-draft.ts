import type { CampaignDraft } from '@crm/core/shapes/campaign'
import { useEffect, useEffectEvent, useRef, useState } from 'react'
import { messageOf } from '@/lib/api-error'
import { useLeaveGuard } from '@/lib/use-leave-guard'
import { useSaveCampaignDraftMutation } from '@/store/api/campaigns'
import { useIsOnline } from '@/store/hooks'

const TYPING_PAUSE_MS = 500

export interface Draft {
  id: string
  values: CampaignDraft
  /** The values as of the last pause in typing. */
  settled: CampaignDraft
  /** False until anything has been changed. */
  isTouched: boolean
  /** Why what was typed is not on the server. */
  saveProblem: string | null
  change: (changes: Partial<CampaignDraft>) => void
  /** Resolves once the server has everything typed so far. */
  save: () => Promise<void>
}

/** Saves after each pause in typing, on leaving, and when the connection is back. */
export function useDraft(id: string, initial: CampaignDraft): Draft {
  const [saveDraft] = useSaveCampaignDraftMutation()
  const isOnline = useIsOnline()
  const [opened] = useState(initial)
  const [values, setValues] = useState(initial)
  const [settled, setSettled] = useState(initial)
  const [saveProblem, setSaveProblem] = useState<string | null>(null)
  const stored = useRef(values)
  // One at a time, so that older words never land on top of newer ones.
  const turn = useRef(Promise.resolve())

  const save = () => {
    const saving = turn.current.then(async () => {
      if (stored.current === values) return
      await saveDraft({ ...values, id }).unwrap()
      stored.current = values
    })
    turn.current = saving.then(
      () => {
        setSaveProblem(null)
      },
      (error: unknown) => {
        setSaveProblem(messageOf(error))
      }
    )
    return saving
  }
  const saveLatest = useEffectEvent(() => void save())

  useEffect(() => {
    const pause = setTimeout(() => {
      setSettled(values)
      saveLatest()
    }, TYPING_PAUSE_MS)
    return () => {
      clearTimeout(pause)
    }
  }, [values, isOnline])
  useEffect(
    () => () => {
      saveLatest()
    },
    []
  )
  useLeaveGuard(saveProblem !== null)

  return {
    id,
    values,
    settled,
    isTouched: values !== opened,
    saveProblem,
    save,
    change: (changes) => {
      setValues((current) => ({ ...current, ...changes }))
    },
  }
}
