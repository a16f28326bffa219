export type Jobs<T> = { [Name in keyof T]: (input: never) => Promise<unknown> }

export interface JobRequest {
  id: number
  job: string
  input: unknown
}

export type JobReply = { id: number; residentBytes: number } & (
  { output: unknown } | { error: string }
)
