import { AudioModule, requestRecordingPermissionsAsync, setAudioModeAsync } from 'expo-audio'
import type { OpenOrbMicrophone } from './types'

const WANTED_RATE_HZ = 16_000
const nativeAudio = AudioModule

export const openOrbMicrophone: OpenOrbMicrophone = async (onSamples) => {
  if (!(await requestRecordingPermissionsAsync()).granted) return null
  await setAudioModeAsync({ allowsRecording: true, playsInSilentMode: true })
  const stream = new nativeAudio.AudioStream({
    sampleRate: WANTED_RATE_HZ,
    channels: 1,
    encoding: 'float32',
  })
  const buffers = stream.addListener('audioStreamBuffer', ({ data, sampleRate }) => {
    onSamples(new Float32Array(data), sampleRate)
  })
  const close = () => {
    buffers.remove()
    stream.stop()
    stream.release()
    // While recording is allowed, an iPhone speaks through its earpiece.
    void setAudioModeAsync({ allowsRecording: false, playsInSilentMode: true })
  }
  try {
    await stream.start()
  } catch (error) {
    close()
    throw error
  }
  return { close }
}
