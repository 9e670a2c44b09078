import { useTranslation } from 'react-i18next'
import type { Action } from '@/components/ActionPair'
import { GAME_ROUND_LENGTH, pickGameLetters } from '@/domain/letterQueues'
import { LETTERS, type Letter } from '@/domain/letters'
import { createExercises } from '@/domain/practiceSession'
import type { WritingGame } from '@/domain/progress'
import { shuffleItems } from '@/domain/random'
import { useServices } from '@/providers/contexts'
import { useRound } from './useRound'
import { WritingRound } from './WritingRound'

export function GameRound({ game, letters }: { game: WritingGame; letters: Letter[] }) {
  const { t } = useTranslation()
  const { random } = useServices()
  const { roundKey, items, restartRound } = useRound(({ progress, today }) => {
    const roundLetters = pickGameLetters(progress.letterStats, today, GAME_ROUND_LENGTH, letters)
    // In gojūon order a listener could guess the next letter.
    return createExercises(game === 'listening' ? shuffleItems(roundLetters, random) : roundLetters, game)
  })
  const repeatAction: Action = { label: t('round.playAgain'), icon: 'rotate-left', onPress: restartRound }
  return <WritingRound key={roundKey} mode={game} exercises={items} repeatAction={repeatAction} />
}

export function MemoryScreen() {
  return <GameRound game="memory" letters={LETTERS} />
}
