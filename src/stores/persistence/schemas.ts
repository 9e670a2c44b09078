import { z } from 'zod'
import { ACHIEVEMENTS, type UnlockedAchievements } from '@/domain/achievements'
import { ATTEMPT_MODES, type Attempt } from '@/domain/attempt'
import type { DailyHistory, DailyProgress } from '@/domain/dailyProgress'
import { FLASHCARD_DIRECTIONS, FLASHCARD_QUESTION_COUNT, type FlashcardRound } from '@/domain/flashcardRound'
import type { LetterStats } from '@/domain/letterStats'
import type { GameStats } from '@/domain/progress'
import { isValidDailyGoal, LANGUAGES, THEME_SETTINGS, type Settings } from '@/domain/settings'

const count = z.int().min(0)
const score = z.int().min(0).max(100)
const flashcardScore = z.int().min(0).max(FLASHCARD_QUESTION_COUNT)
const localDate = z.iso.date()
const instant = z.iso.datetime()

export const settingsSchema: z.ZodType<Settings> = z.object({
  dailyGoal: z.number().refine(isValidDailyGoal),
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

function hasValidNumbers({ attemptsCount, goalAtThatDay, counts }: DailyProgress): boolean {
  const { trace, memory, listening, review, flashcards } = counts
  return (
    isValidDailyGoal(goalAtThatDay) &&
    Number.isInteger(attemptsCount) &&
    Math.min(trace, memory, listening, review, flashcards) >= 0 &&
    attemptsCount === trace + memory + listening + review + flashcards
  )
}

function isAscending(rows: DailyProgress[]): boolean {
  return rows.every((row, index) => index === 0 || rows[index - 1].localDate < row.localDate)
}

/** Launch validates every row, and one refinement of the array is several times faster than field checks. */
export const dailyHistorySchema: z.ZodType<DailyHistory> = z
  .array(
    z.object({
      localDate,
      attemptsCount: z.number(),
      goalAtThatDay: z.number(),
      goalMet: z.boolean(),
      goalCelebrated: z.boolean(),
      counts: z.object({
        trace: z.number(),
        memory: z.number(),
        listening: z.number(),
        review: z.number(),
        flashcards: z.number(),
      }),
    }),
  )
  .refine((rows) => rows.every(hasValidNumbers), 'A row has an invalid goalAtThatDay or counts')
  .refine(isAscending, 'Rows must be in ascending localDate order')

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

/** Answers are stored as tuples, which keeps a month of 50 rounds a day under 1 MB. */
const answerSchema = z
  .tuple([z.string(), z.enum(FLASHCARD_DIRECTIONS), z.string(), z.boolean()])
  .transform(([letterId, direction, chosenId, correct]) => ({ letterId, direction, chosenId, correct }))

export const flashcardRoundsSchema: z.ZodType<FlashcardRound[]> = z.array(
  z.object({
    id: z.string(),
    createdAt: instant,
    localDate,
    correct: flashcardScore,
    questions: z.array(answerSchema),
  }),
)

export function encodeFlashcardRound(round: FlashcardRound) {
  const questions = round.questions.map(({ letterId, direction, chosenId, correct }) => [
    letterId,
    direction,
    chosenId,
    correct,
  ])
  return { ...round, questions }
}
