import { expect, test } from '@jest/globals'
import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import { setGenericPassword } from 'react-native-keychain'
import { SignInScreen } from '@/components/account/sign-in-screen'
import { serverOrigin } from '@/lib/server-address'
import { answerWith, show } from './support/harness'

const HEALTH = { status: 'ok', mode: 'live', now: '2027-01-12T16:00:00Z' }

test('a phone asks for the server, checks it, and keeps the token in the keychain', async () => {
  const requests = answerWith(({ baseURL, url }) => {
    if (baseURL !== 'https://crm.example.com/api') return 'unreachable'
    return [200, url === '/health' ? HEALTH : { token: 'secret' }]
  })
  show(<SignInScreen />)
  fireEvent.changeText(screen.getByLabelText('Server address'), 'wrong.example.com')
  fireEvent.press(screen.getByRole('button', { name: 'Connect' }))
  await screen.findByText(/No Voice CRM server answered/)

  fireEvent.changeText(screen.getByLabelText('Server address'), 'CRM.example.com/sign-in')
  fireEvent.press(screen.getByRole('button', { name: 'Connect' }))
  fireEvent.changeText(await screen.findByLabelText('E-mail'), 'luis@example.com')
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }))
  await screen.findAllByText('Enter your password.')
  expect(requests.map(({ url }) => url)).not.toContain('/auth/sign-in')

  fireEvent.changeText(screen.getByLabelText('Password'), 'correct horse')
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }))
  await waitFor(() =>
    expect(setGenericPassword).toHaveBeenCalledWith('token', 'secret', expect.anything())
  )
})

test.each([
  [' crm.example.com ', 'https://crm.example.com'],
  ['192.168.1.20:8080/', 'http://192.168.1.20:8080'],
  ['203.0.113.9', 'https://203.0.113.9'],
  ['localhost.example.com', 'https://localhost.example.com'],
  ['http://crm.example.com', 'http://crm.example.com'],
  ['ftp://crm.example.com', null],
  ['my server', null],
  ['', null],
])('the address %j is read as %j', (typed, origin) => {
  expect(serverOrigin(typed)).toBe(origin)
})
