import type { Attempt } from './attempt'
import { LETTERS, type Letter } from './letters'
import { addDays, type LocalDate } from './localDate'

export const MASTERY_SCORE = 85
export const PASSING_SCORE = 60

export type ReviewIntervalDays = 1 | 3 | 7

export type LetterStat = {
  letterId: string
  timesDrawn: number
  bestScore: number
  scoreSum: number
  lastScore: number
  /** ISO instant. */
  lastDrawnAt: string
  reviewIntervalDays: ReviewIntervalDays
  nextReviewDate: LocalDate
}

/** Keyed by letterId. A letter that was never drawn has no entry, which differs from a best score of 0. */
export type LetterStats = Partial<Record<string, LetterStat>>

export type DrawnLetter = { letter: Letter; stat: LetterStat }

function getReviewIntervalDays(score: number): ReviewIntervalDays {
  if (score >= MASTERY_SCORE) return 7
  return score >= PASSING_SCORE ? 3 : 1
}

export function addAttemptToStat(stat: LetterStat | undefined, attempt: Attempt): LetterStat {
  const reviewIntervalDays = getReviewIntervalDays(attempt.score)
  return {
    letterId: attempt.letterId,
    timesDrawn: (stat?.timesDrawn ?? 0) + 1,
    bestScore: Math.max(stat?.bestScore ?? 0, attempt.score),
    scoreSum: (stat?.scoreSum ?? 0) + attempt.score,
    lastScore: attempt.score,
    lastDrawnAt: attempt.createdAt,
    reviewIntervalDays,
    nextReviewDate: addDays(attempt.localDate, reviewIntervalDays),
  }
}

/** Returns the mean score, rounded, or 0 for a letter that was never drawn. */
export function getAverageScore(stat: LetterStat | undefined): number {
  return stat ? Math.round(stat.scoreSum / stat.timesDrawn) : 0
}

export function isMastered(stat: LetterStat | undefined): boolean {
  return stat !== undefined && stat.bestScore >= MASTERY_SCORE
}

export function countMastered(letterStats: LetterStats, letters: Letter[]): number {
  return letters.filter((letter) => isMastered(letterStats[letter.id])).length
}

/** Returns those of `letters` that have a stat, in their given order. */
export function getDrawnLetters(letterStats: LetterStats, letters: Letter[] = LETTERS): DrawnLetter[] {
  return letters.flatMap((letter) => {
    const stat = letterStats[letter.id]
    return stat ? [{ letter, stat }] : []
  })
}
