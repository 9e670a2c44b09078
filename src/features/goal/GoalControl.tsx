import { useTranslation } from 'react-i18next'
import { Chip } from '@/components/Chip'
import { Surface } from '@/components/Surface'
import { ThemedText } from '@/components/ThemedText'
import { getRemainingCount } from '@/domain/dailyProgress'
import type { LearnerState } from '@/stores/learnerState'
import { selectTodayProgress } from '@/stores/selectors'
import { GoalStepper } from './GoalStepper'

/** Changes the goal and says what that does to today. */
export function GoalControl({ state }: { state: LearnerState }) {
  const { t } = useTranslation()
  const day = selectTodayProgress(state)
  const counts = {
    completedCount: day.attemptsCount,
    goal: day.goalAtThatDay,
    remaining: getRemainingCount(day),
  }
  return (
    <Surface className="gap-3 p-4">
      <GoalStepper
        title={t('goal.yourGoal')}
        detail={t('goal.appliesFromToday')}
        goal={day.goalAtThatDay}
        onChange={state.actions.setDailyGoal}
      />
      <Chip
        icon={day.goalMet ? 'circle-check' : 'bullseye'}
        tone={day.goalMet ? 'green' : 'blue'}
        label={t(day.goalMet ? 'goal.todayMet' : 'goal.todayRemaining', counts)}
      />
      <ThemedText size={14} color="secondary">
        {t('goal.explanation')}
      </ThemedText>
    </Surface>
  )
}
