export const TEST_SETTINGS = { PORT: '0', LOG_LEVEL: 'error', SPEECH: 'off', LANGUAGE_MODEL: 'off' }
