import { emitNativeEvent, nativeNotifications, NOTIFICATION } from './nativeNotifications'
import { AccessibilityInfo, AppState, Linking, type AppStateStatus } from 'react-native'
import { deviceSystem } from '@/services/deviceSystem'

jest.mock('expo-localization', () => ({ getLocales: () => [{ languageCode: 'bg' }, { languageCode: 'en' }] }))
jest.mock('expo-constants', () => ({ expoConfig: { version: '2.3.4' } }))

const TAP_RESPONSE = {
  actionIdentifier: 'expo.modules.notifications.actions.DEFAULT',
  notification: NOTIFICATION,
}
const emitTap = () => emitNativeEvent('onDidReceiveNotificationResponse', TAP_RESPONSE)

test('getLanguageCode returns the first preferred language', () => {
  expect(deviceSystem.getLanguageCode()).toBe('bg')
})

test('getAppVersion returns the version of the app config', () => {
  expect(deviceSystem.getAppVersion()).toBe('2.3.4')
})

test('openSettings opens the system settings of the app', async () => {
  await deviceSystem.openSettings()
  expect(Linking.openSettings).toHaveBeenCalledTimes(1)
})

test('announceText reaches the screen reader', () => {
  deviceSystem.announceText('Score 85')
  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith('Score 85', {
    queue: true,
  })
})

test.each<[AppStateStatus, number]>([
  ['active', 1],
  ['inactive', 0],
  ['background', 0],
])('app state %s calls a foreground listener %i times', (appState, expectedCallCount) => {
  const listener = jest.fn()
  deviceSystem.addForegroundListener(listener)
  const [, handleChange] = jest.mocked(AppState.addEventListener).mock.lastCall!
  handleChange(appState)
  expect(listener).toHaveBeenCalledTimes(expectedCallCount)
})

describe('a reminder tap', () => {
  test('calls the listener while the app runs', async () => {
    const listener = jest.fn()
    deviceSystem.addReminderTapListener(listener)
    await emitTap()
    expect(listener).toHaveBeenCalledTimes(1)
  })

  test('does not call a removed listener', async () => {
    const listener = jest.fn()
    const removeListener = deviceSystem.addReminderTapListener(listener)
    removeListener()
    await emitTap()
    expect(listener).not.toHaveBeenCalled()
  })

  test('that launched the app is reported once', () => {
    const { getLastNotificationResponse, clearLastNotificationResponse } = nativeNotifications
    getLastNotificationResponse.mockReturnValue(TAP_RESPONSE)
    clearLastNotificationResponse.mockImplementation(() => getLastNotificationResponse.mockReturnValue(null))
    const listener = jest.fn()
    const removeListener = deviceSystem.addReminderTapListener(listener)
    removeListener()
    deviceSystem.addReminderTapListener(listener)
    expect(listener).toHaveBeenCalledTimes(1)
  })
})
