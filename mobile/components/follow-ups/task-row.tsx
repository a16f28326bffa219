import { contactLabel } from '@crm/core/names'
import type { Task } from '@crm/core/shapes/task'
import { router } from 'expo-router'
import Check from 'lucide-react-native/icons/check'
import FilePlus from 'lucide-react-native/icons/file-plus'
import Phone from 'lucide-react-native/icons/phone'
import Reply from 'lucide-react-native/icons/reply'
import X from 'lucide-react-native/icons/x'
import { View } from 'react-native'
import { Button, IconButton } from '@/components/ui/button'
import { confirm } from '@/components/ui/confirm'
import { RowCard } from '@/components/ui/row-card'
import { attempt } from '@/lib/attempt'
import { useBusinessTime } from '@/lib/use-business-time'
import { capitalize, dotted } from '@/lib/words'
import { useChangeAppointmentMutation } from '@/store/api/appointments'
import { useCloseTaskMutation } from '@/store/api/follow-ups'
import { taskStatus } from './follow-up-words'
import { useCallNow } from './use-call-now'

export function TaskRow({ task, isFirst }: { task: Task; isFirst: boolean }) {
  const { when } = useBusinessTime()
  const [closeTask, { isLoading }] = useCloseTaskMutation()
  const action = useMainAction(task)
  const { id, contact, summary, note, problemNote, createdAt } = task
  const name = contact ? contactLabel(contact) : 'Unknown caller'
  const dismiss = async () => {
    const question = { title: 'Dismiss this?', message: summary, confirmLabel: 'Dismiss' }
    if (await confirm(question)) await attempt(closeTask({ id, status: 'dismissed' }))
  }
  return (
    <RowCard
      title={name}
      body={summary}
      meta={dotted(problemNote, note) || capitalize(when(createdAt))}
      badge={taskStatus(task)}
      onPress={() => {
        router.push(placeOf(task))
      }}>
      <View className="flex-row gap-2">
        {action && (
          <Button {...action} variant={isFirst ? 'primary' : 'outline'} className="flex-1 px-2" />
        )}
        <Button
          title="Mark done"
          variant="outline"
          className="flex-1 px-2"
          disabled={isLoading}
          onPress={() => attempt(closeTask({ id, status: 'done' }), 'Marked done')}
        />
        <IconButton
          icon={X}
          size={18}
          color="muted-foreground"
          label={`Dismiss: ${name}`}
          className="-mx-2"
          onPress={dismiss}
        />
      </View>
    </RowCard>
  )
}

function useMainAction({ kind, contact, conversationId, appointmentId, problem }: Task) {
  const callNow = useCallNow()
  const [changeAppointment] = useChangeAppointmentMutation()
  const open = (href: string) => () => {
    router.push(href)
  }
  if (!contact) return null
  if (kind === 'reply' && conversationId) {
    return { title: 'Reply', icon: Reply, onPress: open(`/conversations/${conversationId}`) }
  }
  if (kind === 'quote' && !problem) {
    const onPress = open(`/estimates/new?contactId=${contact.id}`)
    return { title: 'Write estimate', icon: FilePlus, onPress }
  }
  if (kind === 'no_show' && appointmentId) {
    const onPress = () =>
      attempt(changeAppointment({ id: appointmentId, status: 'completed' }), 'Marked completed')
    return { title: 'Job is done', icon: Check, onPress }
  }
  return contact.phone ? { title: 'Call now', icon: Phone, onPress: () => callNow(contact) } : null
}

function placeOf({ followUpId, conversationId, callId, appointmentId }: Task): string {
  if (followUpId) return `/follow-ups/${followUpId}`
  if (conversationId) return `/conversations/${conversationId}`
  return callId ? `/calls/${callId}` : `/appointments/${appointmentId ?? ''}`
}
