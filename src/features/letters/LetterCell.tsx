import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Glyph } from '@/components/Glyph'
import { PressableSurface } from '@/components/PressableSurface'
import { ThemedText } from '@/components/ThemedText'
import type { Letter } from '@/domain/letters'
import { isMastered, type LetterStat } from '@/domain/letterStats'
import { getLetterLabel } from '@/i18n/letterLabels'
import { getScoreTone } from '@/theme/getScoreTone'
import { useTheme } from '@/theme/ThemeProvider'
import { useLayout } from '@/theme/useLayout'
import { openLetter } from './letterNavigation'

const CELL_MAX_SCALE = 1.6

type LetterCellProps = { letter: Letter; stat: LetterStat | undefined }

export const LetterCell = memo(function LetterCell({ letter, stat }: LetterCellProps) {
  const { t } = useTranslation()
  const { tones } = useTheme()
  const { isTablet } = useLayout()
  const status = stat ? t('alphabets.bestScore', { score: stat.bestScore }) : t('letter.neverDrawn')
  const textProps = { size: isTablet ? 14 : 12, maxScale: CELL_MAX_SCALE } as const
  return (
    <PressableSurface
      label={`${getLetterLabel(t, letter)}, ${status}`}
      variant={isMastered(stat) ? 'outlined' : 'card'}
      tone="green"
      radius={16}
      edgeWidth={4}
      onPress={() => openLetter(letter)}
      className="grow"
      contentClassName="items-center pb-1.5 pt-1"
    >
      <Glyph letter={letter} size={isTablet ? 60 : 44} />
      <View className="flex-row flex-wrap items-center justify-center gap-x-1">
        <ThemedText {...textProps} color="secondary">
          {letter.reading}
        </ThemedText>
        {stat && (
          <View
            className="rounded-full px-1"
            style={{ backgroundColor: tones[getScoreTone(stat.bestScore)].tint }}
          >
            <ThemedText {...textProps} weight="black" color={getScoreTone(stat.bestScore)}>
              {stat.bestScore}
            </ThemedText>
          </View>
        )}
      </View>
    </PressableSurface>
  )
})
