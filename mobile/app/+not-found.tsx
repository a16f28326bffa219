import { router } from 'expo-router'
import SearchX from 'lucide-react-native/icons/search-x'
import { View } from 'react-native'
import { EmptyState } from '@/components/ui/states'

export default function NotFound() {
  return (
    <View className="flex-1 justify-center">
      <EmptyState
        icon={SearchX}
        title="There is no such page"
        message="The link may be old or mistyped."
        action={{
          title: 'Go to Home',
          onPress: () => {
            router.replace('/')
          },
        }}
      />
    </View>
  )
}
