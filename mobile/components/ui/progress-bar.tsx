import { View } from 'react-native'
import { TONES, type Tone } from './tone'

interface ProgressBarProps {
  label: string
  total: number
  /** Drawn end to end, such as sent and then failed. */
  parts: readonly { value: number; tone: Tone }[]
}

export function ProgressBar({ label, total, parts }: ProgressBarProps) {
  const done = parts.reduce((sum, part) => sum + part.value, 0)
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={done}
      className="h-2 flex-row overflow-hidden rounded-full bg-border">
      {parts.map(({ value, tone }, index) => (
        <View
          key={index}
          className={TONES[tone].fill}
          style={{ width: `${total > 0 ? (100 * value) / total : 0}%` }}
        />
      ))}
    </View>
  )
}
