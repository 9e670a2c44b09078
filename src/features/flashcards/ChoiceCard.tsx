import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Glyph } from '@/components/Glyph'
import { Icon } from '@/components/Icon'
import { PressableSurface } from '@/components/PressableSurface'
import { ThemedText } from '@/components/ThemedText'
import type { Letter } from '@/domain/letters'
import { FIXED_SHAPE_MAX_SCALE } from '@/theme/useLayout'
import { describeGlyph } from './describeGlyph'

export type ChoiceStatus = 'open' | 'right' | 'wrong' | 'unchosen'

type ChoiceCardProps = {
  letter: Letter
  number: number
  status: ChoiceStatus
  /** Shows the glyph at this size. Without it the card shows the reading. */
  glyphSize?: number
  onPress(): void
}

export function ChoiceCard({ letter, number, status, glyphSize, onPress }: ChoiceCardProps) {
  const { t } = useTranslation()
  const isMarked = status === 'right' || status === 'wrong'
  const tone = status === 'right' ? 'green' : 'red'
  const openLabel = glyphSize
    ? t('flashcards.choice', { number, glyph: describeGlyph(t, letter) })
    : letter.reading
  return (
    <PressableSurface
      testID={`choice-${letter.id}`}
      label={isMarked ? t(`flashcards.${status}Choice`, { reading: letter.reading }) : openLabel}
      variant={isMarked ? 'tinted' : 'card'}
      tone={tone}
      disabled={status !== 'open'}
      onPress={onPress}
      className="flex-1"
      contentClassName="items-center justify-center"
    >
      {glyphSize ? (
        <View
          className="items-center"
          style={{ paddingTop: glyphSize * 0.2, paddingBottom: glyphSize * 0.05 }}
        >
          <Glyph letter={letter} size={glyphSize} />
          {/* The line keeps its height before the answer, so the cards do not jump. */}
          <ThemedText weight="black" color={isMarked ? tone : 'secondary'} maxScale={FIXED_SHAPE_MAX_SCALE}>
            {status === 'open' ? ' ' : letter.reading}
          </ThemedText>
        </View>
      ) : (
        <ThemedText size={24} weight="black" color={isMarked ? tone : 'primary'} className="py-3.5">
          {letter.reading}
        </ThemedText>
      )}
      {isMarked && (
        <View className="absolute right-2.5 top-2.5">
          <Icon name={status === 'right' ? 'circle-check' : 'circle-xmark'} size={22} color={tone} />
        </View>
      )}
    </PressableSurface>
  )
}
