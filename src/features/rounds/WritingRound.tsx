import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ActionPair, type Action } from '@/components/ActionPair'
import { ScreenFrame } from '@/components/ScreenLayout'
import type { Exercise } from '@/domain/practiceSession'
import { isPraised, type ExerciseResult } from '@/features/writing/exerciseResult'
import { WritingExercise } from '@/features/writing/WritingExercise'
import { useLearnerActions } from '@/providers/contexts'
import { RoundHeader } from './RoundHeader'
import { WritingSummary, type WritingSummaryProps } from './WritingSummary'

type WritingRoundProps = Omit<WritingSummaryProps, 'results'> & { exercises: Exercise[] }

/**
 * Takes one turn per exercise, then shows the summary. Each letter is saved when it is scored.
 * A retry uses up a turn, so a session always earns exactly the count that it promised.
 */
export function WritingRound({ exercises, ...summaryProps }: WritingRoundProps) {
  const { mode } = summaryProps
  const { t } = useTranslation()
  const { completeWritingRound } = useLearnerActions()
  const [turnIndex, setTurnIndex] = useState(0)
  const [exerciseIndex, setExerciseIndex] = useState(0)
  const [results, setResults] = useState<ExerciseResult[]>([])
  const exercise = exercises[exerciseIndex]
  const isLastTurn = turnIndex === exercises.length - 1

  function addResult(result: ExerciseResult) {
    setResults([...results, result])
    if (isLastTurn && (mode === 'memory' || mode === 'listening')) completeWritingRound(mode)
  }

  function renderActions(result: ExerciseResult, clearPad: () => void) {
    function continueRound() {
      setTurnIndex(turnIndex + 1)
      setExerciseIndex(exerciseIndex + 1)
    }
    function retryLetter() {
      setTurnIndex(turnIndex + 1)
      clearPad()
    }
    // Games and reviews test recall, which a second try at the revealed letter would not.
    const canRetry =
      (exercise.kind === 'new' || exercise.kind === 'trace') && !isLastTurn && !isPraised(result)
    const retry: Action = { label: t('common.tryAgain'), icon: 'rotate-left', onPress: retryLetter }
    return (
      <ActionPair
        primary={{ label: t('common.continue'), onPress: continueRound }}
        secondary={canRetry ? retry : undefined}
      />
    )
  }

  if (turnIndex === exercises.length) return <WritingSummary {...summaryProps} results={results} />
  return (
    <ScreenFrame
      header={<RoundHeader index={turnIndex} completedCount={results.length} total={exercises.length} />}
    >
      <WritingExercise exercise={exercise} onScored={addResult} renderActions={renderActions} />
    </ScreenFrame>
  )
}
