import type { LocalDate } from './localDate'

export const FLASHCARD_QUESTION_COUNT = 10

export const FLASHCARD_DIRECTIONS = ['glyphToReading', 'readingToGlyph'] as const
export type FlashcardDirection = (typeof FLASHCARD_DIRECTIONS)[number]

export type FlashcardAnswer = {
  letterId: string
  direction: FlashcardDirection
  chosenId: string
  correct: boolean
}

export type FlashcardRound = {
  id: string
  /** ISO instant of the last answer. */
  createdAt: string
  localDate: LocalDate
  correct: number
  questions: FlashcardAnswer[]
}
