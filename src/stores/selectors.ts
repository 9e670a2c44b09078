import {
  getPracticeDates,
  getTodayProgress,
  type DailyHistory,
  type DailyProgress,
} from '@/domain/dailyProgress'
import type { LocalDate } from '@/domain/localDate'
import { getStreak, type Streak } from '@/domain/streak'
import type { LearnerData } from './learnerState'

export function selectTodayProgress({ progress, today, settings }: LearnerData): DailyProgress {
  return getTodayProgress(progress.dailyHistory, today, settings.dailyGoal)
}

/** The streak scans the whole history, so its last result is kept. */
let streakCache: { dailyHistory: DailyHistory; today: LocalDate; streak: Streak } | undefined

export function selectStreak({ progress: { dailyHistory }, today }: LearnerData): Streak {
  if (streakCache?.dailyHistory !== dailyHistory || streakCache.today !== today) {
    streakCache = { dailyHistory, today, streak: getStreak(getPracticeDates(dailyHistory), today) }
  }
  return streakCache.streak
}

export function selectIsCelebrationDue(state: LearnerData): boolean {
  const { goalMet, goalCelebrated } = selectTodayProgress(state)
  return goalMet && !goalCelebrated
}
