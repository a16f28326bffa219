import { setStringAsync } from 'expo-clipboard'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import { View } from 'react-native'
import { Badge } from '@/components/ui/badge'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { confirm } from '@/components/ui/confirm'
import { Screen } from '@/components/ui/screen'
import { EmptyState } from '@/components/ui/states'
import { StatusStrip } from '@/components/ui/status-strip'
import { TextArea, TextField } from '@/components/ui/text-field'
import { attempt } from '@/lib/attempt'
import { capitalize, counted } from '@/lib/words'
import { editJudged, editRemoved, type QueuedEdit } from '@/store/edit-queue'
import { useAppDispatch, useAppSelector } from '@/store/hooks'
import { selectDueEdits, selectOwnEdits, selectWaitingEdits } from '@/store/select-edits'

const NOT_TYPED = /^(id|type|stage|source|channel)$|(Id|At)$/
const LONG_TEXTS = ['text', 'notes', 'body']

export function UnsentScreen() {
  const refused = useAppSelector(selectOwnEdits).filter((edit) => edit.refusal !== undefined)
  const heldCount = useAppSelector(
    (state) => selectWaitingEdits(state).length - selectDueEdits(state).length
  )
  return (
    <Screen title="Changes not saved">
      {heldCount > 0 && (
        <StatusStrip
          tone="warning"
          text={`${counted(heldCount, 'later change')} will follow once what is below is saved.`}
        />
      )}
      {refused.map((edit) => (
        <RefusedEdit key={edit.key} edit={edit} />
      ))}
      {refused.length === 0 && (
        <EmptyState
          icon={CircleCheck}
          title="Nothing to review"
          message="A change that the server refuses waits here, with your text."
        />
      )}
    </Screen>
  )
}

function RefusedEdit({ edit }: { edit: QueuedEdit }) {
  const dispatch = useAppDispatch()
  const { key, label, body, refusal = '' } = edit
  const typed = Object.entries(body).flatMap(([name, value]) =>
    typeof value === 'string' && !NOT_TYPED.test(name)
      ? [{ name, value, Input: LONG_TEXTS.includes(name) ? TextArea : TextField }]
      : []
  )
  const discard = async () => {
    const question = {
      title: 'Discard this change?',
      message: 'What you typed will be lost.',
      confirmLabel: 'Discard',
      destructive: true,
    }
    if (await confirm(question)) dispatch(editRemoved(key))
  }
  return (
    <Card title={label} aside={<Badge label="Not saved" tone="destructive" />}>
      <StatusStrip
        tone="destructive"
        text={refusal}
        action={{
          title: 'Copy text',
          onPress: () => attempt(setStringAsync(textsIn(body).join('\n')), 'Copied'),
        }}
      />
      {typed.map(({ name, value, Input }) => (
        <Input
          key={name}
          label={capitalize(name.replace(/[A-Z]/g, ' $&').toLowerCase())}
          value={value}
          onChange={(text) =>
            dispatch(editJudged({ key, refusal, body: { ...body, [name]: text } }))
          }
        />
      ))}
      <View className="flex-row gap-2">
        <Button title="Discard" variant="destructive" className="flex-1" onPress={discard} />
        <Button
          title="Try again"
          className="flex-1"
          onPress={() => dispatch(editJudged({ key, body }))}
        />
      </View>
    </Card>
  )
}

function textsIn(value: unknown): string[] {
  if (typeof value === 'string' || typeof value === 'number') return [String(value)]
  if (typeof value !== 'object' || value === null) return []
  return Object.entries(value).flatMap(([name, part]) =>
    NOT_TYPED.test(name) ? [] : textsIn(part)
  )
}
