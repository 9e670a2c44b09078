import type { AttemptMode } from './attempt'
import { addDays, type LocalDate } from './localDate'

/** What earns a goal point: a scored attempt in any mode, or a completed flashcard round. */
export type PointSource = AttemptMode | 'flashcards'

export type DailyProgress = {
  localDate: LocalDate
  /** The sum of `counts`. */
  attemptsCount: number
  goalAtThatDay: number
  goalMet: boolean
  goalCelebrated: boolean
  counts: Record<PointSource, number>
}

/** Rows in ascending date order, at most one per date. */
export type DailyHistory = DailyProgress[]

export function createDailyProgress(localDate: LocalDate, goal: number): DailyProgress {
  return {
    localDate,
    attemptsCount: 0,
    goalAtThatDay: goal,
    goalMet: false,
    goalCelebrated: false,
    counts: { trace: 0, memory: 0, listening: 0, review: 0, flashcards: 0 },
  }
}

/** Binary search for the number of rows dated `localDate` or earlier. */
function countRowsUpTo(history: DailyHistory, localDate: LocalDate): number {
  let low = 0
  let high = history.length
  while (low < high) {
    const middle = Math.floor((low + high) / 2)
    if (history[middle].localDate <= localDate) low = middle + 1
    else high = middle
  }
  return low
}

/** A date without a row has the goal of the latest earlier row. A date before the first row has nothing. */
export function findDailyProgress(history: DailyHistory, localDate: LocalDate): DailyProgress | undefined {
  const row: DailyProgress | undefined = history[countRowsUpTo(history, localDate) - 1]
  if (!row || row.localDate === localDate) return row
  return createDailyProgress(localDate, row.goalAtThatDay)
}

/** Returns the row of `today`, or an empty one with the current `dailyGoal`. */
export function getTodayProgress(history: DailyHistory, today: LocalDate, dailyGoal: number): DailyProgress {
  const row: DailyProgress | undefined = history[countRowsUpTo(history, today) - 1]
  return row?.localDate === today ? row : createDailyProgress(today, dailyGoal)
}

/** Returns the rows before `firstDate`, those from `firstDate` to `lastDate`, and those after it. */
export function splitHistory(history: DailyHistory, firstDate: LocalDate, lastDate: LocalDate) {
  const startIndex = countRowsUpTo(history, addDays(firstDate, -1))
  const endIndex = countRowsUpTo(history, lastDate)
  return [history.slice(0, startIndex), history.slice(startIndex, endIndex), history.slice(endIndex)]
}

/** Inserts `row`, or replaces the row of its date. The other rows keep their identity. */
export function putDailyProgress(history: DailyHistory, row: DailyProgress): DailyHistory {
  const index = countRowsUpTo(history, row.localDate)
  const replacesRow = history[index - 1]?.localDate === row.localDate
  return history.slice(0, replacesRow ? index - 1 : index).concat(row, history.slice(index))
}

export function setDayGoal(row: DailyProgress, goal: number): DailyProgress {
  return { ...row, goalAtThatDay: goal, goalMet: row.attemptsCount >= goal }
}

export function addDayPoint(row: DailyProgress, source: PointSource): DailyProgress {
  const attemptsCount = row.attemptsCount + 1
  const counts = { ...row.counts, [source]: row.counts[source] + 1 }
  return { ...row, attemptsCount, counts, goalMet: attemptsCount >= row.goalAtThatDay }
}

export function getPracticeDates(history: DailyHistory): LocalDate[] {
  return history.filter((row) => row.attemptsCount > 0).map((row) => row.localDate)
}

export function countGoalsMet(history: DailyHistory): number {
  return history.filter((row) => row.goalMet).length
}

export function getRemainingCount(row: DailyProgress): number {
  return Math.max(0, row.goalAtThatDay - row.attemptsCount)
}

/** Returns the share of the goal reached, from 0 to 1. */
export function getGoalFraction(row: DailyProgress): number {
  return Math.min(1, row.attemptsCount / row.goalAtThatDay)
}
