import { serveJobs } from '../../model-process/serve.ts'
import { convertToGguf } from './convert.ts'

export type ConversionJobs = typeof jobs

const jobs = { convert: convertToGguf }

serveJobs(jobs)
