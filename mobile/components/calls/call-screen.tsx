import { formatPhone } from '@crm/core/phone'
import type { Call } from '@crm/core/shapes/call'
import { router, useLocalSearchParams } from 'expo-router'
import Calendar from 'lucide-react-native/icons/calendar'
import Handshake from 'lucide-react-native/icons/handshake'
import Reply from 'lucide-react-native/icons/reply'
import Siren from 'lucide-react-native/icons/siren'
import User from 'lucide-react-native/icons/user'
import { NotesCard } from '@/components/notes/notes-card'
import { Badge } from '@/components/ui/badge'
import { Card } from '@/components/ui/card'
import type { Glyph } from '@/components/ui/icon'
import { Menu, type MenuItem } from '@/components/ui/menu'
import { Screen } from '@/components/ui/screen'
import { Loaded } from '@/components/ui/states'
import { StatusStrip } from '@/components/ui/status-strip'
import { Text } from '@/components/ui/text'
import { useBusinessTime } from '@/lib/use-business-time'
import { capitalize, dotted, formatSeconds } from '@/lib/words'
import { useCallQuery } from '@/store/api/calls'
import { CallSummary } from './call-summary'
import { callerOf, callStatus, customerNumber, handlerOf } from './call-words'
import { RecordingPlayer } from './recording-player'
import { Transcript } from './transcript'

export function CallScreen() {
  const { id } = useLocalSearchParams<{ id: string }>()
  const query = useCallQuery(id)
  return (
    <Screen title="Call" aside={query.data && <Badge {...callStatus(query.data)} />}>
      <Loaded query={query}>{(call) => <CallDetails call={call} />}</Loaded>
    </Screen>
  )
}

function CallDetails({ call }: { call: Call }) {
  const { when } = useBusinessTime()
  const number = customerNumber(call)
  const links = linksOf(call)
  return (
    <>
      {call.urgent && (
        <StatusStrip icon={Siren} tone="destructive" text="The caller said that this is urgent." />
      )}
      <Card title={callerOf(call)} aside={<Badge label={handlerOf(call)} />} className="gap-1">
        {call.contact && (
          <Text>
            {dotted(
              call.contact.firstName && number && formatPhone(number),
              capitalize(call.contact.type)
            )}
          </Text>
        )}
        <Text variant="meta">
          {dotted(
            call.direction === 'in' ? 'Incoming' : 'Outgoing',
            capitalize(when(call.startedAt)),
            call.durationSec > 0 && formatSeconds(call.durationSec)
          )}
        </Text>
      </Card>
      {call.recordingUrl ? (
        <RecordingPlayer url={call.recordingUrl} durationSec={call.durationSec} />
      ) : null}
      <CallSummary call={call} />
      {links.length > 0 && <Menu items={links} />}
      {call.contactId ? <NotesCard contactId={call.contactId} callId={call.id} /> : null}
      {call.transcript.length > 0 && (
        <Card title="Transcript">
          <Transcript lines={call.transcript} timed={call.recordingUrl !== null} />
        </Card>
      )}
    </>
  )
}

function linksOf({ id, contactId, appointmentId, dealId }: Call): MenuItem[] {
  const link = (icon: Glyph, title: string, href: string) => [
    {
      icon,
      title,
      onPress: () => {
        router.push(href)
      },
    },
  ]
  if (!contactId) return []
  const origin = `contactId=${contactId}&callId=${id}`
  return [
    ...link(User, 'Open the contact', `/contacts/${contactId}`),
    ...(appointmentId
      ? link(Calendar, 'Open the appointment', `/appointments/${appointmentId}`)
      : []),
    ...(dealId
      ? link(Handshake, 'Open the deal', `/deals/${dealId}`)
      : link(Handshake, 'Create a deal', `/deals/new?${origin}`)),
    ...link(Reply, 'Schedule a follow-up', `/follow-ups/new?${origin}`),
  ]
}
