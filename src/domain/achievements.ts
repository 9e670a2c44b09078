import { countGoalsMet, getPracticeDates } from './dailyProgress'
import { LETTERS, LETTERS_BY_SCRIPT } from './letters'
import { countMastered, getDrawnLetters } from './letterStats'
import type { LocalDate } from './localDate'
import type { Progress } from './progress'
import { getStreak } from './streak'

const { hiragana, katakana } = LETTERS_BY_SCRIPT

const METRICS = {
  attemptCount: ({ letterStats }) =>
    getDrawnLetters(letterStats).reduce((sum, { stat }) => sum + stat.timesDrawn, 0),
  bestScore: ({ letterStats }) =>
    Math.max(0, ...getDrawnLetters(letterStats).map(({ stat }) => stat.bestScore)),
  longestStreak: ({ dailyHistory }, today) => getStreak(getPracticeDates(dailyHistory), today).longest,
  goalsMet: ({ dailyHistory }) => countGoalsMet(dailyHistory),
  reviewCount: ({ dailyHistory }) => dailyHistory.reduce((sum, row) => sum + row.counts.review, 0),
  memoryRounds: ({ gameStats }) => gameStats.completedRounds.memory,
  listeningRounds: ({ gameStats }) => gameStats.completedRounds.listening,
  flashcardRounds: ({ gameStats }) => gameStats.completedRounds.flashcards,
  bestFlashcardScore: ({ gameStats }) => gameStats.bestFlashcardScore,
  hiraganaDrawn: ({ letterStats }) => getDrawnLetters(letterStats, hiragana).length,
  katakanaDrawn: ({ letterStats }) => getDrawnLetters(letterStats, katakana).length,
  hiraganaMastered: ({ letterStats }) => countMastered(letterStats, hiragana),
  katakanaMastered: ({ letterStats }) => countMastered(letterStats, katakana),
  lettersMastered: ({ letterStats }) => countMastered(letterStats, LETTERS),
} satisfies Record<string, (progress: Progress, today: LocalDate) => number>

type Metric = keyof typeof METRICS

const RULES = [
  { id: 'firstLetter', metric: 'attemptCount', threshold: 1 },
  { id: 'attempts10', metric: 'attemptCount', threshold: 10 },
  { id: 'attempts100', metric: 'attemptCount', threshold: 100 },
  { id: 'attempts500', metric: 'attemptCount', threshold: 500 },
  { id: 'perfectScore', metric: 'bestScore', threshold: 100 },
  { id: 'firstReview', metric: 'reviewCount', threshold: 1 },
  { id: 'firstGoal', metric: 'goalsMet', threshold: 1 },
  { id: 'goals7', metric: 'goalsMet', threshold: 7 },
  { id: 'goals30', metric: 'goalsMet', threshold: 30 },
  { id: 'streak3', metric: 'longestStreak', threshold: 3 },
  { id: 'streak7', metric: 'longestStreak', threshold: 7 },
  { id: 'streak30', metric: 'longestStreak', threshold: 30 },
  { id: 'streak100', metric: 'longestStreak', threshold: 100 },
  { id: 'memoryPlayed', metric: 'memoryRounds', threshold: 1 },
  { id: 'listeningPlayed', metric: 'listeningRounds', threshold: 1 },
  { id: 'flashcardsPlayed', metric: 'flashcardRounds', threshold: 1 },
  { id: 'flashcardsPerfect', metric: 'bestFlashcardScore', threshold: 10 },
  { id: 'hiraganaMastered10', metric: 'hiraganaMastered', threshold: 10 },
  { id: 'hiraganaDrawn', metric: 'hiraganaDrawn', threshold: 46 },
  { id: 'hiraganaMastered46', metric: 'hiraganaMastered', threshold: 46 },
  { id: 'katakanaMastered10', metric: 'katakanaMastered', threshold: 10 },
  { id: 'katakanaDrawn', metric: 'katakanaDrawn', threshold: 46 },
  { id: 'katakanaMastered46', metric: 'katakanaMastered', threshold: 46 },
  { id: 'allMastered', metric: 'lettersMastered', threshold: 92 },
] as const

export type AchievementId = (typeof RULES)[number]['id']
export type Achievement = { id: AchievementId; metric: Metric; threshold: number }
export const ACHIEVEMENTS: readonly Achievement[] = RULES

/** `unlockedAt` is an ISO instant. */
export type AchievementUnlock = { unlockedAt: string; localDate: LocalDate }
export type UnlockedAchievements = Partial<Record<AchievementId, AchievementUnlock>>

/** Returns a reader of `progress` that computes each metric at most once. */
export function createMetricReader(progress: Progress, today: LocalDate): (metric: Metric) => number {
  const values: Partial<Record<Metric, number>> = {}
  return (metric) => (values[metric] ??= METRICS[metric](progress, today))
}

/** Adds every locked achievement whose threshold is reached. It never removes one. */
export function unlockAchievements(progress: Progress, unlock: AchievementUnlock) {
  const readMetric = createMetricReader(progress, unlock.localDate)
  const unlockedIds = ACHIEVEMENTS.filter(
    ({ id, metric, threshold }) => !progress.achievements[id] && readMetric(metric) >= threshold,
  ).map(({ id }) => id)
  if (unlockedIds.length === 0) return { progress, unlockedIds }

  const achievements = { ...progress.achievements }
  for (const id of unlockedIds) achievements[id] = unlock
  return { progress: { ...progress, achievements }, unlockedIds }
}
