import type { PropsWithChildren } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { ProgressRing } from '@/components/ProgressRing'
import { useAnimatedNumber } from '@/components/useAnimatedNumber'
import { getGoalFraction, type DailyProgress } from '@/domain/dailyProgress'

type GoalRingProps = PropsWithChildren<{
  day: DailyProgress
  size: number
  /** The count from which the ring first moves. By default it starts at rest. */
  initialCount?: number
}>

export function GoalRing({ day, size, initialCount = day.attemptsCount, children }: GoalRingProps) {
  const { t } = useTranslation()
  const fraction = useAnimatedNumber(
    getGoalFraction(day),
    getGoalFraction({ ...day, attemptsCount: initialCount }),
  )
  return (
    <View
      accessible
      role="img"
      aria-label={t('goal.ringLabel', { completedCount: day.attemptsCount, goal: day.goalAtThatDay })}
    >
      <ProgressRing
        fraction={fraction}
        size={size}
        thickness={Math.max(4.5, size * 0.115)}
        tone={day.goalMet ? 'green' : 'blue'}
      >
        {children}
      </ProgressRing>
    </View>
  )
}
