import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Columns, useColumnsMaxWidth } from '@/components/Columns'
import { Metric } from '@/components/Metric'
import { ScreenLayout } from '@/components/ScreenLayout'
import { Surface } from '@/components/Surface'
import { countGoalsMet } from '@/domain/dailyProgress'
import type { LocalDate } from '@/domain/localDate'
import { BackHeader } from '@/features/navigation/BackButton'
import { useFocusedState } from '@/providers/contexts'
import type { LearnerData } from '@/stores/learnerState'
import { selectStreak, selectTodayProgress } from '@/stores/selectors'
import { useLayout } from '@/theme/useLayout'
import { DayDetail } from './DayDetail'
import { findShownDay } from './DayMarker'
import { GoalChart } from './GoalChart'
import { GoalControl } from './GoalControl'
import { MonthCalendar } from './MonthCalendar'

function MetricCards({ state }: { state: LearnerData }) {
  const { t } = useTranslation()
  const { isStacked } = useLayout()
  const { current, longest } = selectStreak(state)
  const goalsMet = countGoalsMet(state.progress.dailyHistory)
  const metrics = [
    { icon: 'bullseye', tone: 'green', value: goalsMet, label: t('history.goalsMet', { count: goalsMet }) },
    { icon: 'fire', tone: 'orange', value: current, label: t('history.currentStreak', { count: current }) },
    { icon: 'trophy', tone: 'purple', value: longest, label: t('history.longestStreak') },
  ] as const
  return (
    <View className={isStacked ? 'gap-2' : 'flex-row gap-2.5'}>
      {metrics.map((metric) => (
        <Surface key={metric.icon} className={`px-1 py-2.5 ${isStacked ? '' : 'flex-1 flex-row'}`}>
          <Metric {...metric} />
        </Surface>
      ))}
    </View>
  )
}

export function GoalHistoryScreen() {
  const { t } = useTranslation()
  const state = useFocusedState()
  // Until a day is picked the selection follows today, also past midnight.
  const [pickedDate, setPickedDate] = useState<LocalDate>()
  const selectedDay = (pickedDate && findShownDay(state, pickedDate)) || selectTodayProgress(state)

  return (
    <ScreenLayout header={<BackHeader title={t('goal.title')} />} maxWidth={useColumnsMaxWidth()}>
      <Columns
        first={
          <>
            <MetricCards state={state} />
            <MonthCalendar state={state} selectedDate={selectedDay.localDate} onSelect={setPickedDate} />
            <DayDetail day={selectedDay} />
          </>
        }
        second={
          <>
            <GoalControl state={state} />
            <GoalChart state={state} />
          </>
        }
      />
    </ScreenLayout>
  )
}
