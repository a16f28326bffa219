import type { ErrorBoundaryProps } from 'expo-router'
import { View } from 'react-native'
import { ErrorState } from '@/components/ui/states'

export function CrashScreen({ retry }: ErrorBoundaryProps) {
  return (
    <View className="flex-1 justify-center bg-background">
      <ErrorState error="The app hit a fault. Your saved work is safe." onRetry={retry} />
    </View>
  )
}
