import type { UnlockedAchievements } from './achievements'
import type { Attempt } from './attempt'
import {
  addDayPoint,
  getTodayProgress,
  putDailyProgress,
  setDayGoal,
  type DailyHistory,
  type DailyProgress,
  type PointSource,
} from './dailyProgress'
import type { FlashcardRound } from './flashcardRound'
import { addAttemptToStat, type LetterStats } from './letterStats'
import type { LocalDate } from './localDate'

export type WritingGame = 'memory' | 'listening'

export type GameStats = {
  completedRounds: Record<WritingGame | 'flashcards', number>
  bestFlashcardScore: number
}

/** The totals that every screen and achievement reads. */
export type Progress = {
  letterStats: LetterStats
  dailyHistory: DailyHistory
  gameStats: GameStats
  achievements: UnlockedAchievements
}

export const EMPTY_PROGRESS: Progress = {
  letterStats: {},
  dailyHistory: [],
  gameStats: { completedRounds: { memory: 0, listening: 0, flashcards: 0 }, bestFlashcardScore: 0 },
  achievements: {},
}

function addGoalPoint(history: DailyHistory, today: LocalDate, dailyGoal: number, source: PointSource) {
  return putDailyProgress(history, addDayPoint(getTodayProgress(history, today, dailyGoal), source))
}

export function recordAttempt(progress: Progress, attempt: Attempt, dailyGoal: number): Progress {
  const stat = addAttemptToStat(progress.letterStats[attempt.letterId], attempt)
  return {
    ...progress,
    letterStats: { ...progress.letterStats, [attempt.letterId]: stat },
    dailyHistory: addGoalPoint(progress.dailyHistory, attempt.localDate, dailyGoal, attempt.mode),
  }
}

function addCompletedRound(gameStats: GameStats, game: keyof GameStats['completedRounds']): GameStats {
  const { completedRounds } = gameStats
  return { ...gameStats, completedRounds: { ...completedRounds, [game]: completedRounds[game] + 1 } }
}

/** Earns no goal point: each attempt of the round has already earned its own. */
export function recordWritingRound(progress: Progress, game: WritingGame): Progress {
  return { ...progress, gameStats: addCompletedRound(progress.gameStats, game) }
}

export function recordFlashcardRound(progress: Progress, round: FlashcardRound, dailyGoal: number): Progress {
  const bestFlashcardScore = Math.max(progress.gameStats.bestFlashcardScore, round.correct)
  return {
    ...progress,
    dailyHistory: addGoalPoint(progress.dailyHistory, round.localDate, dailyGoal, 'flashcards'),
    gameStats: { ...addCompletedRound(progress.gameStats, 'flashcards'), bestFlashcardScore },
  }
}

/** Writes the row of `today`, even at a count of 0, and no other row. */
export function recordGoal(progress: Progress, today: LocalDate, dailyGoal: number): Progress {
  const row = setDayGoal(getTodayProgress(progress.dailyHistory, today, dailyGoal), dailyGoal)
  return { ...progress, dailyHistory: putDailyProgress(progress.dailyHistory, row) }
}

/**
 * Gives `dailyGoal` to the latest row when that row is today's. They differ when the date has moved back,
 * the goal was changed, and the later date comes again. A revisited earlier row keeps its own goal, because
 * a goal never applies to dates before the one on which it was chosen.
 */
export function applyGoalToLatestRow(progress: Progress, today: LocalDate, dailyGoal: number): Progress {
  const latestRow: DailyProgress | undefined = progress.dailyHistory[progress.dailyHistory.length - 1]
  const isOutdated = latestRow?.localDate === today && latestRow.goalAtThatDay !== dailyGoal
  return isOutdated ? recordGoal(progress, today, dailyGoal) : progress
}

export function recordCelebration(progress: Progress, today: LocalDate, dailyGoal: number): Progress {
  const row = { ...getTodayProgress(progress.dailyHistory, today, dailyGoal), goalCelebrated: true }
  return { ...progress, dailyHistory: putDailyProgress(progress.dailyHistory, row) }
}
