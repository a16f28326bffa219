import colors from '@/assets/colors.json'

export const PALETTE = colors

export type Colors = typeof PALETTE.light
export type ColorRole = keyof Colors
