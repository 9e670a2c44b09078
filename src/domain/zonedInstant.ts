import { formatInTimeZone } from 'date-fns-tz/formatInTimeZone'
import { fromZonedTime } from 'date-fns-tz/fromZonedTime'
import type { LocalDate } from './localDate'

/**
 * Returns the instant at which clocks in `timeZone` show `time` (HH:mm) on `localDate`. A time that DST
 * repeats always gives the same one of its two instants, and a time that DST skips moves past the gap.
 */
export function getZonedInstant(localDate: LocalDate, time: string, timeZone: string): Date {
  const requestedTime = `${localDate}T${time}`
  const instant = fromZonedTime(requestedTime, timeZone)
  // fromZonedTime resolves a skipped time to before the gap, which can be on the previous date.
  const resolvedTime = formatInTimeZone(instant, timeZone, "yyyy-MM-dd'T'HH:mm")
  const gapMs = Date.parse(`${requestedTime}Z`) - Date.parse(`${resolvedTime}Z`)
  return new Date(instant.getTime() + gapMs)
}
