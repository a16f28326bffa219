declare module 'split-sms' {
  interface Split {
    characterSet: 'GSM' | 'Unicode'
    parts: { content: string }[]
    bytes: number
    remainingInPart: number
  }
  export function split(text: string): Split
}
