import type { Call } from '@crm/core/shapes/call'
import { View } from 'react-native'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { StatusStrip } from '@/components/ui/status-strip'
import { Text } from '@/components/ui/text'
import { attempt } from '@/lib/attempt'
import { useRetryCallMutation } from '@/store/api/calls'

const SOURCES = { model: 'Written by AI', rules: 'Written from rules' }

export function CallSummary({ call }: { call: Call }) {
  const [retry, { isLoading }] = useRetryCallMutation()
  return (
    <Card
      title="Summary"
      aside={call.summarySource && <Text variant="meta">{SOURCES[call.summarySource]}</Text>}>
      {call.summary ? <Text selectable>{call.summary}</Text> : null}
      {call.status === 'live' && <StatusStrip tone="primary" text="The call is still going on." />}
      {call.status === 'processing' && <StatusStrip tone="warning" text="Writing the summary…" />}
      {call.status === 'failed' && (
        <>
          <StatusStrip
            tone="destructive"
            text="The summary could not be written. The call itself is kept."
          />
          <Button
            title="Retry"
            variant="outline"
            loading={isLoading}
            onPress={() => attempt(retry(call.id))}
          />
        </>
      )}
      {call.actionItems.length > 0 && (
        <View className="gap-1.5 border-t border-border pt-3">
          <Text variant="label" tone="muted">
            To do
          </Text>
          {call.actionItems.map((item) => (
            <View key={item} className="flex-row gap-2.5">
              <View className="mt-[7px] size-1.5 rounded-full bg-primary" />
              <Text className="flex-1">{item}</Text>
            </View>
          ))}
        </View>
      )}
    </Card>
  )
}
