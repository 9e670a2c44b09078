import { useTranslation } from 'react-i18next'
import { ListSection } from '@/components/ListSection'
import { ThemedText } from '@/components/ThemedText'
import type { FlashcardAnswer } from '@/domain/flashcardRound'
import { getLetter } from '@/domain/letters'
import { LetterRow } from '@/features/rounds/LetterRow'
import { RoundSummary } from '@/features/rounds/RoundSummary'
import { useLearnerStore } from '@/providers/contexts'

const MAX_EXCELLENT_MISSES = 1

export function FlashcardSummary({ answers, onRestart }: { answers: FlashcardAnswer[]; onRestart(): void }) {
  const { t } = useTranslation()
  const isFromToday = useLearnerStore(
    ({ flashcardRounds, today }) => flashcardRounds[flashcardRounds.length - 1]?.localDate === today,
  )
  const misses = answers.filter((answer) => !answer.correct)
  return (
    <RoundSummary
      source="flashcards"
      subtitle={t('flashcards.summary', { correct: answers.length - misses.length, total: answers.length })}
      isExcellent={misses.length <= MAX_EXCELLENT_MISSES}
      pointCount={isFromToday ? 1 : 0}
      repeatAction={{ label: t('round.playAgain'), icon: 'rotate-left', onPress: onRestart }}
    >
      {misses.length > 0 && (
        <>
          <ThemedText role="heading" weight="black" className="px-1">
            {t('flashcards.missed')}
          </ThemedText>
          <ListSection>
            {misses.map(({ letterId, chosenId }) => {
              const detail = t('flashcards.picked', { reading: getLetter(chosenId).reading })
              return (
                <LetterRow key={letterId} letter={getLetter(letterId)} detail={detail}>
                  <ThemedText size={14} color="secondary" className="flex-1 text-right">
                    {detail}
                  </ThemedText>
                </LetterRow>
              )
            })}
          </ListSection>
        </>
      )}
    </RoundSummary>
  )
}
