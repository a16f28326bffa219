import { buildServerIfStale, buildWebAppIfStale, installIfStale } from './steps.js'

installIfStale()
await buildServerIfStale()
if (process.argv.includes('--web')) await buildWebAppIfStale()
