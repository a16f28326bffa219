import type { ModelStatus, Voice } from '@crm/core/shapes/models'

export interface Sound {
  samples: Int16Array
  sampleRateHz: number
}

/** Work that nobody is waiting for on a line runs only when no caller's turn is pending. */
export type Urgency = 'live' | 'background'

export interface SpeechRequest {
  text: string
  /** A voice that is unknown or has not arrived is replaced by the built-in one. */
  voiceId: string
  sampleRateHz: number
  urgency: Urgency
}

/** Keeps state, so each stream of audio needs its own. */
export interface VoiceDetector {
  /** Takes the stream's next 20 ms at 8 kHz. */
  isVoiced(frame: Int16Array): boolean
  close(): void
}

export interface Speech {
  hearingStatus(): ModelStatus
  voices(): Voice[]
  /** Starts to fetch a voice that is absent, without waiting for it. */
  fetchVoice(voiceId: string): void
  /** The words in the sound, or '' if it has none. Refuses as `unavailable` until hearing is ready. */
  hear(sound: Sound, urgency: Urgency): Promise<string>
  /** One sentence as written for the eye. Recent ones come from a cache. */
  say(request: SpeechRequest): Promise<Int16Array>
  createDetector(): VoiceDetector
  close(): Promise<void>
}
