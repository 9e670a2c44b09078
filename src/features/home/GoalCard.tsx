import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'
import { Button } from '@/components/Button'
import { Icon } from '@/components/Icon'
import { Surface } from '@/components/Surface'
import { ThemedText } from '@/components/ThemedText'
import { getSessionLength } from '@/domain/practiceSession'
import type { Streak } from '@/domain/streak'
import { GoalRing } from '@/features/goal/GoalRing'
import { POINT_SOURCE_STYLES } from '@/features/goal/pointSources'
import { WeekStrip } from '@/features/goal/WeekStrip'
import type { LearnerData } from '@/stores/learnerState'
import { selectTodayProgress } from '@/stores/selectors'
import { useLayout } from '@/theme/useLayout'
import { getGoalStatus } from './getGoalStatus'

function CountLine({ source, text }: { source: 'trace' | 'flashcards'; text: string }) {
  const { icon, tone } = POINT_SOURCE_STYLES[source]
  return (
    <View className="flex-row items-center gap-2">
      <Icon name={icon} size={13} fill={tone} />
      <ThemedText size={14} color="secondary" className="shrink">
        {text}
      </ThemedText>
    </View>
  )
}

export function GoalCard({ state, streak }: { state: LearnerData; streak: Streak }) {
  const { t } = useTranslation()
  const { isStacked, hasTwoColumns, isTablet, width } = useLayout()
  const day = selectTodayProgress(state)
  const { attemptsCount: completedCount, goalAtThatDay: goal } = day
  const status = getGoalStatus(day, streak)
  const title = t(`home.titles.${status}`)
  const lettersText = t('home.lettersWritten', { count: completedCount - day.counts.flashcards })
  const roundsText = t('home.flashcardRounds', { count: day.counts.flashcards })
  const isIdle = status === 'firstDay' || status === 'notStarted' || status === 'streakLost'
  const message =
    isIdle && t(`home.messages.${status}`, { nextStreak: streak.current + 1, longest: streak.longest })
  const isVertical = isStacked || (hasTwoColumns && isTablet)
  const ringSize = isVertical ? 140 : width < 360 ? 88 : 104

  return (
    <Surface className="grow justify-between gap-3 p-4">
      <Pressable
        role="button"
        aria-label={`${t('goal.ringLabel', { completedCount, goal })}. ${title}. ${message || `${lettersText}, ${roundsText}`}`}
        onPress={() => router.navigate('/goal')}
        className={`items-center gap-3.5 active:opacity-60 ${isVertical ? 'grow justify-center' : 'flex-row'}`}
      >
        <View aria-hidden>
          <GoalRing day={day} size={ringSize}>
            <ThemedText size={32} weight="black" maxScale={1.2} className="-my-1">
              {completedCount}
            </ThemedText>
            <ThemedText size={14} color="secondary" maxScale={isVertical ? 1.5 : 1.1}>
              {t('goal.ofGoal', { goal })}
            </ThemedText>
          </GoalRing>
        </View>
        <View className={`gap-0.5 ${isVertical ? 'max-w-full items-center' : 'flex-1'}`}>
          <ThemedText size={20} weight="black" className={isVertical ? 'text-center' : ''}>
            {title}
          </ThemedText>
          {message ? (
            <ThemedText size={14} color="secondary" className={isVertical ? 'text-center' : ''}>
              {message}
            </ThemedText>
          ) : (
            <View className="max-w-full">
              <CountLine source="trace" text={lettersText} />
              <CountLine source="flashcards" text={roundsText} />
            </View>
          )}
        </View>
        <View className={isVertical ? 'absolute right-0 top-1' : '-ml-2'}>
          <Icon name="chevron-right" size={14} color="secondary" />
        </View>
      </Pressable>
      <WeekStrip state={state} />
      <Button
        label={t(completedCount === 0 ? 'home.startSession' : 'home.continueSession', {
          count: getSessionLength(day),
        })}
        tone={day.goalMet ? 'neutral' : 'green'}
        onPress={() => router.navigate('/session')}
      />
    </Surface>
  )
}
