import { useSyncExternalStore } from 'react'
import { Appearance } from 'react-native'
import { PALETTE, type Colors } from './palette'

// Read once, unlike `useColorScheme`: Chromium drops the event if a render reads the new value first.
let scheme = Appearance.getColorScheme()
Appearance.addChangeListener(({ colorScheme }) => {
  scheme = colorScheme
})

/** For the few props that take a colour rather than a class. */
export function useColors(): Colors {
  const isDark = useSyncExternalStore(onSchemeChange, () => scheme === 'dark')
  return isDark ? PALETTE.dark : PALETTE.light
}

function onSchemeChange(listener: () => void): () => void {
  const subscription = Appearance.addChangeListener(listener)
  return () => {
    subscription.remove()
  }
}
