export { Pipeline } from '@/components/deals/pipeline'
export { Orb } from '@/components/orb/orb'
