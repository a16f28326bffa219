import type { OpenMicrophone, Output } from './types'

export const openMicrophone: OpenMicrophone = async (sampleRate, onSamples) => {
  if (!window.isSecureContext) throw new Error('Browsers allow the microphone only over HTTPS.')
  const audio = { channelCount: 1, echoCancellation: true, noiseSuppression: true }
  const stream = await navigator.mediaDevices.getUserMedia({ audio }).catch((error: unknown) => {
    if (error instanceof DOMException && error.name === 'NotAllowedError') return null
    throw new Error('No microphone is available.')
  })
  if (!stream) return null

  // Firefox cannot feed a microphone into a context of another rate, so the worklet converts.
  const context = new AudioContext()
  const close = () => {
    for (const track of stream.getTracks()) track.stop()
    void context.close()
  }
  try {
    await context.audioWorklet.addModule('/microphone-worklet.js')
  } catch (error) {
    close()
    throw error
  }
  const worklet = new AudioWorkletNode(context, 'microphone', {
    numberOfOutputs: 0,
    processorOptions: { targetRate: sampleRate },
  })
  worklet.port.onmessage = ({ data }: MessageEvent<Float32Array>) => {
    onSamples(data)
  }
  const lowPass = new BiquadFilterNode(context, { type: 'lowpass', frequency: sampleRate * 0.45 })
  context.createMediaStreamSource(stream).connect(lowPass).connect(worklet)
  return { close }
}

export function openOutput(sampleRate: number): Output {
  const context = new AudioContext({ sampleRate })
  return {
    nowSec: () => context.currentTime,
    schedule(samples, atSec) {
      const buffer = new AudioBuffer({ length: samples.length, sampleRate })
      buffer.copyToChannel(samples, 0)
      const source = new AudioBufferSourceNode(context, { buffer })
      source.connect(context.destination)
      source.start(atSec)
    },
    close: () => void context.close(),
  }
}
