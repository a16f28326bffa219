import { formatMoneyBriefly } from '@crm/core/money'
import type { Deal, DealStage } from '@crm/core/shapes/deal'
import { router } from 'expo-router'
import Handshake from 'lucide-react-native/icons/handshake'
import { useRef, useState } from 'react'
import { Pressable, ScrollView, View } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import Animated from 'react-native-reanimated'
import { Card } from '@/components/ui/card'
import { Dialog } from '@/components/ui/dialog'
import { Menu } from '@/components/ui/menu'
import { PagedList } from '@/components/ui/paged-list'
import { EmptyState } from '@/components/ui/states'
import { Text } from '@/components/ui/text'
import { cn } from '@/lib/cn'
import { COLUMN_OVERLAP, COLUMN_STEP, COLUMN_WIDTH, STAGE_BAR_HEIGHT } from './board-layout'
import { DealCard } from './deal-card'
import { STAGE_OPTIONS, STAGE_STATUS } from './stages'
import { useBoard, type Column } from './use-board'
import { useDrag } from './use-drag'

const FLOATING = { position: 'absolute', left: 0, top: 0, pointerEvents: 'none' } as const

export function Pipeline() {
  return (
    <GestureHandlerRootView>
      <Board />
    </GestureHandlerRootView>
  )
}

function Board() {
  const { columns, move } = useBoard()
  const { boardRef, handlers, carried, target, followStyle, onScroll } = useDrag(
    (deal, stage) => void move(deal, stage)
  )
  const scroller = useRef<ScrollView>(null)
  const [moving, setMoving] = useState<Deal>()

  if (columns.every(({ query, deals }) => query.data && deals.length === 0)) {
    return (
      <EmptyState
        icon={Handshake}
        title="No deals yet"
        message="Track each job from the first call until it is won."
        action={{
          title: 'Add a deal',
          onPress: () => {
            router.push('/deals/new')
          },
        }}
      />
    )
  }
  return (
    <View ref={boardRef} collapsable={false} className="flex-1 overflow-hidden">
      <StageBar
        columns={columns}
        target={target}
        dragging={carried !== undefined}
        onPress={(index) => scroller.current?.scrollTo({ x: index * COLUMN_STEP })}
      />
      <ScrollView
        ref={scroller}
        horizontal
        scrollEnabled={!carried}
        scrollEventThrottle={16}
        onScroll={onScroll}
        snapToInterval={COLUMN_STEP}
        decelerationRate="fast"
        contentContainerStyle={{ paddingRight: COLUMN_OVERLAP }}>
        {columns.map(({ stage, query, deals, valueCents }) => (
          <View
            key={stage}
            role="group"
            aria-label={`${STAGE_STATUS[stage].label} column`}
            style={{ width: COLUMN_WIDTH, marginRight: -COLUMN_OVERLAP }}>
            <View
              className={cn(
                'absolute inset-x-3 inset-y-0 rounded-lg',
                stage === target && 'bg-primary/10'
              )}
            />
            <View className="flex-row items-baseline justify-between gap-2 px-5 py-2">
              <Text tone="muted" role="heading" className="font-semibold">
                {STAGE_STATUS[stage].label}
              </Text>
              {query.data && (
                <Text className="font-semibold">{formatMoneyBriefly(valueCents)}</Text>
              )}
            </View>
            <PagedList
              query={query}
              items={deals}
              empty={
                <Text
                  variant="meta"
                  className="mx-4 rounded-lg border border-dashed border-border px-3 py-8 text-center">
                  Drag a deal here
                </Text>
              }
              renderItem={(deal) => (
                <DealCard
                  deal={deal}
                  drag={handlers}
                  isCarried={deal.id === carried?.id}
                  onChooseStage={() => {
                    setMoving(deal)
                  }}
                />
              )}
            />
          </View>
        ))}
      </ScrollView>
      {carried && (
        <Animated.View style={[FLOATING, followStyle]}>
          <Card className="-ml-20 mt-6 w-40 rotate-2 border-primary py-2.5 shadow-md shadow-black/20">
            <Text className="font-semibold" numberOfLines={1}>
              {carried.title}
            </Text>
          </Card>
        </Animated.View>
      )}
      {moving && (
        <Dialog
          open
          title={`Move ${moving.title} to`}
          onClose={() => {
            setMoving(undefined)
          }}>
          <Menu
            items={STAGE_OPTIONS.filter(({ value }) => value !== moving.stage).map(
              ({ value, label }) => ({
                title: label,
                onPress: () => {
                  setMoving(undefined)
                  void move(moving, value)
                },
              })
            )}
          />
        </Dialog>
      )}
    </View>
  )
}

interface StageBarProps {
  columns: Column[]
  target: DealStage | undefined
  dragging: boolean
  onPress: (index: number) => void
}

/** Every stage within reach on a narrow screen: tap one to go to it, or drop a deal on it. */
function StageBar({ columns, target, dragging, onPress }: StageBarProps) {
  return (
    <View className="flex-row gap-1 px-4 pb-2" style={{ height: STAGE_BAR_HEIGHT }}>
      {columns.map(({ stage, query, count }, index) => (
        <Pressable
          key={stage}
          role="button"
          onPress={() => {
            onPress(index)
          }}
          className={cn(
            'flex-1 items-center justify-center rounded-lg border border-border bg-card active:bg-muted',
            dragging && 'border-dashed border-primary',
            stage === target && 'border-solid bg-primary/10'
          )}>
          <Text variant="row" maxFontSizeMultiplier={1.2}>
            {query.data ? count.toLocaleString('en-US') : '–'}
          </Text>
          <Text
            variant="meta"
            numberOfLines={1}
            maxFontSizeMultiplier={1.1}
            className="text-[11px]">
            {STAGE_STATUS[stage].label.replace(' sent', '')}
          </Text>
        </Pressable>
      ))}
    </View>
  )
}
