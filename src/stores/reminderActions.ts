import { getTranslator } from '@/i18n/translations'
import type { Services } from '@/services/services'
import type { LearnerActions, LearnerStore } from './learnerState'
import { queueToast } from './queueToast'

export function createReminderActions(
  set: LearnerStore['setState'],
  get: LearnerStore['getState'],
  { reminders, logger }: Services,
): Pick<LearnerActions, 'setReminderOn' | 'toggleReminderDay'> {
  const showRefusal = () => set({ toasts: queueToast(get().toasts, { kind: 'weekdayRequired' }) })

  return {
    async setReminderOn(reminderOn) {
      const { settings } = get()
      if (reminderOn && settings.reminderDays.length === 0) return showRefusal()
      set({ settings: { ...settings, reminderOn } })
      if (!reminderOn) return
      const channelName = getTranslator(settings.language)('reminder.channelName')
      try {
        set({ notificationPermission: await reminders.requestPermission(channelName) })
      } catch (error) {
        logger.logError('Notification permission request failed', error)
      }
    },

    toggleReminderDay(weekday) {
      const { settings } = get()
      const reminderDays = settings.reminderDays.includes(weekday)
        ? settings.reminderDays.filter((day) => day !== weekday)
        : [...settings.reminderDays, weekday].sort()
      if (reminderDays.length === 0) return showRefusal()
      set({ settings: { ...settings, reminderDays } })
    },
  }
}
