import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/Button'
import { Sheet } from '@/components/Sheet'
import type { TimePickerProps } from '@/services/services'
import { useTheme } from '@/theme/ThemeProvider'
import { FONTS } from '@/theme/tokens'

/** Stands in for the native picker, which has no browser version. */
export function PreviewTimePicker({ time, title, onConfirm, onCancel }: TimePickerProps) {
  const { t } = useTranslation()
  const { scheme, colors } = useTheme()
  const [selectedTime, setSelectedTime] = useState(time)
  const style = {
    alignSelf: 'center',
    padding: 16,
    border: `2px solid ${colors.border}`,
    borderRadius: 20,
    background: colors.card,
    color: colors.primary,
    colorScheme: scheme,
    fontFamily: FONTS.black,
    fontSize: 32,
  }
  return (
    <Sheet title={title} onClose={onCancel}>
      <input
        type="time"
        aria-label={title}
        value={selectedTime}
        onChange={(event) => setSelectedTime(event.target.value)}
        style={style}
      />
      <Button label={t('common.done')} disabled={!selectedTime} onPress={() => onConfirm(selectedTime)} />
    </Sheet>
  )
}
