import { openMicrophone } from '../call-audio/device'
import type { OpenOrbMicrophone } from './types'

const RATE_HZ = 16_000

// expo-audio streams samples only on phones.
export const openOrbMicrophone: OpenOrbMicrophone = (onSamples) =>
  openMicrophone(RATE_HZ, (samples) => {
    onSamples(samples, RATE_HZ)
  })
