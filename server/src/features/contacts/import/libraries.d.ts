declare module 'vcf' {
  export interface CardProperty {
    type?: string | string[]
    group?: string
    encoding?: string
    charset?: string
    pref?: string
    valueOf(): string | undefined
  }

  export default class VCard {
    /** Skips the first and the last line. */
    static parseLines(lines: string[]): Record<string, CardProperty | CardProperty[] | undefined>
  }
}

declare module 'libqp' {
  export function decode(quotedPrintable: string): Buffer
}
