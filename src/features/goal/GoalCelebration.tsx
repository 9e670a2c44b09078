import { useFocusEffect } from 'expo-router'
import { useCallback, useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Button } from '@/components/Button'
import { Chip } from '@/components/Chip'
import { Confetti } from '@/components/Confetti'
import { Overlay } from '@/components/Overlay'
import { ScreenLayout } from '@/components/ScreenLayout'
import { Stamp } from '@/components/Stamp'
import { Surface } from '@/components/Surface'
import { ThemedText } from '@/components/ThemedText'
import {
  useAnnouncement,
  useLearnerActions,
  useLearnerStore,
  useServices,
  useStateReader,
} from '@/providers/contexts'
import { selectIsCelebrationDue, selectStreak, selectTodayProgress } from '@/stores/selectors'
import { useLayout } from '@/theme/useLayout'
import { WeekStrip } from './WeekStrip'

/** The confetti, haptic and announcement of a met goal. */
export function CelebrationEffects() {
  const { t } = useTranslation()
  const { haptics } = useServices()
  useAnnouncement(t('goal.reached'))
  useEffect(() => haptics.playSuccess(), [haptics])
  return <Confetti />
}

export function GoalCelebration({ onClose }: { onClose?(): void }) {
  const { t } = useTranslation()
  const { isShort } = useLayout()
  const { markGoalCelebrated } = useLearnerActions()
  // Read once, so that it still shows its own date after midnight.
  const [state] = useState(useStateReader())
  const { attemptsCount, goalAtThatDay } = selectTodayProgress(state)

  function closeCelebration() {
    markGoalCelebrated()
    onClose?.()
  }

  return (
    <Overlay onClose={closeCelebration}>
      <ScreenLayout footer={<Button label={t('common.continue')} onPress={closeCelebration} />}>
        <View className="grow items-center justify-center gap-3 py-4">
          <Stamp size={isShort ? 140 : 220} />
          <ThemedText role="heading" size={32} weight="black" className="text-center">
            {t('goal.reached')}
          </ThemedText>
          <ThemedText color="secondary" className="text-center">
            {t('goal.reachedMessage', { completedCount: attemptsCount, goal: goalAtThatDay })}
          </ThemedText>
          <Surface className="mt-2 w-full max-w-[420px] items-center gap-3 p-4">
            <Chip
              icon="fire"
              tone="orange"
              label={t('goal.streakLabel', { count: selectStreak(state).current })}
            />
            <WeekStrip state={state} />
          </Surface>
        </View>
      </ScreenLayout>
      <CelebrationEffects />
    </Overlay>
  )
}

/** Celebrates a goal that was met elsewhere, such as in a round left early, once this screen is in front. */
export function DueGoalCelebration() {
  const readState = useStateReader()
  const [canPresent, setCanPresent] = useState(false)
  // iOS cannot present a Modal while ReadProblemSheet is open or closing, so that case waits for the next focus.
  useFocusEffect(
    useCallback(() => {
      setCanPresent(readState().readProblem === null)
      return () => setCanPresent(false)
    }, [readState]),
  )
  const isDue = useLearnerStore(selectIsCelebrationDue)
  return canPresent && isDue ? <GoalCelebration /> : null
}
