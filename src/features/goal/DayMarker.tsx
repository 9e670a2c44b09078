import type { TFunction } from 'i18next'
import type { PropsWithChildren } from 'react'
import { View } from 'react-native'
import { ProgressRing } from '@/components/ProgressRing'
import { findDailyProgress, getGoalFraction, type DailyProgress } from '@/domain/dailyProgress'
import type { LocalDate } from '@/domain/localDate'
import type { LearnerData } from '@/stores/learnerState'
import { selectTodayProgress } from '@/stores/selectors'
import { useTheme } from '@/theme/ThemeProvider'

/** Returns undefined for a blank day: one before the first row, or a future one without practice. */
export function findShownDay(state: LearnerData, localDate: LocalDate): DailyProgress | undefined {
  if (localDate === state.today) return selectTodayProgress(state)
  const day = findDailyProgress(state.progress.dailyHistory, localDate)
  return localDate > state.today && !day?.attemptsCount ? undefined : day
}

export function getDayLabel(t: TFunction, dateText: string, day: DailyProgress | undefined): string {
  if (!day) return dateText
  const count = t('goal.countOfGoal', { completedCount: day.attemptsCount, goal: day.goalAtThatDay })
  return day.goalMet ? `${dateText}, ${count}, ${t('goal.met')}` : `${dateText}, ${count}`
}

/** A disc for a met goal, else a ring against that day's own goal. */
export function DayMarker({ day, size, children }: PropsWithChildren<{ day: DailyProgress; size: number }>) {
  const backgroundColor = useTheme().tones.green.fill
  if (!day.goalMet) {
    return (
      <ProgressRing fraction={getGoalFraction(day)} size={size} thickness={3.5} tone="blue">
        {children}
      </ProgressRing>
    )
  }
  return (
    <View
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor }}
    >
      {children}
    </View>
  )
}
