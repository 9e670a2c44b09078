import { router, useLocalSearchParams } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { ProgressBar } from '@/components/ProgressBar'
import { ScreenLayout } from '@/components/ScreenLayout'
import { ScreenTitle } from '@/components/ScreenTitle'
import { SegmentedControl } from '@/components/SegmentedControl'
import { ThemedText } from '@/components/ThemedText'
import { GOJUON_ROWS } from '@/domain/gojuon'
import { LETTERS_BY_SCRIPT, SCRIPTS } from '@/domain/letters'
import { countMastered } from '@/domain/letterStats'
import { useFocusedState } from '@/providers/contexts'
import { useLayout } from '@/theme/useLayout'
import { LetterCell } from './LetterCell'

export function AlphabetsScreen() {
  const { t } = useTranslation()
  const { isStacked, width } = useLayout()
  const { letterStats } = useFocusedState().progress
  const script = useLocalSearchParams().script === 'katakana' ? 'katakana' : 'hiragana'
  const letters = LETTERS_BY_SCRIPT[script]
  const masteredCount = countMastered(letterStats, letters)

  return (
    <ScreenLayout header={<ScreenTitle title={t('tabs.alphabets')} />}>
      <SegmentedControl
        values={SCRIPTS}
        selectedValue={script}
        getLabel={(value) => t(`scripts.${value}`)}
        onSelect={(value) => router.setParams({ script: value })}
      />
      <View className={isStacked ? 'gap-1' : 'flex-row items-center gap-3'}>
        <ProgressBar fraction={masteredCount / letters.length} className={isStacked ? '' : 'flex-1'} />
        <ThemedText size={14} color="secondary">
          {t('alphabets.mastered', { masteredCount, total: letters.length })}
        </ThemedText>
      </View>
      <View className="gap-2">
        {GOJUON_ROWS.map((readings) => (
          <View key={readings[0]} className={`flex-row ${width < 360 ? 'gap-1' : 'gap-2'}`}>
            {readings.map((reading, columnIndex) => {
              const letter = letters.find((candidate) => candidate.reading === reading)
              return (
                <View key={columnIndex} className="flex-1">
                  {letter && <LetterCell letter={letter} stat={letterStats[letter.id]} />}
                </View>
              )
            })}
          </View>
        ))}
      </View>
    </ScreenLayout>
  )
}
