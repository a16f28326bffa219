import { router } from 'expo-router'
import ChartColumn from 'lucide-react-native/icons/chart-column'
import { AddButton } from '@/components/ui/add-button'
import { IconButton } from '@/components/ui/button'

/** Stands beside the tab's title. */
export function FollowUpTools() {
  return (
    <>
      <IconButton
        icon={ChartColumn}
        label="Follow-up report"
        color="muted-foreground"
        onPress={() => {
          router.push('/follow-ups/report')
        }}
      />
      <AddButton label="New follow-up" href="/follow-ups/new" />
    </>
  )
}
