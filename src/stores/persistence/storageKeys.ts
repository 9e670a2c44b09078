import { getMonth, type LocalDate } from '@/domain/localDate'

export const KEY_PREFIX = 'nazori:'

export const SETTINGS_KEY = `${KEY_PREFIX}settings`
export const LETTER_STATS_KEY = `${KEY_PREFIX}letterStats`
export const GAME_STATS_KEY = `${KEY_PREFIX}gameStats`
export const ACHIEVEMENTS_KEY = `${KEY_PREFIX}achievements`

export const DAILY_PROGRESS_PREFIX = `${KEY_PREFIX}dailyProgress:`
export const ATTEMPTS_PREFIX = `${KEY_PREFIX}attempts:`
export const FLASHCARD_ROUNDS_PREFIX = `${KEY_PREFIX}flashcardRounds:`

export const getDailyProgressKey = (localDate: LocalDate) => DAILY_PROGRESS_PREFIX + localDate.slice(0, 4)
export const getAttemptsKey = (localDate: LocalDate) => ATTEMPTS_PREFIX + getMonth(localDate)
export const getFlashcardRoundsKey = (localDate: LocalDate) => FLASHCARD_ROUNDS_PREFIX + getMonth(localDate)

export function getRecoveryKey(key: string, copyIndex: number): string {
  return `${KEY_PREFIX}recovery:${key.slice(KEY_PREFIX.length)}:${copyIndex}`
}

/** The keys that practice on `today` writes. */
export function listCurrentKeys(today: LocalDate): string[] {
  return [
    SETTINGS_KEY,
    LETTER_STATS_KEY,
    GAME_STATS_KEY,
    ACHIEVEMENTS_KEY,
    getDailyProgressKey(today),
    getAttemptsKey(today),
    getFlashcardRoundsKey(today),
  ]
}
