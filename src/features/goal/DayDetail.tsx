import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Chip } from '@/components/Chip'
import { ProgressBar } from '@/components/ProgressBar'
import { Surface } from '@/components/Surface'
import { ThemedText } from '@/components/ThemedText'
import { getGoalFraction, type DailyProgress } from '@/domain/dailyProgress'
import { useDateFormatter } from '@/i18n/useDateFormatter'
import { POINT_SOURCE_STYLES, POINT_SOURCES } from './pointSources'

export function DayDetail({ day }: { day: DailyProgress }) {
  const { t } = useTranslation()
  const formatDate = useDateFormatter()
  const tone = day.goalMet ? 'green' : 'blue'
  return (
    <Surface testID="day-detail" className="gap-2.5 p-4">
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <ThemedText role="heading" weight="black" className="shrink">
          {formatDate(day.localDate, 'weekdayAndDate')}
        </ThemedText>
        <ThemedText weight="black" color={tone}>
          {t('goal.countOfGoal', { completedCount: day.attemptsCount, goal: day.goalAtThatDay })}
        </ThemedText>
      </View>
      <ProgressBar fraction={getGoalFraction(day)} tone={tone} />
      <View className="flex-row flex-wrap gap-1.5">
        {POINT_SOURCES.filter((source) => day.counts[source] > 0).map((source) => (
          <Chip
            key={source}
            icon={POINT_SOURCE_STYLES[source].icon}
            label={t(`history.counts.${source}`, { count: day.counts[source] })}
          />
        ))}
        {day.attemptsCount === 0 && <Chip icon="mug-hot" label={t('history.noPractice')} />}
      </View>
    </Surface>
  )
}
