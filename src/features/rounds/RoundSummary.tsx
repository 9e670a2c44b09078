import { useEffect, useState, type PropsWithChildren } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { ActionPair, type Action } from '@/components/ActionPair'
import { DoubleTapGuard } from '@/components/DoubleTapGuard'
import { Icon } from '@/components/Icon'
import { IconTile } from '@/components/IconTile'
import { ScreenLayout } from '@/components/ScreenLayout'
import { Stamp } from '@/components/Stamp'
import { Surface } from '@/components/Surface'
import { ThemedText } from '@/components/ThemedText'
import type { PointSource } from '@/domain/dailyProgress'
import { CelebrationEffects } from '@/features/goal/GoalCelebration'
import { GoalRing } from '@/features/goal/GoalRing'
import { POINT_SOURCE_STYLES } from '@/features/goal/pointSources'
import { StreakPill } from '@/features/goal/StreakPill'
import { goBack } from '@/features/navigation/BackButton'
import { useAnnouncement, useFocusedState } from '@/providers/contexts'
import type { LearnerData } from '@/stores/learnerState'
import { selectIsCelebrationDue, selectStreak, selectTodayProgress } from '@/stores/selectors'
import { useLayout } from '@/theme/useLayout'

function EarnedPointsCard({ state, pointCount }: { state: LearnerData; pointCount: number }) {
  const { t } = useTranslation()
  const { isStacked } = useLayout()
  const day = selectTodayProgress(state)
  return (
    <Surface className="flex-row items-center gap-3 p-3">
      <GoalRing day={day} size={50} initialCount={Math.max(0, day.attemptsCount - pointCount)}>
        <Icon name={day.goalMet ? 'check' : 'bullseye'} color={day.goalMet ? 'green' : 'blue'} />
      </GoalRing>
      <View className="flex-1">
        <ThemedText weight="black">
          {t('round.today', { completedCount: day.attemptsCount, goal: day.goalAtThatDay })}
        </ThemedText>
        <ThemedText size={14} color="secondary">
          {t('round.earned', { pointCount })}
        </ThemedText>
      </View>
      {!isStacked && (
        <StreakPill dayCount={selectStreak(state).current} hasPracticeToday={day.attemptsCount > 0} />
      )}
    </Surface>
  )
}

type RoundSummaryProps = PropsWithChildren<{
  source: PointSource
  subtitle: string
  /** Earns the stamp. */
  isExcellent: boolean
  /** What the round added to today. */
  pointCount: number
  repeatAction?: Action
}>

/** The end of every round. It doubles as the day's celebration when the round met the goal. */
export function RoundSummary({
  source,
  subtitle,
  isExcellent,
  pointCount,
  repeatAction,
  children,
}: RoundSummaryProps) {
  const { t } = useTranslation()
  const { isShort } = useLayout()
  const state = useFocusedState()
  const { markGoalCelebrated } = state.actions
  const [isCelebrating] = useState(() => selectIsCelebrationDue(state))
  useAnnouncement(subtitle)
  useEffect(() => {
    if (isCelebrating) markGoalCelebrated()
  }, [isCelebrating, markGoalCelebrated])

  const pictureSize = isShort ? 88 : 128
  const footer = (
    <DoubleTapGuard>
      <ActionPair primary={{ label: t('common.done'), onPress: goBack }} secondary={repeatAction} />
    </DoubleTapGuard>
  )
  return (
    <>
      <ScreenLayout footer={footer}>
        <View className={`items-center gap-1 ${isShort ? 'pt-4' : 'pt-14'}`}>
          {isCelebrating || isExcellent ? (
            <Stamp size={pictureSize} />
          ) : (
            <IconTile {...POINT_SOURCE_STYLES[source]} size={pictureSize * 0.8} />
          )}
          <ThemedText role="heading" size={32} weight="black" className="mt-1 text-center">
            {t(isCelebrating ? 'goal.reached' : isExcellent ? 'round.excellent' : 'round.complete')}
          </ThemedText>
          <ThemedText color="secondary" className="text-center">
            {subtitle}
          </ThemedText>
        </View>
        <EarnedPointsCard state={state} pointCount={pointCount} />
        {children}
      </ScreenLayout>
      {isCelebrating && <CelebrationEffects />}
    </>
  )
}
