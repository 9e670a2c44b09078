import { getGoalFraction, getPracticeDates, getTodayProgress, type DailyHistory } from './dailyProgress'
import { getLetterOfDay } from './letterOfDay'
import { listDates, type LocalDate } from './localDate'
import { getStreak } from './streak'

const SNAPSHOT_DAY_COUNT = 14

/** What a widget shows on `localDate` unless the learner practises first. */
export type WidgetValues = {
  localDate: LocalDate
  streak: number
  todayCount: number
  goal: number
  /** The filled share of the ring, from 0 to 1. */
  goalFraction: number
  goalMet: boolean
  letterOfDayId: string
  glyph: string
  reading: string
  /** An ISO instant. */
  updatedAt: string
}

export type WidgetLabels = {
  /** Follows the count inside the ring: "of 10". */
  goal: string
  /** "12 days". */
  streakShort: string
  /** "12-day streak". */
  streakLong: string
  letterTitle: string
  spokenProgress: string
  spokenLetter: string
}

/** Complete for display, so that a widget layout repeats no rule and translates nothing. */
export type WidgetSnapshot = WidgetValues & { labels: WidgetLabels }

type WidgetSnapshotInput = {
  dailyHistory: DailyHistory
  dailyGoal: number
  today: LocalDate
  now: Date
  createLabels(values: WidgetValues): WidgetLabels
}

/**
 * Returns `getStreak(...).current` for each of the consecutive `dates`. A date that follows a practice
 * date belongs to the same run, so the whole history is normally read only for the first date.
 */
function listStreaks(history: DailyHistory, dates: LocalDate[]): number[] {
  const practiceDates = getPracticeDates(history)
  // Later dates occur after the device's date has moved backwards.
  const datesFromToday = practiceDates.filter((practiceDate) => practiceDate >= dates[0])
  const streaks: number[] = []
  dates.forEach((date, index) => {
    if (datesFromToday.includes(dates[index - 1])) streaks.push(streaks[index - 1])
    else if (index === 0 || datesFromToday.includes(date))
      streaks.push(getStreak(practiceDates, date).current)
    else streaks.push(0)
  })
  return streaks
}

/** Returns one snapshot per date from `today`, so that widgets change at midnight with the app closed. */
export function createWidgetSnapshots(input: WidgetSnapshotInput): WidgetSnapshot[] {
  const { dailyHistory, dailyGoal, today, now, createLabels } = input
  const dates = listDates(today, SNAPSHOT_DAY_COUNT)
  const streaks = listStreaks(dailyHistory, dates)
  return dates.map((localDate, index) => {
    const row = getTodayProgress(dailyHistory, localDate, dailyGoal)
    const letter = getLetterOfDay(localDate)
    const values = {
      localDate,
      streak: streaks[index],
      todayCount: row.attemptsCount,
      goal: row.goalAtThatDay,
      goalFraction: getGoalFraction(row),
      goalMet: row.goalMet,
      letterOfDayId: letter.id,
      glyph: letter.glyph,
      reading: letter.reading,
      updatedAt: now.toISOString(),
    }
    return { ...values, labels: createLabels(values) }
  })
}
