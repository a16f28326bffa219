import { useEffect, useState } from 'react'
import { Button } from './button'
import { Dialog } from './dialog'
import type { Question } from './question'
import { Text } from './text'

type Asked = Question & { resolve: (confirmed: boolean) => void }

let show: ((asked: Asked) => void) | undefined

export function confirm(question: Question): Promise<boolean> {
  return new Promise((resolve) => show?.({ ...question, resolve }))
}

export function ConfirmHost() {
  const [asked, setAsked] = useState<Asked>()
  useEffect(() => {
    show = setAsked
  }, [])
  if (!asked) return null

  const answer = (confirmed: boolean) => () => {
    setAsked(undefined)
    asked.resolve(confirmed)
  }
  return (
    <Dialog
      open
      title={asked.title}
      onClose={answer(false)}
      footer={
        <>
          <Button
            title={asked.confirmLabel}
            className={asked.destructive ? 'bg-destructive' : undefined}
            onPress={answer(true)}
          />
          <Button title={asked.cancelLabel ?? 'Cancel'} variant="outline" onPress={answer(false)} />
        </>
      }>
      <Text>{asked.message}</Text>
    </Dialog>
  )
}
