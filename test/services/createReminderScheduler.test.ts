import { emitNativeEvent, nativeNotifications, NOTIFICATION } from './nativeNotifications'
import { AndroidImportance } from 'expo-notifications'
import { Platform } from 'react-native'
import { createReminderScheduler } from '@/services/createReminderScheduler'

const GRANTED = { status: 'granted', granted: true, canAskAgain: true }
const DENIED = { status: 'denied', granted: false, canAskAgain: false }
const OCCURRENCE = {
  localDate: '2027-05-26',
  triggerAt: new Date('2027-05-26T16:00:00Z'),
  title: 'Title',
  body: 'Body',
  channelName: 'Daily reminder',
}

const scheduler = createReminderScheduler()
const scheduleOccurrence = () => scheduler.scheduleWeekly(3, '19:00', 'hira_ka', OCCURRENCE)

beforeEach(() => {
  for (const mock of Object.values(nativeNotifications)) mock.mockReset()
  nativeNotifications.getPermissionsAsync.mockResolvedValue(GRANTED)
  nativeNotifications.requestPermissionsAsync.mockResolvedValue(GRANTED)
})

test.each([
  ['granted', GRANTED, 'granted'],
  ['refused', DENIED, 'denied'],
  ['never requested on iOS', { status: 'undetermined', granted: false, canAskAgain: true }, 'undetermined'],
  ['never requested on Android 13', { ...DENIED, canAskAgain: true }, 'undetermined'],
])('getPermission maps a permission that was %s', async (_description, response, expectedPermission) => {
  nativeNotifications.getPermissionsAsync.mockResolvedValue(response)
  expect(await scheduler.getPermission()).toBe(expectedPermission)
})

test.each([
  ['consent', GRANTED, 'granted'],
  ['a refusal', DENIED, 'denied'],
  ['a first refusal on Android 13', { ...DENIED, canAskAgain: true }, 'denied'],
])('requestPermission maps %s', async (_description, response, expectedPermission) => {
  nativeNotifications.requestPermissionsAsync.mockResolvedValue(response)
  expect(await scheduler.requestPermission('Daily reminder')).toBe(expectedPermission)
})

test('schedules a one-off date trigger that is identified by its date', async () => {
  expect(await scheduleOccurrence()).toBe('scheduled')
  expect(nativeNotifications.scheduleNotificationAsync).toHaveBeenCalledWith(
    'reminder-2027-05-26',
    { title: 'Title', body: 'Body', sound: true, data: { weekday: 3, time: '19:00', letterId: 'hira_ka' } },
    { type: 'date', timestamp: OCCURRENCE.triggerAt.getTime(), channelId: 'daily-reminder' },
  )
})

test('schedules nothing without the permission', async () => {
  nativeNotifications.getPermissionsAsync.mockResolvedValue(DENIED)
  expect(await scheduleOccurrence()).toBe('denied')
  expect(nativeNotifications.scheduleNotificationAsync).not.toHaveBeenCalled()
})

test('passes a native scheduling error to the caller', async () => {
  nativeNotifications.scheduleNotificationAsync.mockRejectedValue(new Error('Alarm limit reached'))
  await expect(scheduleOccurrence()).rejects.toThrow('Alarm limit reached')
})

test('cancel removes the reminder of the date, pending or delivered', async () => {
  await scheduler.cancel('2027-05-26')
  expect(nativeNotifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith('reminder-2027-05-26')
  expect(nativeNotifications.dismissNotificationAsync).toHaveBeenCalledWith('reminder-2027-05-26')
})

test('cancelAll removes every pending reminder', async () => {
  await scheduler.cancelAll()
  expect(nativeNotifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalledTimes(1)
})

test('a reminder that arrives with the app open shows no banner', async () => {
  await emitNativeEvent('onHandleNotification', { id: 'task', notification: NOTIFICATION })
  expect(nativeNotifications.handleNotificationAsync.mock.calls).toEqual([
    ['task', expect.objectContaining({ shouldShowBanner: false, shouldShowList: true })],
  ])
})

if (Platform.OS === 'android') {
  test.each([
    ['requestPermissionsAsync', () => scheduler.requestPermission('Daily reminder')],
    ['scheduleNotificationAsync', scheduleOccurrence],
  ] as const)('creates the named channel before %s', async (nativeCall, runOperation) => {
    await runOperation()
    const { setNotificationChannelAsync } = nativeNotifications
    expect(setNotificationChannelAsync).toHaveBeenCalledWith('daily-reminder', {
      name: 'Daily reminder',
      importance: AndroidImportance.DEFAULT,
    })
    expect(setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
      nativeNotifications[nativeCall].mock.invocationCallOrder[0],
    )
  })
} else {
  test('requests alerts and sound, but no badge', async () => {
    await scheduler.requestPermission('Daily reminder')
    expect(nativeNotifications.requestPermissionsAsync).toHaveBeenCalledWith({
      allowAlert: true,
      allowSound: true,
    })
  })
}
