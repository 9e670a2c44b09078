import { router } from 'expo-router'
import { useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ActionPair, type Action } from '@/components/ActionPair'
import { getNextLetter, type Letter } from '@/domain/letters'
import type { Exercise } from '@/domain/practiceSession'
import { GoalCelebration } from '@/features/goal/GoalCelebration'
import { isPraised, type ExerciseResult } from '@/features/writing/exerciseResult'
import { WritingExercise } from '@/features/writing/WritingExercise'
import { useStateReader } from '@/providers/contexts'
import { selectIsCelebrationDue } from '@/stores/selectors'

/** Free tracing of the route's letter, with Try again and Next letter. */
export function TraceExercise({ letter, isEmbedded }: { letter: Letter; isEmbedded?: boolean }) {
  const { t } = useTranslation()
  const readState = useStateReader()
  const [firstLetter] = useState(letter)
  const [deferredAction, setDeferredAction] = useState<(() => void) | null>(null)

  // The learner has just seen the first letter in detail. An undrawn one reached by Next letter needs its demo.
  const exercise = useMemo((): Exercise => {
    const isNew = letter !== firstLetter && !readState().progress.letterStats[letter.id]
    return { letter, kind: isNew ? 'new' : 'trace' }
  }, [firstLetter, letter, readState])

  function openNextLetter() {
    const nextLetter = getNextLetter(letter)
    if (nextLetter) router.setParams({ letterId: nextLetter.id })
    else router.dismissTo({ pathname: '/alphabets', params: { script: letter.script } })
  }

  function closeCelebration() {
    setDeferredAction(null)
    deferredAction?.()
  }

  function renderActions(result: ExerciseResult, clearPad: () => void) {
    // The celebration waits until the learner has read the result.
    const leaveResult = (action: () => void) => () => {
      if (selectIsCelebrationDue(readState())) setDeferredAction(() => action)
      else action()
    }
    const retry: Action = { label: t('common.tryAgain'), icon: 'rotate-left', onPress: leaveResult(clearPad) }
    const next: Action = {
      label: t('pad.nextLetter'),
      icon: 'arrow-right',
      onPress: leaveResult(openNextLetter),
    }
    return isPraised(result) ? (
      <ActionPair primary={next} secondary={retry} />
    ) : (
      <ActionPair primary={retry} secondary={next} />
    )
  }

  return (
    <>
      <WritingExercise exercise={exercise} isEmbedded={isEmbedded} renderActions={renderActions} />
      {deferredAction && <GoalCelebration onClose={closeCelebration} />}
    </>
  )
}
