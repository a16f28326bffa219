import { expect, jest, test } from '@jest/globals'
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { act, fireEvent, screen } from '@testing-library/react-native'
import * as Notifications from 'expo-notifications'
import Phone from 'lucide-react-native/icons/phone'
import { Alert, Platform } from 'react-native'
import { confirm } from '@/components/ui/confirm'
import { DateTimeField } from '@/components/ui/date-time-field'
import { PagedList } from '@/components/ui/paged-list'
import { RowCard } from '@/components/ui/row-card'
import { OFFLINE } from '@/lib/api-error'
import { notifyLater } from '@/lib/notifier'
import { show } from './support/harness'

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn() },
}))

test('the system’s picker chooses a time in the business’s zone, not the phone’s', () => {
  const onChange = jest.fn()
  show(<DateTimeField label="Start" value="2027-01-13T03:00:00Z" onChange={onChange} />)
  screen.getByText('Tue, Jan 12, 2027')
  fireEvent.press(screen.getByRole('button', { name: 'Start time: 9:00 PM' }))
  const picker =
    Platform.OS === 'android'
      ? jest.mocked(DateTimePickerAndroid.open).mock.calls[0][0]
      : screen.UNSAFE_getByType(DateTimePicker).props
  act(() => picker.onValueChange({}, new Date(2000, 0, 1, 8, 30)))
  expect(onChange).toHaveBeenCalledWith('2027-01-12T14:30:00.000Z')
})

test.each([
  ['Delete', true],
  ['Cancel', false],
])('pressing %s in the system’s alert answers %s', async (pressed, answer) => {
  jest
    .spyOn(Alert, 'alert')
    .mockImplementation((_title, _message, buttons) =>
      buttons.find(({ text }) => text === pressed).onPress()
    )
  expect(await confirm({ title: 'Delete?', message: '', confirmLabel: 'Delete' })).toBe(answer)
})

test('a list with nothing saved says that it is offline, and tries again', () => {
  const query = {
    error: OFFLINE,
    isFetching: false,
    isFetchingNextPage: false,
    hasNextPage: false,
    fetchNextPage: jest.fn(),
    refetch: jest.fn(),
  }
  show(
    <PagedList
      query={query}
      renderItem={({ id }) => <RowCard title={id} />}
      empty={{ icon: Phone, title: 'No calls yet', message: '' }}
    />
  )
  screen.getByText("You're offline")
  expect(screen.queryByText('No calls yet')).toBeNull()
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }))
  expect(query.refetch).toHaveBeenCalled()
})

test('alerts scheduled twice in a row leave only the second set', async () => {
  const waiting = new Set()
  jest
    .mocked(Notifications.cancelAllScheduledNotificationsAsync)
    .mockImplementation(async () => waiting.clear())
  jest
    .mocked(Notifications.scheduleNotificationAsync)
    .mockImplementation(async ({ identifier }) => waiting.add(identifier))
  const alert = (id: string) => ({ id, title: id, body: '', href: '/', inMs: 1000 })
  await Promise.all([notifyLater([alert('cancelled')]), notifyLater([alert('kept')])])
  expect([...waiting]).toEqual(['kept'])
})
