import { useLayoutEffect, useRef, type Ref } from 'react'
import { View, type ViewProps } from 'react-native'

/** A size can be reported after its row has gone or moved, and FlashList throws on the old index. */
export function ListCell({ onLayout, ...props }: ViewProps & { ref?: Ref<View> }) {
  const currentHandler = useRef(onLayout)
  useLayoutEffect(() => {
    currentHandler.current = onLayout
    return () => {
      currentHandler.current = undefined
    }
  }, [onLayout])
  return <View {...props} onLayout={(event) => currentHandler.current?.(event)} />
}
