import { router } from 'expo-router'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import { Card } from '@/components/ui/card'
import { ProgressBar } from '@/components/ui/progress-bar'
import { StatusStrip } from '@/components/ui/status-strip'
import { Text } from '@/components/ui/text'
import { useModelsQuery } from '@/store/api/models'

const ABILITIES = ['hearing', 'understanding', 'writing'] as const

/** Shows only while the server is fetching a model, or when it cannot hear. */
export function ModelProgress() {
  const models = useModelsQuery().data
  if (!models) return null
  if (models.hearing.state === 'failed') {
    return (
      <StatusStrip
        icon={CircleAlert}
        tone="warning"
        text="The assistant cannot hear callers yet"
        action={{
          title: 'See why',
          onPress: () => {
            router.push('/settings/assistant')
          },
        }}
      />
    )
  }
  const [download] = ABILITIES.flatMap((ability) => {
    const status = models[ability]
    return status.state === 'downloading' ? [{ ability, percent: Math.floor(status.percent) }] : []
  })
  if (!download) return null
  const label = `Downloading the assistant’s ${download.ability}`
  return (
    <Card className="gap-2">
      <Text variant="label">{label}</Text>
      <ProgressBar
        label={label}
        total={100}
        parts={[{ value: download.percent, tone: 'primary' }]}
      />
      <Text variant="meta">{`${download.percent}% · you can carry on meanwhile`}</Text>
    </Card>
  )
}
