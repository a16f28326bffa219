import { formatMoneyBriefly } from '@crm/core/money'
import { contactLabel } from '@crm/core/names'
import type { Deal } from '@crm/core/shapes/deal'
import { router } from 'expo-router'
import GripVertical from 'lucide-react-native/icons/grip-vertical'
import moment from 'moment-timezone'
import { useState } from 'react'
import { Platform, Pressable, View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import { Badge } from '@/components/ui/badge'
import { IconButton } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { Text } from '@/components/ui/text'
import { cn } from '@/lib/cn'
import { PENDING_BADGE, type Pending } from '@/store/use-edits'
import type { DragHandlers } from './use-drag'

const HOLD_MS = 250
/** More than a browser needs to take a touch for scrolling, so that only a mouse drags the body. */
const MOUSE_DRAG_DISTANCE = 20

interface DealCardProps {
  deal: Pending<Deal>
  drag: DragHandlers
  isCarried: boolean
  onChooseStage: () => void
}

/** Drags by its grip at once, or by its body after a hold. A tap on the grip offers the stages. */
export function DealCard({ deal, drag, isCarried, onChooseStage }: DealCardProps) {
  // A browser ends a drag with a click, which must not count as a tap.
  const [dragged, setDragged] = useState(false)
  const pan = () =>
    Gesture.Pan()
      .runOnJS(true)
      .onStart(({ absoluteX: x, absoluteY: y }) => {
        setDragged(true)
        drag.lift(deal, { x, y })
      })
      .onUpdate(({ absoluteX: x, absoluteY: y }) => {
        drag.carry({ x, y })
      })
      .onEnd(({ absoluteX: x, absoluteY: y }, finished) => {
        drag.release(deal, finished ? { x, y } : null)
        setTimeout(() => {
          setDragged(false)
        })
      })
  const bodyPan =
    Platform.OS === 'web'
      ? pan().minDistance(MOUSE_DRAG_DISTANCE)
      : pan().activateAfterLongPress(HOLD_MS)
  return (
    <Card className={cn('flex-row gap-0 overflow-hidden p-0', isCarried && 'opacity-40')}>
      <GestureDetector gesture={bodyPan} touchAction="manipulation">
        <View collapsable={false} className="flex-1">
          <Pressable
            role="button"
            className="gap-0.5 py-3 pl-3.5 active:bg-muted"
            onPress={() => {
              if (!dragged) router.push(`/deals/${deal.id}`)
            }}>
            <Text variant="row" numberOfLines={2}>
              {deal.title}
            </Text>
            <Text numberOfLines={1}>{contactLabel(deal.contact)}</Text>
            <View className="flex-row flex-wrap items-center gap-x-2 pt-1">
              <Text className="font-semibold">{formatMoneyBriefly(deal.valueCents)}</Text>
              {deal.expectedClose ? (
                <Text variant="meta">{moment(deal.expectedClose).format('[Closes] MMM D')}</Text>
              ) : null}
              {deal.pending && <Badge {...PENDING_BADGE} />}
            </View>
          </Pressable>
        </View>
      </GestureDetector>
      <GestureDetector gesture={pan().minDistance(4)}>
        <View collapsable={false}>
          <IconButton
            icon={GripVertical}
            size={20}
            color="muted-foreground"
            label={`Move ${deal.title}`}
            className="h-auto grow"
            onPress={() => {
              if (!dragged) onChooseStage()
            }}
          />
        </View>
      </GestureDetector>
    </Card>
  )
}
