// Node 20 does not pass `--import` loaders on to worker threads.
import { register } from 'tsx/esm/api'

register()
await import(process.argv[2])
