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
import { createDefaultSettings, isValidDailyGoal, type Settings } from '@/domain/settings'
import type { Services } from '@/services/services'
import type { LearnerData, LearnerState, LearnerStore } from './learnerState'
import { createPersistence } from './persistence/createPersistence'
import { createReminderActions } from './reminderActions'

export function createLearnerStore(services: Services): LearnerStore {
  const { clock, random, system } = services

  function readClock() {
    const now = clock.getNow()
    const timeZone = clock.getTimeZone()
    return { instant: now.toISOString(), today: getLocalDate(now, timeZone), timeZone }
  }

  type ClockReading = ReturnType<typeof readClock>

  function createRecordHeader({ instant, today }: ClockReading) {
    return { id: random().toString(36).slice(2), createdAt: instant, localDate: today }
  }

  const store: LearnerStore = createStore<LearnerState>((set, get) => {
    /** The one path by which progress changes: it unlocks achievements and commits in a single update. */
    function commitProgress(
      reading: ClockReading,
      nextProgress: Progress,
      changes: Partial<LearnerData> = {},
    ) {
      const { instant, today, timeZone } = reading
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
        throw new RangeError(`dailyGoal must be an integer from 1 to 50, got ${settings.dailyGoal}`)
      }
      const reading = readClock()
      commitProgress(reading, recordGoal(get().progress, reading.today, settings.dailyGoal), { settings })
    }

    const { today, timeZone } = readClock()
    return {
      isLoaded: false,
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
          const reading = readClock()
          const { score } = scoreDrawing(strokes, letter)
          const attempt = {
            ...createRecordHeader(reading),
            letterId: letter.id,
            mode,
            score,
            strokeCountDrawn: strokes.length,
          }
          commitProgress(reading, recordAttempt(progress, attempt, settings.dailyGoal), {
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
          const reading = readClock()
          const correct = answers.filter((answer) => answer.correct).length
          const round = { ...createRecordHeader(reading), correct, questions: answers }
          commitProgress(reading, recordFlashcardRound(progress, round, settings.dailyGoal), {
            flashcardRounds: [...flashcardRounds, round],
          })
        },

        setDailyGoal: (dailyGoal) => commitGoal({ ...get().settings, dailyGoal }),

        completeOnboarding: (dailyGoal) => commitGoal({ ...get().settings, dailyGoal, onboarded: true }),

        updateSettings: (changes) => set({ settings: { ...get().settings, ...changes } }),

        markGoalCelebrated() {
          const { progress, settings, today } = get()
          set({ progress: recordCelebration(progress, today, settings.dailyGoal) })
        },

        refreshDate() {
          const reading = readClock()
          const { progress, today, timeZone } = get()
          if (reading.today !== today || reading.timeZone !== timeZone) commitProgress(reading, progress)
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
