import type { FollowUpReport } from '@crm/core/shapes/follow-up'
import ChartColumn from 'lucide-react-native/icons/chart-column'
import { useState } from 'react'
import { View } from 'react-native'
import { Card } from '@/components/ui/card'
import { ProgressBar } from '@/components/ui/progress-bar'
import { Screen } from '@/components/ui/screen'
import { SegmentedControl } from '@/components/ui/segmented-control'
import { EmptyState, Loaded } from '@/components/ui/states'
import { Text } from '@/components/ui/text'
import { counted } from '@/lib/words'
import { useFollowUpReportQuery } from '@/store/api/follow-ups'
import { PURPOSE_NAMES } from './follow-up-words'

const PERIODS = ['7', '30', '90'].map((value) => ({ value, label: `${value} days` }))
const MEASURES = [
  { key: 'reached', label: 'Reached' },
  { key: 'replied', label: 'Replied' },
  { key: 'booked', label: 'Booked' },
] as const

export function ReportScreen() {
  const [days, setDays] = useState('30')
  const query = useFollowUpReportQuery(Number(days))
  return (
    <Screen title="Follow-up report">
      <SegmentedControl label="Period" options={PERIODS} value={days} onChange={setDays} />
      <Loaded query={query}>
        {({ rows }) =>
          rows.length === 0 ? (
            <EmptyState
              icon={ChartColumn}
              title="Nothing to count yet"
              message="Once follow-ups have gone out, this shows how many people were reached, replied and booked."
            />
          ) : (
            <>
              {rows.map((row) => (
                <OutcomeCard key={row.purpose} row={row} />
              ))}
              <Text variant="meta">
                A reply or a booking counts for the last follow-up that reached them in the 7 days
                before it.
              </Text>
            </>
          )
        }
      </Loaded>
    </Screen>
  )
}

function OutcomeCard({ row }: { row: FollowUpReport['rows'][number] }) {
  return (
    <Card
      title={PURPOSE_NAMES[row.purpose]}
      aside={<Text variant="meta">{counted(row.total, 'follow-up')}</Text>}
      className="gap-2">
      {MEASURES.map(({ key, label }) => (
        <View key={key} className="flex-row items-center gap-3">
          <Text className="w-[22%]">{label}</Text>
          <View className="flex-1">
            <ProgressBar
              label={label}
              total={row.total}
              parts={[{ value: row[key], tone: 'primary' }]}
            />
          </View>
          <Text className="min-w-8 text-right font-semibold">
            {row[key].toLocaleString('en-US')}
          </Text>
        </View>
      ))}
    </Card>
  )
}
