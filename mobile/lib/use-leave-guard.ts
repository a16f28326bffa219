import { useNavigation } from 'expo-router'
import { usePreventRemove } from 'expo-router/react-navigation'
import { useEffect } from 'react'
import { Platform } from 'react-native'
import { confirm } from '@/components/ui/confirm'

export function confirmDiscard(): Promise<boolean> {
  return confirm({
    title: 'Discard your changes?',
    message: 'What you typed has not been saved.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    destructive: true,
  })
}

/** A dialog's `onClose` that first asks, if its form holds unsaved text. */
export function closingOver(form: { dirty: boolean }, close: () => void): () => void {
  return () => {
    if (!form.dirty) close()
    else
      void confirmDiscard().then((discard) => {
        if (discard) close()
      })
  }
}

/** Asks before the screen, or the browser's tab, closes over unsaved text. */
export function useLeaveGuard(unsaved: boolean): void {
  const navigation = useNavigation()
  usePreventRemove(unsaved, ({ data }) => {
    void confirmDiscard().then((discard) => {
      if (discard) navigation.dispatch(data.action)
    })
  })
  useEffect(() => {
    if (!unsaved || Platform.OS !== 'web') return
    const ask = (event: Event) => {
      event.preventDefault()
    }
    window.addEventListener('beforeunload', ask)
    return () => {
      window.removeEventListener('beforeunload', ask)
    }
  }, [unsaved])
}
