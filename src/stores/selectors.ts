import { getPracticeDates, getTodayProgress, type DailyProgress } from '@/domain/dailyProgress'
import { getStreak, type Streak } from '@/domain/streak'
import type { LearnerData } from './learnerState'

export function selectTodayProgress({ progress, today, settings }: LearnerData): DailyProgress {
  return getTodayProgress(progress.dailyHistory, today, settings.dailyGoal)
}

export function selectStreak({ progress, today }: LearnerData): Streak {
  return getStreak(getPracticeDates(progress.dailyHistory), today)
}

export function selectIsCelebrationDue(state: LearnerData): boolean {
  const { goalMet, goalCelebrated } = selectTodayProgress(state)
  return goalMet && !goalCelebrated
}
