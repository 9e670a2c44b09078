import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'
import { Columns, useColumnsMaxWidth } from '@/components/Columns'
import { ScreenLayout } from '@/components/ScreenLayout'
import { ScreenTitle } from '@/components/ScreenTitle'
import { getLetterOfDay } from '@/domain/letterOfDay'
import { DueGoalCelebration } from '@/features/goal/GoalCelebration'
import { GoalChart } from '@/features/goal/GoalChart'
import { StreakPill } from '@/features/goal/StreakPill'
import { AchievementsLink } from '@/features/stats/AchievementsLink'
import { WeakestLetters } from '@/features/stats/WeakestLetters'
import { useFocusedState } from '@/providers/contexts'
import { selectStreak, selectTodayProgress } from '@/stores/selectors'
import { useLayout } from '@/theme/useLayout'
import { GameTiles } from './GameTiles'
import { GoalCard } from './GoalCard'
import { LetterOfDayCard } from './LetterOfDayCard'
import { ReviewCard } from './ReviewCard'

export function HomeScreen() {
  const { t } = useTranslation()
  const state = useFocusedState()
  const { letterStats, achievements } = state.progress
  const streak = selectStreak(state)
  const { isTablet, hasTwoColumns } = useLayout()
  // A tablet has room for the highlights of the history and of Stats.
  const isDashboard = isTablet && hasTwoColumns

  const header = (
    <>
      <ScreenTitle title="Nazori" />
      <Pressable
        role="button"
        aria-label={t('goal.streakLabel', { count: streak.current })}
        onPress={() => router.navigate('/goal')}
        className="min-h-11 justify-center active:opacity-60"
      >
        <View aria-hidden>
          <StreakPill
            dayCount={streak.current}
            hasPracticeToday={selectTodayProgress(state).attemptsCount > 0}
          />
        </View>
      </Pressable>
    </>
  )

  return (
    <ScreenLayout header={header} maxWidth={useColumnsMaxWidth()}>
      <Columns
        first={
          <>
            <GoalCard state={state} streak={streak} />
            {isDashboard && streak.longest > 0 && <GoalChart state={state} />}
          </>
        }
        second={
          <>
            <LetterOfDayCard letter={getLetterOfDay(state.today)} />
            <ReviewCard letterStats={letterStats} today={state.today} />
            <GameTiles />
            {isDashboard && streak.longest > 0 && <WeakestLetters letterStats={letterStats} />}
            {isDashboard && <AchievementsLink unlockedCount={Object.keys(achievements).length} />}
          </>
        }
      />
      <DueGoalCelebration />
    </ScreenLayout>
  )
}
