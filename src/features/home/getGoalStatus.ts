import { getGoalFraction, type DailyProgress } from '@/domain/dailyProgress'
import type { Streak } from '@/domain/streak'

const ALMOST_FRACTION = 0.6

export function getGoalStatus(day: DailyProgress, streak: Streak) {
  if (day.attemptsCount > day.goalAtThatDay) return 'exceeded'
  if (day.goalMet) return 'met'
  if (day.attemptsCount > 0) return getGoalFraction(day) >= ALMOST_FRACTION ? 'almost' : 'started'
  if (streak.current > 0) return 'notStarted'
  return streak.longest > 0 ? 'streakLost' : 'firstDay'
}
