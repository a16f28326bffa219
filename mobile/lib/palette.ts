export const PALETTE = {
  light: {
    background: '#F5EEE3',
    card: '#FFFBF5',
    muted: '#EBE1D1',
    foreground: '#211A14',
    'muted-foreground': '#625849',
    border: '#DCCFBC',
    primary: '#A03C1B',
    'primary-foreground': '#FFFBF5',
    success: '#3A6445',
    warning: '#7D5200',
    destructive: '#AD1F2D',
  },
  dark: {
    background: '#1A1511',
    card: '#262019',
    muted: '#332A21',
    foreground: '#F3E9DB',
    'muted-foreground': '#B7A995',
    border: '#40362B',
    primary: '#EC8A62',
    'primary-foreground': '#1A1511',
    success: '#93BE9B',
    warning: '#E3B55C',
    destructive: '#F58A92',
  },
} as const

export type ColorRole = keyof typeof PALETTE.light
export type Colors = Record<ColorRole, string>
