import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/Button'
import { ScreenFrame } from '@/components/ScreenLayout'
import type { Attempt } from '@/domain/attempt'
import type { Exercise } from '@/domain/practiceSession'
import { WritingExercise } from '@/features/writing/WritingExercise'
import { useLearnerActions } from '@/providers/contexts'
import { RoundHeader } from './RoundHeader'
import { WritingSummary, type WritingSummaryProps } from './WritingSummary'

type WritingRoundProps = Omit<WritingSummaryProps, 'attempts'> & { exercises: Exercise[] }

/** Runs `exercises` in order, then the summary. Each letter is saved when it is scored. */
export function WritingRound({ exercises, ...summaryProps }: WritingRoundProps) {
  const { mode } = summaryProps
  const { t } = useTranslation()
  const { completeWritingRound } = useLearnerActions()
  const [index, setIndex] = useState(0)
  const [attempts, setAttempts] = useState<Attempt[]>([])

  function addAttempt(attempt: Attempt) {
    setAttempts([...attempts, attempt])
    const isLast = index === exercises.length - 1
    if (isLast && (mode === 'memory' || mode === 'listening')) completeWritingRound(mode)
  }

  if (index === exercises.length) return <WritingSummary {...summaryProps} attempts={attempts} />
  return (
    <ScreenFrame
      header={<RoundHeader index={index} completedCount={attempts.length} total={exercises.length} />}
    >
      <WritingExercise
        exercise={exercises[index]}
        onScored={addAttempt}
        renderActions={() => <Button label={t('common.continue')} onPress={() => setIndex(index + 1)} />}
      />
    </ScreenFrame>
  )
}
