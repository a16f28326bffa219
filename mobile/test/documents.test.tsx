import { expect, jest, test } from '@jest/globals'
import { fireEvent, screen } from '@testing-library/react-native'
import { printAsync } from 'expo-print'
import { PreviewScreen } from '@/components/documents/preview-screen'
import { printPage } from '@/lib/print-page'
import { answerWith, show } from './support/harness'

const html = '<h1>Ortega Plumbing</h1>'

jest.mock('expo-router', () => ({ useLocalSearchParams: () => ({ id: '1' }) }))
jest.mock('expo-print', () => ({ printAsync: jest.fn(async () => undefined) }))
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }))

test('the customer’s page is what the web view shows and what is printed', async () => {
  answerWith(() => [200, { html }])
  show(<PreviewScreen table="invoices" />)
  fireEvent.press(await screen.findByText('Print or save as PDF'))
  expect(screen.UNSAFE_getByType('WebView').props.source).toEqual({ html })
  expect(printAsync).toHaveBeenCalledWith({ html })
})

test('closing the print dialog is no error, but a failure is', async () => {
  jest.mocked(printAsync).mockRejectedValueOnce(new Error('Printing did not complete'))
  await expect(printPage(html)).resolves.toBeUndefined()
  jest.mocked(printAsync).mockRejectedValueOnce(new Error('No printer service'))
  await expect(printPage(html)).rejects.toThrow('No printer service')
})
