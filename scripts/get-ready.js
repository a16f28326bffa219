import { buildWebAppIfStale, installIfStale } from './steps.js'

installIfStale()
if (process.argv.includes('--web')) buildWebAppIfStale()
