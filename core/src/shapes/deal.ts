export const DEAL_STAGES = ['new', 'contacted', 'estimate_sent', 'won', 'lost'] as const
export const OPEN_DEAL_STAGES = ['new', 'contacted', 'estimate_sent'] as const
