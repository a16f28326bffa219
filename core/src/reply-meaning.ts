export type ReplyMeaning = 'opt_out' | 'opt_in' | 'help' | 'none'
