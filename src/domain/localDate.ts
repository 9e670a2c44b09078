import { formatInTimeZone } from 'date-fns-tz/formatInTimeZone'

/** A calendar date in the device's time zone, as YYYY-MM-DD. Such strings sort chronologically. */
export type LocalDate = string
/** A calendar month, as YYYY-MM. */
export type LocalMonth = string

const MILLISECONDS_PER_DAY = 86_400_000

/** Weekday numbers (0 is Sunday) in display order. */
const WEEKDAYS_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0]

export function getLocalDate(instant: Date, timeZone: string): LocalDate {
  return formatInTimeZone(instant, timeZone, 'yyyy-MM-dd')
}

// The arithmetic below parses dates as UTC, where every calendar day has the same length.

/** Returns the number of calendar days since 1970-01-01. */
export function getDayNumber(localDate: LocalDate): number {
  return Date.parse(localDate) / MILLISECONDS_PER_DAY
}

export function addDays(localDate: LocalDate, dayCount: number): LocalDate {
  return new Date((getDayNumber(localDate) + dayCount) * MILLISECONDS_PER_DAY).toISOString().slice(0, 10)
}

export function getDaysBetween(from: LocalDate, to: LocalDate): number {
  return getDayNumber(to) - getDayNumber(from)
}

/** Returns 0 for Sunday to 6 for Saturday. */
export function getWeekday(localDate: LocalDate): number {
  return new Date(localDate).getUTCDay()
}

export function listDates(firstDate: LocalDate, dayCount: number): LocalDate[] {
  return Array.from({ length: dayCount }, (_, index) => addDays(firstDate, index))
}

/** Returns Monday to Sunday of the week that contains `localDate`. */
export function getWeekDates(localDate: LocalDate): LocalDate[] {
  return listDates(addDays(localDate, -WEEKDAYS_FROM_MONDAY.indexOf(getWeekday(localDate))), 7)
}

export function getMonth(localDate: LocalDate): LocalMonth {
  return localDate.slice(0, 7)
}

export function addMonths(month: LocalMonth, monthCount: number): LocalMonth {
  const date = new Date(`${month}-01`)
  date.setUTCMonth(date.getUTCMonth() + monthCount)
  return getMonth(date.toISOString())
}

/** Returns the Monday-first weeks that cover `month`, including dates of the adjacent months. */
export function getMonthWeeks(month: LocalMonth): LocalDate[][] {
  const weeks = []
  let week = getWeekDates(`${month}-01`)
  while (getMonth(week[0]) <= month) {
    weeks.push(week)
    week = listDates(addDays(week[0], 7), 7)
  }
  return weeks
}
