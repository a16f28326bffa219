import { useSyncExternalStore } from 'react'
import { Appearance } from 'react-native'
import { PALETTE, type Colors } from './palette'

/** For the few props that take a colour rather than a class. */
export function useColors(): Colors {
  // On the web, `useColorScheme` listens anew after every render and can miss a change.
  const isDark = useSyncExternalStore(onSchemeChange, () => Appearance.getColorScheme() === 'dark')
  return isDark ? PALETTE.dark : PALETTE.light
}

function onSchemeChange(listener: () => void): () => void {
  const subscription = Appearance.addChangeListener(listener)
  return () => {
    subscription.remove()
  }
}
