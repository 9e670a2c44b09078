import type { StoreApi } from 'zustand/vanilla'
import type { AchievementId } from '@/domain/achievements'
import type { Attempt, AttemptMode } from '@/domain/attempt'
import type { FlashcardAnswer, FlashcardRound } from '@/domain/flashcardRound'
import type { Point } from '@/domain/geometry'
import type { Letter } from '@/domain/letters'
import type { LocalDate } from '@/domain/localDate'
import type { Progress, WritingGame } from '@/domain/progress'
import type { Settings } from '@/domain/settings'
import type { NotificationPermission, Unsubscribe } from '@/services/services'

export type Toast =
  | { kind: 'achievement'; achievementId: AchievementId }
  | { kind: 'writeFailed' }
  | { kind: 'resetFailed' }
  | { kind: 'resetDone' }
  | { kind: 'weekdayRequired' }

/** Why stored data did not load: an I/O error, an invalid value, or a format from a later release. */
export type ReadProblem = 'unavailable' | 'corrupt' | 'newerFormat'

export type LearnerData = {
  isLoaded: boolean
  /** False while `settings` holds defaults in place of stored settings that could not be read. */
  areSettingsRead: boolean
  settings: Settings
  progress: Progress
  /** Recorded since launch. No screen reads earlier ones. */
  attempts: Attempt[]
  flashcardRounds: FlashcardRound[]
  today: LocalDate
  timeZone: string
  notificationPermission: NotificationPermission
  /** The first is on screen. */
  toasts: Toast[]
  readProblem: ReadProblem | null
}

export type LearnerActions = {
  submitAttempt(
    letter: Letter,
    mode: AttemptMode,
    strokes: Point[][],
  ): { attempt: Attempt; isNewBest: boolean }
  completeWritingRound(game: WritingGame): void
  completeFlashcardRound(answers: FlashcardAnswer[]): void
  setDailyGoal(dailyGoal: number): void
  completeOnboarding(dailyGoal: number): void
  updateSettings(changes: Partial<Pick<Settings, 'theme' | 'language' | 'soundOn' | 'reminderTime'>>): void
  setReminderOn(reminderOn: boolean): Promise<void>
  toggleReminderDay(weekday: number): void
  markGoalCelebrated(): void
  /** Reads the clock and updates `today` and `timeZone`. */
  refreshDate(): void
  dismissToast(): void
  dismissReadProblem(): void
  /** Never rejects. On failure it keeps the progress and queues the `resetFailed` toast. */
  resetProgress(): Promise<void>
  /** Loads the stored data, then saves every change until the returned function is called. */
  connectStorage(): Promise<Unsubscribe>
}

export type LearnerState = LearnerData & { actions: LearnerActions }
export type LearnerStore = StoreApi<LearnerState>
