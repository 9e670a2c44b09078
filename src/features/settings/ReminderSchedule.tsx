import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'
import { ListItem } from '@/components/ListItem'
import { ThemedText } from '@/components/ThemedText'
import { getWeekDates, getWeekday } from '@/domain/localDate'
import { useSheetState } from '@/features/navigation/useSheetState'
import { useDateFormatter } from '@/i18n/useDateFormatter'
import { useLearnerActions, useLearnerStore, useServices } from '@/providers/contexts'
import { useTheme } from '@/theme/ThemeProvider'
import { FIXED_SHAPE_MAX_SCALE } from '@/theme/useLayout'

export function TimeField() {
  const { t } = useTranslation()
  const { TimePicker } = useServices()
  const { updateSettings } = useLearnerActions()
  const time = useLearnerStore((state) => state.settings.reminderTime)
  const { sheetName, openSheet, closeSheet } = useSheetState<'time'>()

  function saveTime(reminderTime: string) {
    closeSheet()
    updateSettings({ reminderTime })
  }

  return (
    <>
      <ListItem
        icon="clock"
        tone="orange"
        label={t('settings.time')}
        value={time}
        onPress={() => openSheet('time')}
      />
      {sheetName && (
        <TimePicker title={t('settings.timeTitle')} time={time} onConfirm={saveTime} onCancel={closeSheet} />
      )}
    </>
  )
}

export function WeekdayChips() {
  const formatDate = useDateFormatter()
  const { colors, tones } = useTheme()
  const { toggleReminderDay } = useLearnerActions()
  const reminderDays = useLearnerStore((state) => state.settings.reminderDays)
  const today = useLearnerStore((state) => state.today)
  return (
    <View className="-mx-0.5 flex-row py-3">
      {getWeekDates(today).map((localDate) => {
        const weekday = getWeekday(localDate)
        const isSelected = reminderDays.includes(weekday)
        return (
          <Pressable
            key={weekday}
            role="checkbox"
            aria-checked={isSelected}
            aria-label={formatDate(localDate, 'weekday')}
            onPress={() => toggleReminderDay(weekday)}
            className="flex-1 px-0.5 active:opacity-60"
          >
            <View
              className="min-h-11 items-center justify-center rounded-[14px]"
              style={{ backgroundColor: isSelected ? tones.blue.fill : colors.inset }}
            >
              <ThemedText
                weight={isSelected ? 'black' : 'bold'}
                color={isSelected ? 'onFill' : 'secondary'}
                maxScale={FIXED_SHAPE_MAX_SCALE}
              >
                {formatDate(localDate, 'weekdayInitial')}
              </ThemedText>
            </View>
          </Pressable>
        )
      })}
    </View>
  )
}
