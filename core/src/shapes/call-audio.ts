/** On a call's socket, each binary frame is 16-bit little-endian mono PCM at this rate. */
export const CALL_AUDIO_RATE_HZ = 8000

export const MICROPHONE_CALL_PATH = '/api/sandbox/microphone'

/** Closes a call's socket with a reason that is written for the user. */
export const CALL_REFUSED = 4409
