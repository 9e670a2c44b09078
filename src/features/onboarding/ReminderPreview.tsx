import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { PaperTile } from '@/components/PaperTile'
import { ThemedText } from '@/components/ThemedText'
import { getLetterOfDay } from '@/domain/letterOfDay'
import { useLearnerStore } from '@/providers/contexts'
import { useLayout } from '@/theme/useLayout'

/** Shows what today's reminder would say, before the system asks for permission. */
export function ReminderPreview() {
  const { t } = useTranslation()
  const { isStacked } = useLayout()
  const letter = getLetterOfDay(useLearnerStore((state) => state.today))
  const time = useLearnerStore((state) => state.settings.reminderTime)
  return (
    <View className="rounded-3xl bg-track p-3.5">
      <View className={`gap-3 rounded-2xl bg-card p-3 ${isStacked ? '' : 'flex-row items-center'}`}>
        <PaperTile letter={letter} size={56} />
        <View className="shrink">
          <ThemedText size={12} color="secondary">
            Nazori · {time}
          </ThemedText>
          <ThemedText size={14} weight="black">
            {t('home.letterOfDay')}: {letter.reading}
          </ThemedText>
          <ThemedText size={14} color="secondary">
            {t('reminder.body')}
          </ThemedText>
        </View>
      </View>
    </View>
  )
}
