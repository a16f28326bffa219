declare module 'audiobuffer-to-wav' {
  export default function encodeWav(buffer: {
    sampleRate: number
    numberOfChannels: number
    getChannelData(channel: number): Float32Array
  }): ArrayBuffer
}
