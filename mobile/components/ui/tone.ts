import type { ColorRole } from '@/lib/palette'

export type Tone = 'muted' | 'primary' | 'success' | 'warning' | 'destructive'

/** Class names are spelled out so that Tailwind finds them. */
export const TONES: Record<Tone, { role: ColorRole; text: string; tint: string; fill: string }> = {
  muted: {
    role: 'muted-foreground',
    text: 'text-muted-foreground',
    tint: 'bg-muted-foreground/10',
    fill: 'bg-muted-foreground',
  },
  primary: { role: 'primary', text: 'text-primary', tint: 'bg-primary/10', fill: 'bg-primary' },
  success: { role: 'success', text: 'text-success', tint: 'bg-success/10', fill: 'bg-success' },
  warning: { role: 'warning', text: 'text-warning', tint: 'bg-warning/10', fill: 'bg-warning' },
  destructive: {
    role: 'destructive',
    text: 'text-destructive',
    tint: 'bg-destructive/10',
    fill: 'bg-destructive',
  },
}
