import { cva } from 'class-variance-authority'
import { Pressable, type PressableProps } from 'react-native'
import { cn } from '@/lib/cn'
import type { ColorRole } from '@/lib/palette'
import { Icon, type Glyph } from './icon'
import { Spinner } from './spinner'
import { Text } from './text'

const buttonVariants = cva(
  'min-h-11 min-w-11 flex-row items-center justify-center gap-2 rounded-lg active:opacity-70',
  {
    variants: {
      variant: {
        primary: 'bg-primary px-4 py-2',
        outline: 'border border-border bg-card px-4 py-2',
        destructive: 'border border-border bg-card px-4 py-2',
        link: 'justify-start',
      },
    },
  }
)

const CONTENT_COLORS = {
  primary: { role: 'primary-foreground', text: 'text-primary-foreground' },
  outline: { role: 'foreground', text: 'text-foreground' },
  destructive: { role: 'destructive', text: 'text-destructive' },
  link: { role: 'primary', text: 'text-primary' },
} as const

interface ControlProps extends Omit<PressableProps, 'children' | 'onPress'> {
  onPress: () => unknown
  loading?: boolean
}

interface ButtonProps extends ControlProps {
  title: string
  variant?: keyof typeof CONTENT_COLORS
  icon?: Glyph
}

export function Button({
  title,
  variant = 'primary',
  icon,
  loading = false,
  disabled,
  onPress,
  className,
  ...props
}: ButtonProps) {
  const { role, text } = CONTENT_COLORS[variant]
  return (
    <Pressable
      role="button"
      aria-label={title}
      aria-busy={loading}
      disabled={loading || disabled}
      onPress={() => void onPress()}
      className={cn(buttonVariants({ variant }), disabled && 'opacity-50', className)}
      {...props}>
      {loading ? <Spinner color={role} /> : icon && <Icon as={icon} color={role} size={16} />}
      <Text className={cn('shrink text-center font-semibold', text)}>{title}</Text>
    </Pressable>
  )
}

interface IconButtonProps extends ControlProps {
  icon: Glyph
  label: string
  /** Filled and round: for voice, call and send. */
  round?: boolean
  color?: ColorRole
  size?: number
}

export function IconButton({
  icon,
  label,
  round = false,
  size = 22,
  color = round ? 'primary-foreground' : 'foreground',
  loading = false,
  disabled,
  onPress,
  className,
  ...props
}: IconButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={loading || disabled}
      onPress={() => void onPress()}
      className={cn(
        'size-11 items-center justify-center active:opacity-70',
        round ? 'rounded-full bg-primary' : 'rounded-lg',
        disabled && 'opacity-40',
        className
      )}
      {...props}>
      {loading ? <Spinner color={color} /> : <Icon as={icon} color={color} size={size} />}
    </Pressable>
  )
}
