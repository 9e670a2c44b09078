import { getDayNumber, type LocalDate } from './localDate'

export type Streak = { current: number; longest: number; lastPracticeDate: LocalDate | null }

/**
 * `current` is the run of consecutive dates that contains today or yesterday. Deriving it from
 * `practiceDates` (ascending) keeps it right when the date moves backwards, as it does after a flight.
 */
export function getStreak(practiceDates: LocalDate[], today: LocalDate): Streak {
  const todayNumber = getDayNumber(today)
  let current = 0
  let longest = 0
  let runStart = -Infinity
  let runEnd = -Infinity
  for (const practiceDate of practiceDates) {
    const dayNumber = getDayNumber(practiceDate)
    if (dayNumber > runEnd + 1) runStart = dayNumber
    runEnd = dayNumber
    const runLength = runEnd - runStart + 1
    if (runLength > longest) longest = runLength
    if (runStart <= todayNumber && runEnd >= todayNumber - 1) current = runLength
  }
  return { current, longest, lastPracticeDate: practiceDates[practiceDates.length - 1] ?? null }
}
