import type { Deal, DealStage } from '@crm/core/shapes/deal'
import { useRef, useState } from 'react'
import type { NativeScrollEvent, NativeSyntheticEvent, View } from 'react-native'
import { useAnimatedStyle, useSharedValue } from 'react-native-reanimated'
import { stageAt, type Point } from './board-layout'

/** Points are in the window's coordinates. */
export interface DragHandlers {
  lift: (deal: Deal, point: Point) => void
  carry: (point: Point) => void
  release: (deal: Deal, point: Point | null) => void
}

export function useDrag(onDrop: (deal: Deal, stage: DealStage) => void) {
  const boardRef = useRef<View>(null)
  const frame = useRef({ x: 0, y: 0, width: 0, scrolledX: 0 })
  const position = useSharedValue<Point>({ x: 0, y: 0 })
  const [carried, setCarried] = useState<Deal>()
  const [target, setTarget] = useState<DealStage>()

  const onBoard = ({ x, y }: Point) => ({ x: x - frame.current.x, y: y - frame.current.y })
  const stageUnder = (point: Point) =>
    stageAt(onBoard(point), frame.current.width, frame.current.scrolledX)

  const handlers: DragHandlers = {
    lift(deal, point) {
      boardRef.current?.measure((_left, _top, width, _height, x, y) => {
        Object.assign(frame.current, { x, y, width })
        position.set(onBoard(point))
      })
      setCarried(deal)
    },
    carry(point) {
      position.set(onBoard(point))
      setTarget(stageUnder(point))
    },
    release(deal, point) {
      const stage = point && stageUnder(point)
      setCarried(undefined)
      setTarget(undefined)
      if (stage) onDrop(deal, stage)
    },
  }
  const followStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: position.get().x }, { translateY: position.get().y }],
  }))
  const onScroll = ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) => {
    frame.current.scrolledX = nativeEvent.contentOffset.x
  }
  return { boardRef, handlers, carried, target, followStyle, onScroll }
}
