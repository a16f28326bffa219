import { speak, stop } from 'expo-speech'

const SLOWEST_MS_PER_CHARACTER = 120
const START_MS = 2000

/** Resolves when the device has finished, failed or been stopped. Some never report the end. */
export function sayAloud(text: string, signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    const finish = () => {
      clearTimeout(timer)
      signal.removeEventListener('abort', hush)
      resolve()
    }
    const hush = () => {
      void stop()
      finish()
    }
    const timer = setTimeout(hush, START_MS + text.length * SLOWEST_MS_PER_CHARACTER)
    signal.addEventListener('abort', hush)
    speak(text, { language: 'en-US', onDone: finish, onStopped: finish, onError: finish })
  })
}
