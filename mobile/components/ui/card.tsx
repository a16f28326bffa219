import type { ReactNode } from 'react'
import { Pressable, View, type ViewProps } from 'react-native'
import { cn } from '@/lib/cn'
import { Text } from './text'

interface CardProps extends ViewProps {
  title?: string
  /** Stands at the right of the title. */
  aside?: ReactNode
  onPress?: () => void
}

export function Card({ title, aside, onPress, className, children, ...props }: CardProps) {
  const frame = cn('gap-3 rounded-lg border border-border bg-card p-3.5', className)
  const content = (
    <>
      {title !== undefined && (
        <View className="flex-row items-center justify-between gap-2">
          <Text variant="row" role="heading" className="flex-1">
            {title}
          </Text>
          {aside}
        </View>
      )}
      {children}
    </>
  )
  return onPress ? (
    <Pressable role="button" onPress={onPress} className={cn(frame, 'active:bg-muted')} {...props}>
      {content}
    </Pressable>
  ) : (
    <View className={frame} {...props}>
      {content}
    </View>
  )
}

/** A sunken area inside a card, for quoted messages and previews. */
export function Well({ className, ...props }: ViewProps) {
  return (
    <View
      className={cn('gap-1 rounded-lg border border-border bg-background p-3', className)}
      {...props}
    />
  )
}

export function SectionHeading({ children, className }: { children: string; className?: string }) {
  return (
    <Text
      variant="label"
      tone="muted"
      role="heading"
      className={cn('pt-2 font-semibold', className)}>
      {children}
    </Text>
  )
}
