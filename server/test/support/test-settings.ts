export const TEST_SETTINGS = {
  MODE: 'sandbox',
  PORT: '0',
  LOG_LEVEL: 'error',
  SPEECH: 'off',
  LANGUAGE_MODEL: 'off',
}
