import { createStore } from 'zustand/vanilla'
import { unlockAchievements } from '@/domain/achievements'
import { FLASHCARD_QUESTION_COUNT } from '@/domain/flashcardRound'
import { getLocalDate } from '@/domain/localDate'
import {
  applyGoalToLatestRow,
  EMPTY_PROGRESS,
  recordAttempt,
  recordCelebration,
  recordFlashcardRound,
  recordGoal,
  recordWritingRound,
  type Progress,
} from '@/domain/progress'
import { scoreDrawing } from '@/domain/scoring/scoreDrawing'
import {
  createDefaultSettings,
  isValidDailyGoal,
  MAX_DAILY_GOAL,
  MIN_DAILY_GOAL,
  type Settings,
} from '@/domain/settings'
import type { Services } from '@/services/services'
import type { LearnerData, LearnerState, LearnerStore } from './learnerState'
import { createPersistence } from './persistence/createPersistence'
import { createReminderActions } from './reminderActions'
import { selectTodayProgress } from './selectors'

export function createLearnerStore(services: Services): LearnerStore {
  const { clock, random, system } = services

  function readClock() {
    const now = clock.getNow()
    const timeZone = clock.getTimeZone()
    return { instant: now.toISOString(), today: getLocalDate(now, timeZone), timeZone }
  }

  type ClockSnapshot = ReturnType<typeof readClock>

  function createRecordHeader({ instant, today }: ClockSnapshot) {
    return { id: random().toString(36).slice(2), createdAt: instant, localDate: today }
  }

  const store: LearnerStore = createStore<LearnerState>((set, get) => {
    /** Unlocks the achievements that `nextProgress` earns, and commits both in a single update. */
    function commitProgress(
      snapshot: ClockSnapshot,
      nextProgress: Progress,
      changes: Partial<LearnerData> = {},
    ) {
      const { instant, today, timeZone } = snapshot
      const { dailyGoal } = changes.settings ?? get().settings
      const { progress, unlockedIds } = unlockAchievements(
        applyGoalToLatestRow(nextProgress, today, dailyGoal),
        {
          unlockedAt: instant,
          localDate: today,
        },
      )
      const unlockToasts = unlockedIds.map((achievementId) => ({
        kind: 'achievement' as const,
        achievementId,
      }))
      set({ ...changes, progress, today, timeZone, toasts: [...get().toasts, ...unlockToasts] })
    }

    function commitGoal(settings: Settings) {
      if (!isValidDailyGoal(settings.dailyGoal)) {
        throw new RangeError(
          `dailyGoal must be an integer from ${MIN_DAILY_GOAL} to ${MAX_DAILY_GOAL}, got ${settings.dailyGoal}`,
        )
      }
      const snapshot = readClock()
      commitProgress(snapshot, recordGoal(get().progress, snapshot.today, settings.dailyGoal), { settings })
    }

    const { today, timeZone } = readClock()
    return {
      isLoaded: false,
      areSettingsRead: false,
      settings: createDefaultSettings(system.getLanguageCode()),
      progress: EMPTY_PROGRESS,
      attempts: [],
      flashcardRounds: [],
      today,
      timeZone,
      notificationPermission: 'undetermined',
      toasts: [],
      readProblem: null,

      actions: {
        ...createReminderActions(set, get, services),

        submitAttempt(letter, mode, strokes) {
          const { progress, settings, attempts } = get()
          const snapshot = readClock()
          const { score } = scoreDrawing(strokes, letter)
          const attempt = {
            ...createRecordHeader(snapshot),
            letterId: letter.id,
            mode,
            score,
            strokeCountDrawn: strokes.length,
          }
          commitProgress(snapshot, recordAttempt(progress, attempt, settings.dailyGoal), {
            attempts: [...attempts, attempt],
          })
          const previousStat = progress.letterStats[letter.id]
          return { attempt, isNewBest: previousStat !== undefined && score > previousStat.bestScore }
        },

        completeWritingRound(game) {
          commitProgress(readClock(), recordWritingRound(get().progress, game))
        },

        completeFlashcardRound(answers) {
          if (answers.length !== FLASHCARD_QUESTION_COUNT) {
            throw new RangeError(`answers must have ${FLASHCARD_QUESTION_COUNT} items, got ${answers.length}`)
          }
          const { progress, settings, flashcardRounds } = get()
          const snapshot = readClock()
          const correct = answers.filter((answer) => answer.correct).length
          const round = { ...createRecordHeader(snapshot), correct, questions: answers }
          commitProgress(snapshot, recordFlashcardRound(progress, round, settings.dailyGoal), {
            flashcardRounds: [...flashcardRounds, round],
          })
        },

        setDailyGoal: (dailyGoal) => commitGoal({ ...get().settings, dailyGoal }),

        completeOnboarding: (dailyGoal) => commitGoal({ ...get().settings, dailyGoal, onboarded: true }),

        updateSettings: (changes) => set({ settings: { ...get().settings, ...changes } }),

        markGoalCelebrated() {
          // A celebration left open overnight must not use up the next date's.
          if (!selectTodayProgress(get()).goalMet) return
          const { progress, settings, today } = get()
          set({ progress: recordCelebration(progress, today, settings.dailyGoal) })
        },

        refreshDate() {
          const snapshot = readClock()
          const { progress, today, timeZone } = get()
          if (snapshot.today !== today || snapshot.timeZone !== timeZone) commitProgress(snapshot, progress)
        },

        dismissToast: () => set({ toasts: get().toasts.slice(1) }),

        dismissReadProblem: () => set({ readProblem: null }),

        resetProgress() {
          get().actions.refreshDate()
          return persistence.resetProgress()
        },

        connectStorage() {
          get().actions.refreshDate()
          return persistence.connectStorage()
        },
      },
    }
  })
  const persistence = createPersistence(store, services)
  return store
}
