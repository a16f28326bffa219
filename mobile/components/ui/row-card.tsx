import type { ReactNode } from 'react'
import { Pressable, View } from 'react-native'
import { Badge, type Status } from './badge'
import { Card } from './card'
import { Icon, type Glyph } from './icon'
import { Text } from './text'

interface RowCardProps {
  title: string
  body?: string | null
  meta?: ReactNode
  icon?: Glyph
  badge?: Status | null
  /** Stands at the right of the title, after the badge. */
  aside?: ReactNode
  onPress?: () => void
  /** Buttons or a progress bar under the row, outside its pressable part. */
  children?: ReactNode
}

export function RowCard({
  title,
  body,
  meta,
  icon,
  badge,
  aside,
  onPress,
  children,
}: RowCardProps) {
  const summary = (
    <>
      {icon && (
        <View className="pt-0.5">
          <Icon as={icon} />
        </View>
      )}
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-center gap-2">
          <Text variant="row" numberOfLines={1} className="flex-1">
            {title}
          </Text>
          {badge && <Badge {...badge} />}
          {aside}
        </View>
        {body ? <Text numberOfLines={2}>{body.replace(/\s+/g, ' ')}</Text> : null}
        {typeof meta === 'string' ? <Text variant="meta">{meta}</Text> : meta}
      </View>
    </>
  )
  return (
    <Card className="gap-0 overflow-hidden p-0">
      {onPress ? (
        <Pressable
          role="button"
          onPress={onPress}
          className="flex-row gap-3 px-3.5 py-3 active:bg-muted">
          {summary}
        </Pressable>
      ) : (
        <View className="flex-row gap-3 px-3.5 py-3">{summary}</View>
      )}
      {children ? <View className="gap-2 px-3.5 pb-3">{children}</View> : null}
    </Card>
  )
}
