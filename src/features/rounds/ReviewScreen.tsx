import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import type { Action } from '@/components/ActionPair'
import { Button } from '@/components/Button'
import { EmptyState } from '@/components/EmptyState'
import { PaperTile } from '@/components/PaperTile'
import { ScreenLayout } from '@/components/ScreenLayout'
import { findNextReviewDate, getDueLetters, REVIEW_SESSION_LIMIT } from '@/domain/letterQueues'
import { getLetter } from '@/domain/letters'
import type { LocalDate } from '@/domain/localDate'
import { createExercises } from '@/domain/practiceSession'
import { CloseButton } from '@/features/navigation/BackButton'
import { useDateFormatter } from '@/i18n/useDateFormatter'
import { useFocusedState } from '@/providers/contexts'
import type { LearnerData } from '@/stores/learnerState'
import { useRound } from './useRound'
import { WritingRound } from './WritingRound'

function getNextBatch({ progress, today }: LearnerData) {
  return getDueLetters(progress.letterStats, today).slice(0, REVIEW_SESSION_LIMIT)
}

function EmptyReview({ nextDate }: { nextDate: LocalDate | undefined }) {
  const { t } = useTranslation()
  const formatDate = useDateFormatter()
  const status = nextDate ? 'nothingDue' : 'nothingDrawn'
  const badge = nextDate
    ? ({ icon: 'check', tone: 'green' } as const)
    : ({ icon: 'pen-nib', tone: 'blue' } as const)
  return (
    <ScreenLayout
      header={<CloseButton />}
      footer={<Button label={t(`review.${status}.action`)} onPress={() => router.replace('/session')} />}
    >
      <EmptyState
        picture={<PaperTile letter={getLetter(nextDate ? 'hira_yo' : 'hira_a')} size={140} badge={badge} />}
        title={t(`review.${status}.title`)}
        message={t(`review.${status}.message`, { date: nextDate && formatDate(nextDate, 'dayAndMonth') })}
      />
    </ScreenLayout>
  )
}

export function ReviewScreen() {
  const { t } = useTranslation()
  const formatDate = useDateFormatter()
  const state = useFocusedState()
  const { roundKey, items, restartRound } = useRound((current) =>
    createExercises(getNextBatch(current), 'review'),
  )
  const nextDate = findNextReviewDate(state.progress.letterStats)
  if (items.length === 0 || !nextDate) return <EmptyReview nextDate={nextDate} />

  const count = getNextBatch(state).length
  const nextBatchAction: Action = {
    label: t('review.nextBatch', { count }),
    icon: 'forward',
    onPress: restartRound,
  }
  return (
    <WritingRound
      key={roundKey}
      mode="review"
      exercises={items}
      repeatAction={count > 0 ? nextBatchAction : undefined}
      note={count > 0 ? undefined : t('review.finished', { date: formatDate(nextDate, 'dayAndMonth') })}
    />
  )
}
