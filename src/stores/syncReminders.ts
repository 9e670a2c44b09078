import { getLetter } from '@/domain/letters'
import { planReminders, type PlannedReminder } from '@/domain/reminderPlan'
import type { Language } from '@/domain/settings'
import { getTranslator } from '@/i18n/translations'
import type { ReminderOccurrence, Services, Unsubscribe } from '@/services/services'
import type { LearnerData, LearnerStore } from './learnerState'
import { selectTodayProgress } from './selectors'

function createOccurrence(reminder: PlannedReminder, language: Language): ReminderOccurrence {
  const { glyph, reading } = getLetter(reminder.letterId)
  const t = getTranslator(language)
  return {
    localDate: reminder.localDate,
    triggerAt: reminder.triggerAt,
    title: t('reminder.title', { glyph, reading }),
    body: t('reminder.body'),
    channelName: t('reminder.channelName'),
  }
}

function hasScheduleInputChanged(state: LearnerData, previous: LearnerData): boolean {
  return (
    state.settings.reminderOn !== previous.settings.reminderOn ||
    state.settings.reminderTime !== previous.settings.reminderTime ||
    state.settings.reminderDays !== previous.settings.reminderDays ||
    state.settings.language !== previous.settings.language ||
    state.notificationPermission !== previous.notificationPermission ||
    state.today !== previous.today ||
    state.timeZone !== previous.timeZone
  )
}

/** Keeps the pending reminders equal to `planReminders`, and `notificationPermission` current. */
export function syncReminders(store: LearnerStore, services: Services): Unsubscribe {
  const { clock, reminders, system, logger } = services
  let queue = Promise.resolve()

  /** Tasks run one at a time, so that one task's cancellations cannot interleave with another's scheduling. */
  function enqueueTask(task: () => Promise<void>) {
    queue = queue.then(task).catch((error) => logger.logError('Updating the reminders failed', error))
  }

  async function rescheduleAll() {
    // Unread settings default to no reminder, which must not cancel those that the learner has set.
    if (!store.getState().areSettingsRead && !store.getState().settings.reminderOn) return
    await reminders.cancelAll()
    const state = store.getState()
    if (state.notificationPermission !== 'granted') return
    const { settings, timeZone } = state
    const isGoalMetToday = selectTodayProgress(state).goalMet
    for (const reminder of planReminders({ settings, isGoalMetToday, now: clock.getNow(), timeZone })) {
      const occurrence = createOccurrence(reminder, settings.language)
      await reminders
        .scheduleWeekly(reminder.weekday, settings.reminderTime, reminder.letterId, occurrence)
        .catch((error) => logger.logError(`Scheduling the reminder for ${reminder.localDate} failed`, error))
    }
  }

  async function refreshPermission() {
    const permission = await reminders.getPermission()
    const { settings, notificationPermission } = store.getState()
    // Android reports a first refusal like a permission never requested. Turning the reminder on
    // always requests it, so with the reminder on, "undetermined" is a refusal.
    const nextPermission = permission === 'undetermined' && settings.reminderOn ? 'denied' : permission
    // A changed permission reschedules through the store subscription.
    if (nextPermission === notificationPermission) await rescheduleAll()
    else store.setState({ notificationPermission: nextPermission })
  }

  function handleStateChange(state: LearnerData, previous: LearnerData) {
    const isGoalMet = selectTodayProgress(state).goalMet
    const wasGoalMet = selectTodayProgress(previous).goalMet
    if (hasScheduleInputChanged(state, previous) || (wasGoalMet && !isGoalMet)) enqueueTask(rescheduleAll)
    if (isGoalMet && !wasGoalMet) enqueueTask(() => reminders.cancel(state.today))
  }

  enqueueTask(refreshPermission)
  const removeForegroundListener = system.addForegroundListener(() => enqueueTask(refreshPermission))
  const unsubscribeFromStore = store.subscribe(handleStateChange)
  return () => {
    removeForegroundListener()
    unsubscribeFromStore()
  }
}
