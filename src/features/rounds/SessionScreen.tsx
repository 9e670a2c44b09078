import { getSessionLength, planPracticeSession } from '@/domain/practiceSession'
import { selectTodayProgress } from '@/stores/selectors'
import { useRound } from './useRound'
import { WritingRound } from './WritingRound'

/** The goal card's session: exactly what is left of today's goal. */
export function SessionScreen() {
  const { items } = useRound((state) =>
    planPracticeSession(
      state.progress.letterStats,
      state.today,
      getSessionLength(selectTodayProgress(state)),
    ),
  )
  return <WritingRound mode="trace" exercises={items} />
}
