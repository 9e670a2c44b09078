import type { NotificationPermission, ReminderScheduler } from '@/services/services'

export function createFakeReminderScheduler(
  permission: NotificationPermission = 'undetermined',
): ReminderScheduler {
  return {
    requestPermission: async () => (permission = permission === 'undetermined' ? 'granted' : permission),
    getPermission: async () => permission,
    scheduleWeekly: async () => (permission === 'granted' ? 'scheduled' : 'denied'),
    cancel: async () => {},
    cancelAll: async () => {},
  }
}
