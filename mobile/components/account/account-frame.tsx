import type { ReactNode } from 'react'
import { Image, ScrollView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import icon from '@/assets/icon.png'
import { Text } from '@/components/ui/text'

const MARK = { width: 56, height: 56, borderRadius: 14 }

export function AccountFrame({
  title,
  lead,
  children,
}: {
  title: string
  lead: string
  children: ReactNode
}) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      className="bg-background"
      contentContainerClassName="w-full max-w-md grow justify-center gap-3 self-center p-4">
      <Image source={icon} style={MARK} aria-hidden />
      <View className="gap-1 pb-2 pt-1">
        <Text variant="title" role="heading">
          {title}
        </Text>
        <Text tone="muted" className="text-base">
          {lead}
        </Text>
      </View>
      {children}
      <View style={{ height: useSafeAreaInsets().bottom }} />
    </ScrollView>
  )
}
