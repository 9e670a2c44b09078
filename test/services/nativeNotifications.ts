// Replaces the native half of expo-notifications, so that tests run its real JavaScript layer.
// Import it before any module that imports the library.

// jest-expo presents itself as Expo Go, where the library warns at import.
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }))

type Listener = (event: unknown) => unknown

const listenersByEvent = new Map<string, Set<Listener>>()

function addListener(eventName: string, listener: Listener) {
  const listeners = listenersByEvent.get(eventName) ?? new Set()
  listenersByEvent.set(eventName, listeners.add(listener))
  return { remove: () => listeners.delete(listener) }
}

export async function emitNativeEvent(eventName: string, event: unknown) {
  await Promise.all([...(listenersByEvent.get(eventName) ?? [])].map((listener) => listener(event)))
}

export const NOTIFICATION = {
  date: 0,
  request: { identifier: 'reminder-2027-05-19', content: {}, trigger: null },
}

export const nativeNotifications = {
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  handleNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
}

for (const moduleName of [
  'ExpoNotificationChannelGroupManager',
  'ExpoNotificationChannelManager',
  'ExpoNotificationPermissionsModule',
  'ExpoNotificationPresenter',
  'ExpoNotificationScheduler',
  'ExpoNotificationsEmitter',
  'ExpoNotificationsHandlerModule',
]) {
  globalThis.expo.modules[moduleName] = { ...nativeNotifications, addListener }
}
