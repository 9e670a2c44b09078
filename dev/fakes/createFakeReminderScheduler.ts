import type { NotificationPermission, ReminderOccurrence, ReminderScheduler } from '@/services/services'

export type ScheduledReminder = ReminderOccurrence & { weekday: number; time: string; letterId: string }

/** Appends without replacing a date's earlier reminder, so that a test sees any duplicate. */
export function createFakeReminderScheduler(initialPermission: NotificationPermission = 'undetermined') {
  let permission = initialPermission
  let schedulingError: Error | null = null
  let scheduledReminders: ScheduledReminder[] = []

  const scheduler: ReminderScheduler = {
    async requestPermission() {
      if (permission === 'undetermined') permission = 'granted'
      return permission
    },
    getPermission: async () => permission,
    async scheduleWeekly(weekday, time, letterId, occurrence) {
      if (permission !== 'granted') return 'denied'
      if (schedulingError) throw schedulingError
      scheduledReminders = [...scheduledReminders, { weekday, time, letterId, ...occurrence }]
      return 'scheduled'
    },
    async cancel(date) {
      scheduledReminders = scheduledReminders.filter(({ localDate }) => localDate !== date)
    },
    async cancelAll() {
      scheduledReminders = []
    },
  }

  return {
    ...scheduler,
    getScheduledReminders: () => scheduledReminders,
    setPermission(nextPermission: NotificationPermission) {
      permission = nextPermission
    },
    /** Makes `scheduleWeekly` reject with `error` until it is set to null. */
    setSchedulingError(error: Error | null) {
      schedulingError = error
    },
  }
}
