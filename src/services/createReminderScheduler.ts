import {
  AndroidImportance,
  cancelAllScheduledNotificationsAsync,
  cancelScheduledNotificationAsync,
  dismissNotificationAsync,
  getPermissionsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from 'expo-notifications'
import { Platform } from 'react-native'
import type { LocalDate } from '@/domain/localDate'
import type { NotificationPermission, ReminderScheduler } from './services'

const CHANNEL_ID = 'daily-reminder'

/** Scheduling an identifier again replaces its notification, so a date never has two. */
const getIdentifier = (localDate: LocalDate) => `reminder-${localDate}`

/** Creates the channel, or renames it after a language change. */
async function putChannel(name: string) {
  if (Platform.OS !== 'android') return
  await setNotificationChannelAsync(CHANNEL_ID, {
    name,
    importance: AndroidImportance.DEFAULT,
  })
}

async function getPermission(): Promise<NotificationPermission> {
  const { status, canAskAgain } = await getPermissionsAsync()
  if (status === 'granted') return 'granted'
  // Android 13 and later report a permission that was never requested as denied.
  return canAskAgain ? 'undetermined' : 'denied'
}

export function createReminderScheduler(): ReminderScheduler {
  // With the app open, a banner would cover the writing pad.
  setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: false,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  })

  return {
    getPermission,

    async requestPermission(channelName) {
      await putChannel(channelName)
      const { status } = await requestPermissionsAsync({
        ios: { allowAlert: true, allowSound: true },
      })
      return status === 'granted' ? 'granted' : 'denied'
    },

    async scheduleWeekly(weekday, time, letterId, { localDate, triggerAt, title, body, channelName }) {
      if ((await getPermission()) !== 'granted') return 'denied'
      await putChannel(channelName)
      await scheduleNotificationAsync({
        identifier: getIdentifier(localDate),
        content: { title, body, sound: true, data: { weekday, time, letterId } },
        trigger: {
          type: SchedulableTriggerInputTypes.DATE,
          date: triggerAt,
          channelId: CHANNEL_ID,
        },
      })
      return 'scheduled'
    },

    async cancel(date) {
      await cancelScheduledNotificationAsync(getIdentifier(date))
      // The reminder may have been delivered already.
      await dismissNotificationAsync(getIdentifier(date))
    },

    cancelAll: () => cancelAllScheduledNotificationsAsync(),
  }
}
