import { Alert } from 'react-native'
import type { Question } from './question'

export function confirm({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  destructive,
}: Question): Promise<boolean> {
  return new Promise((resolve) => {
    Alert.alert(title, message, [
      {
        text: cancelLabel,
        style: 'cancel',
        onPress: () => {
          resolve(false)
        },
      },
      {
        text: confirmLabel,
        style: destructive ? 'destructive' : 'default',
        onPress: () => {
          resolve(true)
        },
      },
    ])
  })
}

/** Phones draw the question themselves. */
export function ConfirmHost() {
  return null
}
