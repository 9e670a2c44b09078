import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Glyph } from '@/components/Glyph'
import { Icon } from '@/components/Icon'
import { PressableSurface } from '@/components/PressableSurface'
import { ThemedText } from '@/components/ThemedText'
import type { Letter } from '@/domain/letters'
import { openLetter } from '@/features/letters/letterNavigation'
import { getLetterLabel, getLetterSummary } from '@/i18n/letterLabels'
import { useLayout } from '@/theme/useLayout'

export function LetterOfDayCard({ letter }: { letter: Letter }) {
  const { t } = useTranslation()
  const { isStacked } = useLayout()
  const alignment = isStacked ? 'text-center' : ''
  return (
    <PressableSurface
      variant="paper"
      label={`${t('home.letterOfDay')}: ${getLetterLabel(t, letter)}`}
      onPress={() => openLetter(letter)}
      contentClassName={`items-center px-4 py-2.5 ${isStacked ? '' : 'flex-row gap-3'}`}
    >
      <Glyph letter={letter} size={88} />
      <View className={isStacked ? 'self-stretch' : 'flex-1'}>
        <ThemedText size={14} weight="black" color="orange" className={alignment}>
          {t('home.letterOfDay')}
        </ThemedText>
        <ThemedText size={32} weight="black" className={`-my-0.5 ${alignment}`}>
          {letter.reading}
        </ThemedText>
        <ThemedText size={14} color="secondary" className={alignment}>
          {getLetterSummary(t, letter)}
        </ThemedText>
      </View>
      {!isStacked && <Icon name="chevron-right" size={14} color="secondary" />}
    </PressableSurface>
  )
}
