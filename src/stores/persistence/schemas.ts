import { z } from 'zod'
import { ACHIEVEMENTS, type UnlockedAchievements } from '@/domain/achievements'
import { ATTEMPT_MODES, type Attempt } from '@/domain/attempt'
import type { DailyHistory, DailyProgress } from '@/domain/dailyProgress'
import { FLASHCARD_DIRECTIONS, FLASHCARD_QUESTION_COUNT, type FlashcardRound } from '@/domain/flashcardRound'
import type { LetterStats } from '@/domain/letterStats'
import type { GameStats } from '@/domain/progress'
import { LANGUAGES, MAX_DAILY_GOAL, MIN_DAILY_GOAL, THEME_SETTINGS, type Settings } from '@/domain/settings'

const count = z.int().min(0)
const score = z.int().min(0).max(100)
const flashcardScore = z.int().min(0).max(FLASHCARD_QUESTION_COUNT)
const goal = z.int().min(MIN_DAILY_GOAL).max(MAX_DAILY_GOAL)
const localDate = z.iso.date()
const instant = z.iso.datetime()

export const settingsSchema: z.ZodType<Settings> = z.object({
  dailyGoal: goal,
  reminderOn: z.boolean(),
  reminderTime: z.iso.time({ precision: z.TimePrecision.Minute }),
  reminderDays: z.array(z.int().min(0).max(6)),
  theme: z.enum(THEME_SETTINGS),
  language: z.enum(LANGUAGES),
  soundOn: z.boolean(),
  onboarded: z.boolean(),
})

export const letterStatsSchema: z.ZodType<LetterStats> = z.record(
  z.string(),
  z.object({
    letterId: z.string(),
    timesDrawn: z.int().min(1),
    bestScore: score,
    scoreSum: count,
    lastScore: score,
    lastDrawnAt: instant,
    reviewIntervalDays: z.literal([1, 3, 7]),
    nextReviewDate: localDate,
  }),
)

export const gameStatsSchema: z.ZodType<GameStats> = z.object({
  completedRounds: z.object({ memory: count, listening: count, flashcards: count }),
  bestFlashcardScore: flashcardScore,
})

export const achievementsSchema: z.ZodType<UnlockedAchievements> = z.partialRecord(
  z.enum(ACHIEVEMENTS.map(({ id }) => id)),
  z.object({ unlockedAt: instant, localDate }),
)

export const dailyHistorySchema: z.ZodType<DailyHistory> = z
  .array(
    z.object({
      localDate,
      attemptsCount: count,
      goalAtThatDay: goal,
      goalMet: z.boolean(),
      goalCelebrated: z.boolean(),
      counts: z.object({ trace: count, memory: count, listening: count, review: count, flashcards: count }),
    }),
  )
  .refine(isAscending, 'Rows must be in ascending date order')

function isAscending(rows: DailyProgress[]): boolean {
  return rows.every((row, index) => index === 0 || rows[index - 1].localDate < row.localDate)
}

export const attemptsSchema: z.ZodType<Attempt[]> = z.array(
  z.object({
    id: z.string(),
    createdAt: instant,
    localDate,
    letterId: z.string(),
    mode: z.enum(ATTEMPT_MODES),
    score,
    strokeCountDrawn: count,
  }),
)

export const flashcardRoundsSchema: z.ZodType<FlashcardRound[]> = z.array(
  z.object({
    id: z.string(),
    createdAt: instant,
    localDate,
    correct: flashcardScore,
    questions: z.array(
      z.object({
        letterId: z.string(),
        direction: z.enum(FLASHCARD_DIRECTIONS),
        chosenId: z.string(),
        correct: z.boolean(),
      }),
    ),
  }),
)
