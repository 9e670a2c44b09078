import { LETTERS, type Letter } from './letters'
import { getAverageScore, getDrawnLetters, type DrawnLetter, type LetterStats } from './letterStats'
import { getDaysBetween, type LocalDate } from './localDate'

export const REVIEW_SESSION_LIMIT = 20
export const GAME_ROUND_LENGTH = 5
const WEAKEST_LETTER_COUNT = 5
/** In games, each day without practice counts like this many points off a letter's average. */
const POINTS_PER_IDLE_DAY = 3
/** A letter written today ranks after the others, so that consecutive rounds differ. */
const DRAWN_TODAY_POINTS = 30

const getLetters = (entries: DrawnLetter[]) => entries.map(({ letter }) => letter)
const compareText = (a: string, b: string) => Number(a > b) - Number(a < b)

export function getUndrawnLetters(letterStats: LetterStats, letters: Letter[] = LETTERS): Letter[] {
  return letters.filter((letter) => !letterStats[letter.id])
}

/** Ordered by due date. The sort is stable, so ties keep the script and gojūon order. */
export function getDueLetters(letterStats: LetterStats, today: LocalDate): Letter[] {
  const dueEntries = getDrawnLetters(letterStats).filter(({ stat }) => stat.nextReviewDate <= today)
  return getLetters(dueEntries.sort((a, b) => compareText(a.stat.nextReviewDate, b.stat.nextReviewDate)))
}

/** Returns undefined when nothing has been drawn. */
export function findNextReviewDate(letterStats: LetterStats): LocalDate | undefined {
  return getDrawnLetters(letterStats)
    .map(({ stat }) => stat.nextReviewDate)
    .sort()[0]
}

export function getWeakestLetters(letterStats: LetterStats): DrawnLetter[] {
  return getDrawnLetters(letterStats)
    .sort((a, b) => getAverageScore(a.stat) - getAverageScore(b.stat))
    .slice(0, WEAKEST_LETTER_COUNT)
}

/** Returns the drawn ones of `letters`, weakest and least recent first. */
export function rankDrawnLetters(letterStats: LetterStats, today: LocalDate, letters = LETTERS): Letter[] {
  const ranked = getDrawnLetters(letterStats, letters).map(({ letter, stat }) => {
    const idleDays = stat.reviewIntervalDays - getDaysBetween(today, stat.nextReviewDate)
    const recencyPoints = idleDays <= 0 ? DRAWN_TODAY_POINTS : -idleDays * POINTS_PER_IDLE_DAY
    return { letter, stat, adjustedScore: getAverageScore(stat) + recencyPoints }
  })
  return getLetters(
    ranked.sort(
      (a, b) => a.adjustedScore - b.adjustedScore || compareText(a.stat.lastDrawnAt, b.stat.lastDrawnAt),
    ),
  )
}

/** Returns `letterCount` distinct letters: drawn ones first, filled up with the next undrawn ones. */
export function pickGameLetters(
  letterStats: LetterStats,
  today: LocalDate,
  letterCount: number,
  letters = LETTERS,
) {
  const candidates = [
    ...rankDrawnLetters(letterStats, today, letters),
    ...getUndrawnLetters(letterStats, letters),
  ]
  return candidates.slice(0, letterCount)
}
