import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { IconButton } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { Text } from '@/components/ui/text'
import { cn } from '@/lib/cn'
import { MessagePreview } from './message-preview'
import type { Sample } from './use-sample'

export function PreviewCard({ sample, children }: { sample: Sample; children?: ReactNode }) {
  const { label, message, step } = sample
  const stepper = (
    <View className={cn('-my-2.5 max-w-[75%] flex-row items-center', step && '-mr-3')}>
      {step && (
        <IconButton
          icon={ChevronLeft}
          label="Previous person"
          color="muted-foreground"
          onPress={() => {
            step(-1)
          }}
        />
      )}
      <Text variant="meta" numberOfLines={1} className="shrink">
        {label}
      </Text>
      {step && (
        <IconButton
          icon={ChevronRight}
          label="Next person"
          color="muted-foreground"
          onPress={() => {
            step(1)
          }}
        />
      )}
    </View>
  )
  return (
    <Card title="Preview" aside={stepper}>
      <MessagePreview {...message} />
      {children}
    </Card>
  )
}
