import { usePreventRemove } from 'expo-router'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ConfirmSheet } from '@/components/ConfirmSheet'
import { ScreenFrame } from '@/components/ScreenLayout'
import type { FlashcardAnswer } from '@/domain/flashcardRound'
import { answerQuestion, createFlashcardQuestions, type FlashcardQuestion } from '@/domain/flashcards'
import type { Letter } from '@/domain/letters'
import { RoundHeader } from '@/features/rounds/RoundHeader'
import { useRound } from '@/features/rounds/useRound'
import { useLearnerActions, useServices } from '@/providers/contexts'
import { FlashcardSummary } from './FlashcardSummary'
import { QuestionView } from './QuestionView'

/** Asks before any way of leaving, Android's back button included, while answers would be lost. */
function LeaveConfirmation({ hasUnsavedAnswers }: { hasUnsavedAnswers: boolean }) {
  const { t } = useTranslation()
  const [blockedNavigation, setBlockedNavigation] = useState<{ repeat(): void } | null>(null)
  const [isConfirmed, setIsConfirmed] = useState(false)
  usePreventRemove(hasUnsavedAnswers && !isConfirmed, setBlockedNavigation)

  if (!blockedNavigation || isConfirmed) return null
  return (
    <ConfirmSheet
      title={t('flashcards.leave.title')}
      message={t('flashcards.leave.message')}
      confirmLabel={t('flashcards.leave.confirm')}
      cancelLabel={t('flashcards.leave.cancel')}
      onConfirm={() => {
        setIsConfirmed(true)
        blockedNavigation.repeat()
      }}
      onCancel={() => setBlockedNavigation(null)}
    />
  )
}

function FlashcardRound({ questions, onRestart }: { questions: FlashcardQuestion[]; onRestart(): void }) {
  const { haptics } = useServices()
  const { completeFlashcardRound } = useLearnerActions()
  const [index, setIndex] = useState(0)
  const [answers, setAnswers] = useState<FlashcardAnswer[]>([])

  function addAnswer(choice: Letter) {
    const answer = answerQuestion(questions[index], choice)
    const nextAnswers = [...answers, answer]
    setAnswers(nextAnswers)
    if (answer.correct) haptics.playTap()
    if (nextAnswers.length === questions.length) completeFlashcardRound(nextAnswers)
  }

  if (index === questions.length) return <FlashcardSummary answers={answers} onRestart={onRestart} />
  return (
    <ScreenFrame
      header={<RoundHeader index={index} completedCount={answers.length} total={questions.length} />}
    >
      <QuestionView
        key={index}
        question={questions[index]}
        answer={answers[index]}
        onChoose={addAnswer}
        onContinue={() => setIndex(index + 1)}
      />
      <LeaveConfirmation hasUnsavedAnswers={answers.length > 0 && answers.length < questions.length} />
    </ScreenFrame>
  )
}

export function FlashcardsScreen() {
  const { random } = useServices()
  const { roundKey, items, restartRound } = useRound(({ progress, today }) =>
    createFlashcardQuestions(progress.letterStats, today, random),
  )
  return <FlashcardRound key={roundKey} questions={items} onRestart={restartRound} />
}
