import { formatInTimeZone } from 'date-fns-tz/formatInTimeZone'
import { fromZonedTime } from 'date-fns-tz/fromZonedTime'
import { getLetterOfDay } from './letterOfDay'
import { getLocalDate, getWeekday, listDates, type LocalDate } from './localDate'
import type { Settings } from './settings'

/** Today and the next 7 days, so that a single chosen weekday always has a reminder pending. */
const PLANNED_DAY_COUNT = 8

export type PlannedReminder = { localDate: LocalDate; weekday: number; triggerAt: Date; letterId: string }

type ReminderPlanInput = {
  settings: Pick<Settings, 'reminderOn' | 'reminderTime' | 'reminderDays'>
  isGoalMetToday: boolean
  now: Date
  timeZone: string
}

/** Returns one instant, also for a `time` that DST repeats. A time that DST skips moves past the gap. */
function getTriggerInstant(localDate: LocalDate, time: string, timeZone: string): Date {
  const requestedTime = `${localDate}T${time}`
  const instant = fromZonedTime(requestedTime, timeZone)
  // fromZonedTime resolves a skipped time to before the gap, which can be on the previous date.
  const resolvedTime = formatInTimeZone(instant, timeZone, "yyyy-MM-dd'T'HH:mm")
  const gapMs = Date.parse(`${requestedTime}Z`) - Date.parse(`${resolvedTime}Z`)
  return new Date(instant.getTime() + gapMs)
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
      triggerAt: getTriggerInstant(localDate, settings.reminderTime, timeZone),
      letterId: getLetterOfDay(localDate).id,
    }))
    .filter(({ triggerAt }) => triggerAt > now)
}
