export interface Question {
  title: string
  message: string
  /** Names what will happen: "Delete", "Send to 1,200". */
  confirmLabel: string
  cancelLabel?: string
  destructive?: boolean
}
