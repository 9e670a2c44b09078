import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'
import { Glyph } from '@/components/Glyph'
import { ThemedText } from '@/components/ThemedText'
import type { Letter } from '@/domain/letters'
import { getAverageScore, type LetterStat } from '@/domain/letterStats'
import { openLetter } from '@/features/letters/letterNavigation'
import { getLetterLabel } from '@/i18n/letterLabels'
import { getScoreTone } from '@/theme/getScoreTone'
import { useLayout } from '@/theme/useLayout'

type StatsRowProps = { letter: Letter; stat: LetterStat | undefined }

export const StatsRow = memo(function StatsRow({ letter, stat }: StatsRowProps) {
  const { t } = useTranslation()
  const { isStacked } = useLayout()
  const cells = (
    [
      { column: 'timesDrawn', value: stat?.timesDrawn ?? 0, color: 'primary' },
      { column: 'best', value: stat?.bestScore ?? 0, color: getScoreTone(stat?.bestScore ?? 0) },
      { column: 'average', value: getAverageScore(stat), color: 'primary' },
    ] as const
  ).map((cell) => ({ ...cell, text: `${t(`stats.columns.${cell.column}`)} ${cell.value}` }))

  return (
    <View className="border-x-2 border-border bg-card px-3.5">
      <Pressable
        role="button"
        aria-label={[getLetterLabel(t, letter), ...cells.map(({ text }) => text)].join(', ')}
        onPress={() => openLetter(letter)}
        className={`min-h-[52px] border-t border-border py-1 active:opacity-60 ${isStacked ? '' : 'flex-row items-center'}`}
      >
        <View className={`flex-row items-center gap-2.5 ${isStacked ? '' : 'flex-1'}`}>
          <Glyph letter={letter} size={36} />
          <ThemedText weight="black">{letter.reading}</ThemedText>
        </View>
        {cells.map(({ column, value, color, text }) => (
          <ThemedText
            key={column}
            size={isStacked ? 14 : 16}
            weight={stat && column === 'best' ? 'black' : 'bold'}
            color={stat ? color : 'secondary'}
            className={isStacked ? '' : 'flex-1 text-right'}
          >
            {isStacked ? text : value}
          </ThemedText>
        ))}
      </Pressable>
    </View>
  )
})
