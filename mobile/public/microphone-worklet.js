const CHUNKS_PER_SECOND = 50

/** Averages the microphone down to `targetRate` and posts it in chunks of 20 ms. */
class Microphone extends AudioWorkletProcessor {
  chunk = []
  sum = 0
  weight = 0

  constructor({ processorOptions: { targetRate } }) {
    super()
    this.step = sampleRate / targetRate
    this.chunkLength = targetRate / CHUNKS_PER_SECOND
  }

  process([[samples = []]]) {
    for (const sample of samples) {
      const share = Math.min(1, this.step - this.weight)
      this.sum += sample * share
      this.weight += 1
      if (this.weight < this.step) continue
      this.chunk.push(this.sum / this.step)
      this.weight -= this.step
      this.sum = sample * this.weight
      if (this.chunk.length >= this.chunkLength) {
        this.port.postMessage(Float32Array.from(this.chunk.splice(0)))
      }
    }
    return true
  }
}

registerProcessor('microphone', Microphone)
