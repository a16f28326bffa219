import ChevronRight from 'lucide-react-native/icons/chevron-right'
import { Pressable, View } from 'react-native'
import { cn } from '@/lib/cn'
import { Card } from './card'
import { Icon, type Glyph } from './icon'
import { Text } from './text'

export interface MenuItem {
  title: string
  detail?: string
  icon?: Glyph
  onPress: () => void
}

/** Rows that each lead somewhere, in one card. */
export function Menu({ items }: { items: readonly MenuItem[] }) {
  return (
    <Card className="gap-0 overflow-hidden p-0">
      {items.map(({ title, detail, icon, onPress }, index) => (
        <Pressable
          key={index}
          role="button"
          onPress={onPress}
          className={cn(
            'min-h-12 flex-row items-center gap-3 px-3.5 py-2.5 active:bg-muted',
            index > 0 && 'border-t border-border'
          )}>
          {icon && <Icon as={icon} />}
          <View className="flex-1">
            <Text className="text-base font-medium">{title}</Text>
            {detail ? (
              <Text variant="meta" numberOfLines={1}>
                {detail}
              </Text>
            ) : null}
          </View>
          <Icon as={ChevronRight} size={18} />
        </Pressable>
      ))}
    </Card>
  )
}
