export const WALL_CLOCK_FORMATS = { date: 'YYYY-MM-DD', time: 'HH:mm' } as const

/** A day or a time of day as people read it, in no zone. */
export interface WallClockInputProps {
  mode: keyof typeof WALL_CLOCK_FORMATS
  label: string
  value: string
  onChange: (value: string) => void
  invalid?: boolean
}
