import {
  COLUMN_FIELDS,
  COLUMN_LABELS,
  type ColumnField,
  type ImportColumn,
} from '@crm/core/shapes/contact-import'
import { useState } from 'react'
import { View } from 'react-native'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { Select } from '@/components/ui/select'
import { Text } from '@/components/ui/text'
import { counted } from '@/lib/words'

const SHOWN_UNASKED = 8
const OPTIONS = COLUMN_FIELDS.map((value) => ({ value, label: COLUMN_LABELS[value] }))

interface ColumnsCardProps {
  columns: ImportColumn[]
  disabled: boolean
  onChange: (fields: ColumnField[]) => void
}

export function ColumnsCard({ columns, disabled, onChange }: ColumnsCardProps) {
  const [showsAll, setShowsAll] = useState(columns.length <= SHOWN_UNASKED)
  const hidden = showsAll ? 0 : columns.filter(({ field }) => field === 'ignore').length
  return (
    <Card title="Columns">
      {columns.map(
        ({ heading, field, example }, at) =>
          (showsAll || field !== 'ignore') && (
            <View key={at} className="flex-row items-center gap-3">
              <View className="flex-1">
                <Text variant="label" numberOfLines={1}>
                  {heading}
                </Text>
                <Text variant="meta" numberOfLines={1}>
                  {example || 'Empty'}
                </Text>
              </View>
              <Select
                hideLabel
                label={heading}
                className="w-[55%]"
                options={OPTIONS}
                value={field}
                disabled={disabled}
                onChange={(chosen) => {
                  onChange(columns.map((column, place) => (place === at ? chosen : column.field)))
                }}
              />
            </View>
          )
      )}
      {hidden > 0 && (
        <Button
          title={`Show ${counted(hidden, 'column')} left out`}
          variant="link"
          className="-my-2"
          onPress={() => {
            setShowsAll(true)
          }}
        />
      )}
    </Card>
  )
}
