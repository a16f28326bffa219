import { cn } from '@/lib/cn'
import { INPUT_FRAME, INPUT_TEXT } from './field'
import type { WallClockInputProps } from './wall-clock'

export function WallClockInput({ mode, label, value, onChange, invalid }: WallClockInputProps) {
  return (
    <input
      type={mode}
      aria-label={label}
      value={value}
      max={mode === 'date' ? '9999-12-31' : undefined}
      onChange={(event) => {
        onChange(event.target.value)
      }}
      className={cn(
        INPUT_FRAME,
        INPUT_TEXT,
        'w-full min-w-0',
        mode === 'time' && 'px-0 text-center [&::-webkit-calendar-picker-indicator]:hidden',
        invalid && 'border-destructive'
      )}
      style={{ colorScheme: 'light dark' }}
    />
  )
}
