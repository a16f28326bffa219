export { buildServerIfStale as setup } from '../../../scripts/steps.js'
