import { useEffect, useEffectEvent } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Button } from '@/components/Button'
import { FeedbackPanel } from '@/components/FeedbackPanel'
import { ThemedText } from '@/components/ThemedText'
import type { Letter } from '@/domain/letters'
import { findLookAlikePair } from '@/domain/lookAlikes'
import { usePronunciation } from '@/features/writing/usePronunciation'
import { useAnnouncement } from '@/providers/contexts'

type AnswerPanelProps = { letter: Letter; chosenLetter: Letter; onContinue(): void }

export function AnswerPanel({ letter, chosenLetter, onContinue }: AnswerPanelProps) {
  const { t } = useTranslation()
  const isCorrect = chosenLetter === letter
  const tone = isCorrect ? 'green' : 'red'
  const pairKey = findLookAlikePair(letter, chosenLetter)
  const title = t(isCorrect ? 'flashcards.correct' : 'flashcards.incorrect')
  const verdict = t(isCorrect ? 'flashcards.correctMessage' : 'flashcards.incorrectMessage', {
    reading: letter.reading,
    chosenReading: chosenLetter.reading,
  })
  const message = pairKey ? `${verdict} ${t(`lookAlikes.${pairKey}`)}` : verdict
  useAnnouncement(`${title}. ${message}`)

  const autoplaySound = useEffectEvent(usePronunciation(letter).playIfSoundOn)
  useEffect(() => autoplaySound(), [])

  return (
    <FeedbackPanel tone={tone} actions={<Button label={t('common.continue')} onPress={onContinue} />}>
      <View>
        <ThemedText size={20} weight="black" color={tone}>
          {title}
        </ThemedText>
        <ThemedText size={14}>{message}</ThemedText>
      </View>
    </FeedbackPanel>
  )
}
