import { useTranslation } from 'react-i18next'
import type { Action } from '@/components/ActionPair'
import { Chip } from '@/components/Chip'
import { ListSection } from '@/components/ListSection'
import { ProgressBar } from '@/components/ProgressBar'
import { ThemedText } from '@/components/ThemedText'
import type { AttemptMode } from '@/domain/attempt'
import { getLetter } from '@/domain/letters'
import { MASTERY_SCORE } from '@/domain/letterStats'
import { hasFault, type ExerciseResult } from '@/features/writing/exerciseResult'
import { useLearnerStore } from '@/providers/contexts'
import { getScoreTone } from '@/theme/getScoreTone'
import { LetterRow } from './LetterRow'
import { RoundSummary } from './RoundSummary'

export type WritingSummaryProps = {
  mode: AttemptMode
  results: ExerciseResult[]
  repeatAction?: Action
  /** A status line to show above the scores. */
  note?: string
}

export function WritingSummary({ mode, results, repeatAction, note }: WritingSummaryProps) {
  const { t } = useTranslation()
  const today = useLearnerStore((state) => state.today)
  const attempts = results.map(({ attempt }) => attempt)
  const average = Math.round(attempts.reduce((sum, { score }) => sum + score, 0) / attempts.length)
  return (
    <RoundSummary
      source={mode}
      subtitle={t('round.average', { mode: t(`modes.${mode}`), average })}
      isExcellent={average >= MASTERY_SCORE && !results.some(hasFault)}
      pointCount={attempts.filter(({ localDate }) => localDate === today).length}
      repeatAction={repeatAction}
    >
      {note && <Chip icon="calendar-check" tone="green" label={note} />}
      <ListSection>
        {attempts.map(({ id, letterId, score }) => (
          <LetterRow key={id} letter={getLetter(letterId)} detail={t('result.score', { score })}>
            <ProgressBar fraction={score / 100} tone={getScoreTone(score)} className="flex-1" />
            <ThemedText weight="black" color={getScoreTone(score)} className="min-w-8 text-right">
              {score}
            </ThemedText>
          </LetterRow>
        ))}
      </ListSection>
      <ThemedText size={14} color="secondary" className="text-center">
        {t('round.practiceTip')}
      </ThemedText>
    </RoundSummary>
  )
}
