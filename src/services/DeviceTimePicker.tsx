import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { useEffect, useEffectEvent, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Platform } from 'react-native'
import { Button } from '@/components/Button'
import { Sheet } from '@/components/Sheet'
import type { TimePickerProps } from './services'

// The picker needs a full date. In UTC every time exists, and a change of the device's zone has no effect.
const PICKER_TIME_ZONE = 'UTC'
const parseTime = (time: string) => new Date(`2020-01-15T${time}:00Z`)
const formatTime = (date: Date) => date.toISOString().slice(11, 16)

/** Opens the dialog once: opening it again on a later render would discard the selection. */
function AndroidTimeDialog({ time, onConfirm, onCancel }: TimePickerProps) {
  const { t } = useTranslation()
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'time',
      timeZoneName: PICKER_TIME_ZONE,
      value: parseTime(time),
      positiveButton: { label: t('common.done') },
      negativeButton: { label: t('common.cancel') },
      onValueChange: (_event, date) => onConfirm(formatTime(date)),
      onDismiss: onCancel,
    }),
  )

  useEffect(() => {
    openDialog()
    return () => void DateTimePickerAndroid.dismiss('time')
  }, [])

  return null
}

/** The iOS spinner has no buttons and reports every turn, so the sheet holds the selection until Done. */
function IosTimeSheet({ time, title, onConfirm, onCancel }: TimePickerProps) {
  const { t } = useTranslation()
  const [selectedDate, setSelectedDate] = useState(() => parseTime(time))
  return (
    <Sheet title={title} onClose={onCancel}>
      <DateTimePicker
        mode="time"
        display="spinner"
        timeZoneName={PICKER_TIME_ZONE}
        accessibilityLabel={title}
        value={selectedDate}
        onValueChange={(_event, date) => setSelectedDate(date)}
        style={{ alignSelf: 'center' }}
      />
      <Button label={t('common.done')} onPress={() => onConfirm(formatTime(selectedDate))} />
      <Button label={t('common.cancel')} tone="neutral" onPress={onCancel} />
    </Sheet>
  )
}

export const DeviceTimePicker = Platform.OS === 'ios' ? IosTimeSheet : AndroidTimeDialog
