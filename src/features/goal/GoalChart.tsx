import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Svg, { Path, Rect, Text } from 'react-native-svg'
import { Surface } from '@/components/Surface'
import { ThemedText } from '@/components/ThemedText'
import type { DailyProgress } from '@/domain/dailyProgress'
import { addDays, listDates } from '@/domain/localDate'
import { useDateFormatter } from '@/i18n/useDateFormatter'
import type { LearnerData } from '@/stores/learnerState'
import { useTheme } from '@/theme/ThemeProvider'
import { FONTS } from '@/theme/tokens'
import { findShownDay } from './DayMarker'

const DAY_COUNT = 30
// In view box units.
const SLOT_WIDTH = 10
const BAR_WIDTH = 7
const PLOT_WIDTH = DAY_COUNT * SLOT_WIDTH
/** The plot, then today's goal as a number at the end of its line. */
const CHART_WIDTH = PLOT_WIDTH + 22
const CHART_HEIGHT = 100
const MIN_BAR_HEIGHT = 3
/** Leaves room above the highest bar or goal. */
const HEADROOM = 1.08

/** One horizontal step per day at that day's goal, starting at the first day that has one. */
function getGoalLine(days: (DailyProgress | undefined)[], getY: (count: number) => number): string {
  const corners = days.flatMap((day, index) =>
    day ? [index, index + 1].map((edge) => `${edge * SLOT_WIDTH} ${getY(day.goalAtThatDay)}`) : [],
  )
  return `M${corners.join('L')}`
}

function LegendItem({ label, color, height }: { label: string; color: string; height: number }) {
  return (
    <View className="flex-row items-center gap-1.5">
      <View className="w-2.5 rounded-sm" style={{ height, backgroundColor: color }} />
      <ThemedText size={12} color="secondary">
        {label}
      </ThemedText>
    </View>
  )
}

export function GoalChart({ state }: { state: LearnerData }) {
  const { t } = useTranslation()
  const { colors, tones } = useTheme()
  const formatDate = useDateFormatter()
  const dates = listDates(addDays(state.today, 1 - DAY_COUNT), DAY_COUNT)
  const days = dates.map((localDate) => findShownDay(state, localDate))
  const knownDays = days.filter((day) => day !== undefined)
  const todayGoal = knownDays[knownDays.length - 1].goalAtThatDay
  const maxCount = Math.max(...knownDays.flatMap((day) => [day.attemptsCount, day.goalAtThatDay]))
  const getY = (count: number) => CHART_HEIGHT * (1 - count / (maxCount * HEADROOM))
  const summary = t('history.chartSummary', {
    total: knownDays.reduce((sum, day) => sum + day.attemptsCount, 0),
    count: knownDays.filter((day) => day.goalMet).length,
  })

  return (
    <Surface
      accessible
      role="img"
      aria-label={`${t('history.chartTitle')}. ${summary}`}
      className="gap-2 p-4"
    >
      <View>
        <ThemedText weight="black">{t('history.chartTitle')}</ThemedText>
        <ThemedText size={12} color="secondary">
          {summary}
        </ThemedText>
      </View>
      <View style={{ aspectRatio: CHART_WIDTH / CHART_HEIGHT }}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${CHART_WIDTH} ${CHART_HEIGHT}`}>
          {days.map((day, index) => {
            const y = Math.min(getY(day?.attemptsCount ?? 0), CHART_HEIGHT - MIN_BAR_HEIGHT)
            const fill = day?.attemptsCount ? tones[day.goalMet ? 'green' : 'blue'].fill : colors.track
            const x = index * SLOT_WIDTH + (SLOT_WIDTH - BAR_WIDTH) / 2
            return (
              <Rect
                key={index}
                x={x}
                y={y}
                width={BAR_WIDTH}
                height={CHART_HEIGHT - y}
                rx={2.5}
                fill={fill}
              />
            )
          })}
          <Path
            d={getGoalLine(days, getY)}
            fill="none"
            stroke={colors.primary}
            strokeWidth={1.6}
            strokeLinejoin="round"
          />
          <Text
            x={PLOT_WIDTH + 4}
            y={Math.min(getY(todayGoal) + 4, CHART_HEIGHT)}
            fill={colors.primary}
            fontFamily={FONTS.black}
            fontSize={12}
          >
            {todayGoal}
          </Text>
        </Svg>
      </View>
      <View className="flex-row justify-between">
        <ThemedText size={12} color="secondary">
          {formatDate(dates[0], 'dayAndMonth')}
        </ThemedText>
        <ThemedText size={12} color="secondary">
          {t('history.today')}
        </ThemedText>
      </View>
      <View className="flex-row flex-wrap justify-center gap-x-4 gap-y-1">
        <LegendItem label={t('history.legend.met')} color={tones.green.fill} height={10} />
        <LegendItem label={t('history.legend.below')} color={tones.blue.fill} height={10} />
        <LegendItem label={t('history.legend.goal')} color={colors.primary} height={2} />
      </View>
    </Surface>
  )
}
