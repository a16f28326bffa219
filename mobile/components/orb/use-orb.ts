import { useEffect, useRef, useState } from 'react'
import { AppState } from 'react-native'
import { hearQuestion } from '@/lib/orb/hear-question'
import { sayAloud } from '@/lib/orb/voice'
import { useAskOrbMutation, type OrbRequest } from '@/store/api/orb'

export type OrbPhase = 'idle' | 'listening' | 'thinking' | 'speaking'

export interface Exchange {
  question: string
  answer: string
}

type Trouble = { kind: 'microphone_denied' } | { kind: 'failed'; error: unknown }

const KEPT_EXCHANGES = 20
const MAX_UNANSWERED = 2

export function useOrb() {
  const [askServer] = useAskOrbMutation()
  const [phase, setPhase] = useState<OrbPhase>('idle')
  const [exchanges, setExchanges] = useState<Exchange[]>([])
  const [trouble, setTrouble] = useState<Trouble>()
  const running = useRef<AbortController>(undefined)
  const subject = useRef<string>(undefined)

  function stop() {
    running.current?.abort()
    setPhase('idle')
  }

  /** Ends whatever was going on. Answers whether `work` got through without a fault. */
  async function run(work: (signal: AbortSignal) => Promise<unknown>): Promise<boolean> {
    running.current?.abort()
    const { signal } = (running.current = new AbortController())
    setTrouble(undefined)
    try {
      await work(signal)
      return true
    } catch (error) {
      if (!signal.aborted) setTrouble({ kind: 'failed', error })
      return false
    } finally {
      if (!signal.aborted) setPhase('idle')
    }
  }

  async function exchange(question: OrbRequest['question'], signal: AbortSignal): Promise<boolean> {
    setPhase('thinking')
    const reply = await askServer({ question, subject: subject.current }).unwrap()
    if (signal.aborted) return false
    subject.current = reply.subject ?? subject.current
    setExchanges((earlier) => [reply, ...earlier].slice(0, KEPT_EXCHANGES))
    setPhase('speaking')
    await sayAloud(reply.answer, signal)
    return reply.subject !== null
  }

  // Stops by itself at silence, or when it seems to be overhearing a radio or a conversation.
  async function converse(signal: AbortSignal) {
    const isStopped = () => signal.aborted
    for (let unanswered = 0; unanswered < MAX_UNANSWERED && !isStopped();) {
      setPhase('listening')
      const heard = await hearQuestion(signal)
      if (isStopped() || heard === 'silence') return
      if (heard === 'denied') {
        setTrouble({ kind: 'microphone_denied' })
        return
      }
      unanswered = (await exchange(heard, signal)) ? 0 : unanswered + 1
    }
  }

  useEffect(() => {
    const appState = AppState.addEventListener('change', (state) => {
      if (state === 'background') stop()
    })
    return () => {
      appState.remove()
      running.current?.abort()
    }
  }, [])

  return {
    phase,
    /** Newest first. */
    exchanges,
    trouble,
    stop,
    listen: () => run(converse),
    ask: (text: string) => run((signal) => exchange(text, signal)),
  }
}
