import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'
import { Icon, type IconName } from '@/components/Icon'
import { Surface } from '@/components/Surface'
import { ThemedText } from '@/components/ThemedText'
import type { DailyProgress } from '@/domain/dailyProgress'
import { addMonths, getMonth, getMonthWeeks, type LocalDate } from '@/domain/localDate'
import { useDateFormatter } from '@/i18n/useDateFormatter'
import { useServices } from '@/providers/contexts'
import type { LearnerData } from '@/stores/learnerState'
import { useTheme } from '@/theme/ThemeProvider'
import { FIXED_SHAPE_MAX_SCALE, useLayout } from '@/theme/useLayout'
import { DayMarker, findShownDay, getDayLabel } from './DayMarker'

type PageButtonProps = { icon: IconName; label: string; disabled: boolean; onPress(): void }

function PageButton({ icon, label, disabled, onPress }: PageButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      className="h-11 w-11 items-center justify-center active:opacity-50"
    >
      <Icon name={icon} color={disabled ? 'edge' : 'blue'} />
    </Pressable>
  )
}

type DayCellProps = {
  localDate: LocalDate
  day: DailyProgress | undefined
  isToday: boolean
  isSelected: boolean
  onSelect(localDate: LocalDate): void
}

function DayCell({ localDate, day, isToday, isSelected, onSelect }: DayCellProps) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const formatDate = useDateFormatter()
  const size = useLayout().width < 360 ? 31 : 35
  const color = !day ? 'secondary' : day.goalMet ? 'onFill' : isToday ? 'blue' : 'primary'
  const dayNumber = (
    <ThemedText size={14} weight={day ? 'black' : 'bold'} color={color} maxScale={1.1}>
      {Number(localDate.slice(-2))}
    </ThemedText>
  )
  return (
    <Pressable
      role="button"
      aria-label={getDayLabel(t, formatDate(localDate, 'weekdayAndDate'), day)}
      aria-selected={isSelected}
      disabled={!day}
      onPress={() => onSelect(localDate)}
      className="h-11 items-center justify-center active:opacity-60"
    >
      <View
        className="rounded-full border-2 p-0.5"
        style={{ borderColor: isSelected ? colors.primary : 'transparent' }}
      >
        {day ? (
          <DayMarker day={day} size={size}>
            {dayNumber}
          </DayMarker>
        ) : (
          dayNumber
        )}
      </View>
    </Pressable>
  )
}

type MonthCalendarProps = {
  state: LearnerData
  selectedDate: LocalDate
  onSelect(localDate: LocalDate): void
}

export function MonthCalendar({ state, selectedDate, onSelect }: MonthCalendarProps) {
  const { t } = useTranslation()
  const formatDate = useDateFormatter()
  const { system } = useServices()
  const { today, progress } = state
  const [month, setMonth] = useState(getMonth(today))
  const firstMonth = getMonth(progress.dailyHistory[0]?.localDate ?? today)
  const weeks = getMonthWeeks(month)

  function moveMonth(monthCount: number) {
    const nextMonth = addMonths(month, monthCount)
    setMonth(nextMonth)
    system.announceText(formatDate(nextMonth, 'month'))
  }

  return (
    <Surface className="px-1.5 pb-2 pt-1">
      <View className="flex-row items-center">
        <PageButton
          icon="chevron-left"
          label={t('history.previousMonth')}
          disabled={month <= firstMonth}
          onPress={() => moveMonth(-1)}
        />
        <ThemedText role="heading" weight="black" className="flex-1 text-center">
          {formatDate(month, 'month')}
        </ThemedText>
        <PageButton
          icon="chevron-right"
          label={t('history.nextMonth')}
          disabled={month >= getMonth(today)}
          onPress={() => moveMonth(1)}
        />
      </View>
      <View aria-hidden className="flex-row pb-1">
        {weeks[0].map((localDate) => (
          <ThemedText
            key={localDate}
            size={12}
            color="secondary"
            maxScale={FIXED_SHAPE_MAX_SCALE}
            className="flex-1 text-center"
          >
            {formatDate(localDate, 'weekdayInitial')}
          </ThemedText>
        ))}
      </View>
      {weeks.map((week, weekIndex) => (
        <View key={weekIndex} className="flex-row">
          {week.map((localDate, dayIndex) => (
            <View key={dayIndex} className="flex-1">
              {getMonth(localDate) === month && (
                <DayCell
                  localDate={localDate}
                  day={findShownDay(state, localDate)}
                  isToday={localDate === today}
                  isSelected={localDate === selectedDate}
                  onSelect={onSelect}
                />
              )}
            </View>
          ))}
        </View>
      ))}
    </Surface>
  )
}
