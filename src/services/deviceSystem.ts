import Constants from 'expo-constants'
import { getLocales } from 'expo-localization'
import {
  addNotificationResponseReceivedListener,
  clearLastNotificationResponse,
  getLastNotificationResponse,
} from 'expo-notifications'
import { AccessibilityInfo, AppState, Linking } from 'react-native'
import type { OperatingSystem } from './services'

export const deviceSystem: OperatingSystem = {
  getLanguageCode: () => getLocales()[0].languageCode,
  getAppVersion: () => Constants.expoConfig?.version ?? '',
  openSettings: () => Linking.openSettings(),
  announceText: (text) => AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true }),

  addForegroundListener(listener) {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') listener()
    })
    return () => subscription.remove()
  },

  addReminderTapListener(listener) {
    function handleTap() {
      // A response that stays stored would be reported again to the next listener.
      clearLastNotificationResponse()
      listener()
    }

    const subscription = addNotificationResponseReceivedListener(handleTap)
    // A tap that launches the app arrives before any listener exists.
    if (getLastNotificationResponse()) handleTap()
    return () => subscription.remove()
  },
}
