import { getRemainingCount, type DailyProgress } from './dailyProgress'
import { getDueLetters, getUndrawnLetters, rankDrawnLetters } from './letterQueues'
import type { Letter } from './letters'
import type { LetterStats } from './letterStats'
import type { LocalDate } from './localDate'

const EXTRA_SESSION_LENGTH = 5

/** `new` plays the demo and then shows the guide; `review`, `memory` and `listening` hide it. */
export type ExerciseKind = 'trace' | 'new' | 'review' | 'memory' | 'listening'
export type Exercise = { letter: Letter; kind: ExerciseKind }

export function getSessionLength(todayProgress: DailyProgress): number {
  return getRemainingCount(todayProgress) || EXTRA_SESSION_LENGTH
}

export function createExercises(letters: Letter[], kind: ExerciseKind): Exercise[] {
  return letters.map((letter) => ({ letter, kind }))
}

/** Due reviews, then undrawn letters in gojūon order, then the weakest and least recent. No letter repeats. */
export function planPracticeSession(letterStats: LetterStats, today: LocalDate, length: number): Exercise[] {
  const dueLetters = getDueLetters(letterStats, today)
  const weakLetters = rankDrawnLetters(letterStats, today).filter((letter) => !dueLetters.includes(letter))
  return [
    ...createExercises(dueLetters, 'review'),
    ...createExercises(getUndrawnLetters(letterStats), 'new'),
    ...createExercises(weakLetters, 'trace'),
  ].slice(0, length)
}
