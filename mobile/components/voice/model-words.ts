import type { ModelStatus } from '@crm/core/shapes/models'
import type { Status } from '@/components/ui/badge'

export function modelStatus(status: ModelStatus): Status {
  switch (status.state) {
    case 'ready':
      return { label: 'Ready', tone: 'success' }
    case 'downloading':
      return { label: `Downloading, ${status.percent}%`, tone: 'warning' }
    case 'absent':
      return { label: 'Not downloaded yet' }
    case 'off':
      return { label: 'Switched off' }
    case 'failed':
      return { label: 'Not available', tone: 'destructive' }
  }
}

/** Why the assistant cannot hear just now, or null when it can. */
export function whyNotHearing(status: ModelStatus): string | null {
  if (status.state === 'ready') return null
  if (status.state === 'off') return 'Hearing is switched off on this server. Typing still works.'
  if (status.state === 'failed') {
    return `Hearing could not be downloaded: ${status.reason}. The server will try again, and typing still works.`
  }
  return 'The assistant’s hearing is still downloading. Typing works meanwhile.'
}
