import { useColorScheme } from 'react-native'
import { PALETTE, type Colors } from './palette'

/** For the few props that take a colour rather than a class. */
export function useColors(): Colors {
  return PALETTE[useColorScheme() === 'dark' ? 'dark' : 'light']
}
