import {
  getPracticeDates,
  getTodayProgress,
  type DailyHistory,
  type DailyProgress,
} from '@/domain/dailyProgress'
import type { LocalDate } from '@/domain/localDate'
import { getStreak, type Streak } from '@/domain/streak'
import type { LearnerData } from './learnerState'

/** Repeats the previous result for identical arguments, as a store hook requires of a selector's object. */
function memoizeLastCall<Arguments extends unknown[], Result>(compute: (...values: Arguments) => Result) {
  let lastCall: { values: Arguments; result: Result } | undefined
  return (...values: Arguments): Result => {
    if (!lastCall?.values.every((value, index) => value === values[index])) {
      lastCall = { values, result: compute(...values) }
    }
    return lastCall.result
  }
}

const getMemoizedTodayProgress = memoizeLastCall(getTodayProgress)
const getMemoizedStreak = memoizeLastCall((history: DailyHistory, today: LocalDate) =>
  getStreak(getPracticeDates(history), today),
)

export function selectTodayProgress({ progress, today, settings }: LearnerData): DailyProgress {
  return getMemoizedTodayProgress(progress.dailyHistory, today, settings.dailyGoal)
}

export function selectStreak({ progress, today }: LearnerData): Streak {
  return getMemoizedStreak(progress.dailyHistory, today)
}

export function selectIsCelebrationDue(state: LearnerData): boolean {
  const { goalMet, goalCelebrated } = selectTodayProgress(state)
  return goalMet && !goalCelebrated
}
