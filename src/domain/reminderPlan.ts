import { getLetterOfDay } from './letterOfDay'
import { getLocalDate, getWeekday, listDates, type LocalDate } from './localDate'
import type { Settings } from './settings'
import { getZonedInstant } from './zonedInstant'

/** Today and the next 7 days, so that a single chosen weekday always has a reminder pending. */
const PLANNED_DAY_COUNT = 8

export type PlannedReminder = { localDate: LocalDate; weekday: number; triggerAt: Date; letterId: string }

type ReminderPlanInput = {
  settings: Pick<Settings, 'reminderOn' | 'reminderTime' | 'reminderDays'>
  isGoalMetToday: boolean
  now: Date
  timeZone: string
}

/** Returns the reminders that should be pending at `now`, in ascending order. */
export function planReminders({
  settings,
  isGoalMetToday,
  now,
  timeZone,
}: ReminderPlanInput): PlannedReminder[] {
  if (!settings.reminderOn) return []
  const today = getLocalDate(now, timeZone)
  return listDates(today, PLANNED_DAY_COUNT)
    .filter((localDate) => settings.reminderDays.includes(getWeekday(localDate)))
    .filter((localDate) => !(isGoalMetToday && localDate === today))
    .map((localDate) => ({
      localDate,
      weekday: getWeekday(localDate),
      triggerAt: getZonedInstant(localDate, settings.reminderTime, timeZone),
      letterId: getLetterOfDay(localDate).id,
    }))
    .filter(({ triggerAt }) => triggerAt > now)
}
