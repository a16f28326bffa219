import { cva, type VariantProps } from 'class-variance-authority'
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native'
import { cn } from '@/lib/cn'
import { TONES, type Tone } from './tone'

const textVariants = cva('text-foreground web:font-system', {
  variants: {
    variant: {
      title: 'text-2xl font-bold tracking-tight',
      heading: 'text-lg font-semibold',
      row: 'text-base font-semibold',
      body: 'text-sm',
      label: 'text-sm font-medium',
      meta: 'text-xs text-muted-foreground',
    },
  },
  defaultVariants: { variant: 'body' },
})

export type TextProps = NativeTextProps & VariantProps<typeof textVariants> & { tone?: Tone }

export function Text({ variant, tone, className, ...props }: TextProps) {
  return (
    <NativeText
      className={cn(textVariants({ variant }), tone && TONES[tone].text, className)}
      {...props}
    />
  )
}
