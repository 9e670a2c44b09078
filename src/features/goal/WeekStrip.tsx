import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Icon } from '@/components/Icon'
import { ThemedText } from '@/components/ThemedText'
import { getWeekDates } from '@/domain/localDate'
import { useDateFormatter } from '@/i18n/useDateFormatter'
import type { LearnerData } from '@/stores/learnerState'
import { FIXED_SHAPE_MAX_SCALE } from '@/theme/useLayout'
import { DayMarker, findShownDay, getDayLabel } from './DayMarker'

export function WeekStrip({ state }: { state: LearnerData }) {
  const { t } = useTranslation()
  const formatDate = useDateFormatter()
  return (
    <View className="flex-row justify-between self-stretch">
      {getWeekDates(state.today).map((localDate) => {
        const day = findShownDay(state, localDate)
        const isToday = localDate === state.today
        return (
          <View
            key={localDate}
            accessible
            role="img"
            aria-label={getDayLabel(t, formatDate(localDate, 'weekday'), day)}
            className="items-center gap-1"
          >
            <ThemedText
              size={12}
              weight={isToday ? 'black' : 'bold'}
              color={isToday ? 'blue' : 'secondary'}
              maxScale={FIXED_SHAPE_MAX_SCALE}
            >
              {formatDate(localDate, 'weekdayInitial')}
            </ThemedText>
            {day ? (
              <DayMarker day={day} size={30}>
                {day.goalMet && <Icon name="check" size={13} color="onFill" />}
              </DayMarker>
            ) : (
              <View className="h-[30px] w-[30px] rounded-full border-2 border-dashed border-edge" />
            )}
          </View>
        )
      })}
    </View>
  )
}
