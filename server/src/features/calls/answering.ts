import type { Runtime } from '../../runtime.ts'

/** A real person should not be put on a line that cannot talk. */
export function isMute({ settings }: Runtime): boolean {
  return settings.MODE === 'live' && !settings.SPEECH
}

/** Why calls go unanswered just now, or null. */
export function lineProblem(runtime: Runtime): string | null {
  const whenMute = isMute(runtime) ? 'The assistant cannot talk. Set SPEECH=on.' : null
  return runtime.phoneLine.problem() ?? whenMute
}
