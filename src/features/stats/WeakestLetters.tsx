import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'
import { Button } from '@/components/Button'
import { Glyph } from '@/components/Glyph'
import { PaperTile } from '@/components/PaperTile'
import { Surface } from '@/components/Surface'
import { ThemedText } from '@/components/ThemedText'
import { getWeakestLetters } from '@/domain/letterQueues'
import { LETTERS } from '@/domain/letters'
import { getAverageScore, type DrawnLetter, type LetterStats } from '@/domain/letterStats'
import { openLetter } from '@/features/letters/letterNavigation'
import { getLetterLabel } from '@/i18n/letterLabels'
import { getScoreTone } from '@/theme/getScoreTone'
import { useTheme } from '@/theme/ThemeProvider'
import { FIXED_SHAPE_MAX_SCALE, useLayout } from '@/theme/useLayout'

function WeakLetterTile({ letter, stat }: DrawnLetter) {
  const { t } = useTranslation()
  const average = getAverageScore(stat)
  const tone = getScoreTone(average)
  return (
    <Pressable
      role="button"
      aria-label={`${getLetterLabel(t, letter)}, ${t('letter.average')} ${average}`}
      onPress={() => openLetter(letter)}
      className="max-w-[20%] flex-1 active:opacity-60"
    >
      <View
        className="items-center rounded-2xl py-1.5"
        style={{ backgroundColor: useTheme().tones[tone].tint }}
      >
        <Glyph letter={letter} size={40} />
        <ThemedText size={12} color="secondary" maxScale={FIXED_SHAPE_MAX_SCALE}>
          {letter.reading}
        </ThemedText>
        <ThemedText size={14} weight="black" color={tone} maxScale={FIXED_SHAPE_MAX_SCALE}>
          {average}
        </ThemedText>
      </View>
    </Pressable>
  )
}

export function WeakestLetters({ letterStats }: { letterStats: LetterStats }) {
  const { t } = useTranslation()
  const { isStacked } = useLayout()
  const weakestLetters = getWeakestLetters(letterStats)
  return (
    <Surface className="gap-2.5 p-3.5">
      <ThemedText role="heading" weight="black">
        {t('stats.weakest')}
      </ThemedText>
      {weakestLetters.length > 0 ? (
        <View className="flex-row gap-2">
          {weakestLetters.map((entry) => (
            <WeakLetterTile key={entry.letter.id} {...entry} />
          ))}
        </View>
      ) : (
        <>
          <View className={`gap-3 ${isStacked ? '' : 'flex-row items-center'}`}>
            <PaperTile letter={LETTERS[0]} size={60} />
            <ThemedText size={14} color="secondary" className="shrink">
              {t('stats.weakestEmpty')}
            </ThemedText>
          </View>
          <Button label={t('review.nothingDrawn.action')} onPress={() => router.navigate('/session')} />
        </>
      )}
    </Surface>
  )
}
