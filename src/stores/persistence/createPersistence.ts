import { unlockAchievements } from '@/domain/achievements'
import type { DailyProgress } from '@/domain/dailyProgress'
import { applyGoalToLatestRow, EMPTY_PROGRESS, recordGoal } from '@/domain/progress'
import type { Services, Unsubscribe } from '@/services/services'
import type { LearnerStore, ReadProblem } from '../learnerState'
import { queueToast } from '../queueToast'
import { createEntry, getEntity, listChangedKeys, type PersistedData } from './entities'
import { readKey, type ReadResult } from './readKey'
import { DAILY_PROGRESS_PREFIX, KEY_PREFIX, listCurrentKeys, SETTINGS_KEY } from './storageKeys'

const PROBLEMS_BY_SEVERITY: ReadProblem[] = ['newerFormat', 'corrupt', 'unavailable']
const NO_PRACTICE = { progress: EMPTY_PROGRESS, attempts: [], flashcardRounds: [] }

/**
 * Keeps storage in step with `store` by one rule: a key is written only after it has been read and
 * merged into the state. Launch is the first such read, and a failed read is repeated at every save.
 */
export function createPersistence(store: LearnerStore, services: Services) {
  const { clock, logger, storage, system } = services
  const readResults = new Map<string, ReadResult>()
  const dirtyKeys = new Set<string>()
  /** The state up to which changes are in `dirtyKeys` or in storage. */
  let trackedData: PersistedData = store.getState()
  /** What stands in for unread settings. A setting that differs from it is the learner's choice. */
  let fallbackSettings = trackedData.settings
  let hasListedKeys = false
  let lastTask: Promise<unknown> = Promise.resolve()

  function enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = lastTask.then(task)
    lastTask = result.catch((error) => logger.logError('Storage task failed', error))
    return result
  }

  /** Returns whether anything stored has changed since the previous call. */
  function trackChanges(data: PersistedData): boolean {
    const changedKeys = listChangedKeys(trackedData, data)
    changedKeys.forEach((key) => dirtyKeys.add(key))
    trackedData = data
    return changedKeys.length > 0
  }

  async function listHistoryKeys(): Promise<string[]> {
    if (hasListedKeys) return []
    try {
      const keys = await storage.getAllKeys()
      hasListedKeys = true
      return keys.filter((key) => key.startsWith(DAILY_PROGRESS_PREFIX))
    } catch (error) {
      logger.logError('Storage keys could not be listed', error)
      return []
    }
  }

  /** Reports each problem once, and withdraws `unavailable` when every read has succeeded. */
  function getReadProblem(newResults: [string, ReadResult][]): ReadProblem | null {
    const { isLoaded, readProblem } = store.getState()
    const problems = newResults
      .filter(([key, { problem }]) => problem !== readResults.get(key)?.problem)
      .map(([, { problem }]) => problem)
    const isUnavailable = !hasListedKeys || newResults.some(([, { problem }]) => problem === 'unavailable')
    if (isUnavailable && !isLoaded) problems.push('unavailable')
    if (isUnavailable || readProblem !== 'unavailable') problems.push(readProblem)
    return PROBLEMS_BY_SEVERITY.find((problem) => problems.includes(problem)) ?? null
  }

  /** Unreadable settings belong to an existing learner, whose goal the latest row shows. */
  function inferSettings(data: PersistedData): PersistedData {
    const { settings, progress } = data
    const hasChosenGoal = settings.dailyGoal !== fallbackSettings.dailyGoal
    if (hasChosenGoal) return data
    const latestRow: DailyProgress | undefined = progress.dailyHistory[progress.dailyHistory.length - 1]
    const inferred = { dailyGoal: latestRow?.goalAtThatDay ?? settings.dailyGoal, onboarded: true }
    fallbackSettings = { ...fallbackSettings, ...inferred }
    return { ...data, settings: { ...settings, ...inferred } }
  }

  function mergeReadResults(newResults: [string, ReadResult][]) {
    const { today, settings, progress, attempts, flashcardRounds } = store.getState()
    let data: PersistedData = { settings, progress, attempts, flashcardRounds }
    const readProblem = getReadProblem(newResults)
    trackChanges(data)
    for (const [key, result] of newResults) {
      readResults.set(key, result)
      if (result.value) data = getEntity(key).mergeValue(data, result.value, fallbackSettings)
      // Replacing a corrupt value keeps the next launch from reporting it again.
      if (result.problem === 'corrupt') dirtyKeys.add(key)
    }
    if (newResults.some(([key, { problem }]) => key === SETTINGS_KEY && problem)) data = inferSettings(data)
    trackedData = data

    // A lost key or an interrupted write can leave the goal or a badge behind the totals. No toast is due.
    const alignedProgress = applyGoalToLatestRow(data.progress, today, data.settings.dailyGoal)
    const unlock = { unlockedAt: clock.getNow().toISOString(), localDate: today }
    data = { ...data, progress: unlockAchievements(alignedProgress, unlock).progress }
    trackChanges(data)
    const areSettingsRead = readResults.get(SETTINGS_KEY)?.isWritable === true
    store.setState({ ...data, readProblem, areSettingsRead, isLoaded: true })
  }

  async function readPendingKeys() {
    const { isLoaded, today } = store.getState()
    const needsListing = !hasListedKeys
    const launchKeys = isLoaded ? [] : listCurrentKeys(today)
    const keys = new Set([...launchKeys, ...(await listHistoryKeys()), ...readResults.keys(), ...dirtyKeys])
    const pendingKeys = [...keys].filter((key) => !readResults.get(key)?.isWritable)
    if (pendingKeys.length === 0 && !needsListing) return
    const readEntry = async (key: string): Promise<[string, ReadResult]> => [
      key,
      await readKey(key, services),
    ]
    mergeReadResults(await Promise.all(pendingKeys.map(readEntry)))
  }

  /** Returns false when a change remains unsaved. */
  async function writeDirtyKeys(): Promise<boolean> {
    const keys = [...dirtyKeys].filter((key) => readResults.get(key)?.isWritable)
    keys.forEach((key) => dirtyKeys.delete(key))
    try {
      const entries = keys.map((key) => createEntry(store.getState(), key, readResults.get(key)?.value))
      if (entries.length > 0) await storage.multiSet(entries)
    } catch (error) {
      logger.logError(`Keys ${keys.join(', ')} could not be written`, error)
      keys.forEach((key) => dirtyKeys.add(key))
      return false
    }
    return ![...dirtyKeys].some((key) => readResults.get(key)?.isWritable === false)
  }

  function showToast(kind: 'writeFailed' | 'resetFailed') {
    store.setState({ toasts: queueToast(store.getState().toasts, { kind }) })
  }

  function scheduleSave() {
    void enqueueTask(async () => {
      await readPendingKeys()
      if (!(await writeDirtyKeys())) showToast('writeFailed')
    })
  }

  async function removePractice() {
    const isPracticeKey = (key: string) => key.startsWith(KEY_PREFIX) && key !== SETTINGS_KEY
    try {
      await storage.multiRemove((await storage.getAllKeys()).filter(isPracticeKey))
    } catch (error) {
      logger.logError('Progress could not be removed', error)
      // Some keys may be gone, so storage is brought back to the state that is still on screen.
      const writableKeys = [...readResults.keys()].filter((key) => readResults.get(key)?.isWritable)
      writableKeys.filter(isPracticeKey).forEach((key) => dirtyKeys.add(key))
      await writeDirtyKeys()
      return showToast('resetFailed')
    }

    for (const key of [...readResults.keys(), ...dirtyKeys].filter(isPracticeKey)) {
      readResults.delete(key)
      dirtyKeys.delete(key)
    }
    const { settings, today } = store.getState()
    trackedData = { settings, ...NO_PRACTICE }
    const progress = recordGoal(EMPTY_PROGRESS, today, settings.dailyGoal)
    store.setState({ ...NO_PRACTICE, progress, toasts: [{ kind: 'resetDone' }], readProblem: null })
  }

  return {
    async connectStorage(): Promise<Unsubscribe> {
      await enqueueTask(readPendingKeys)
      // `readProblem` already reports whatever this write cannot repair.
      void enqueueTask(writeDirtyKeys)
      const subscriptions = [
        store.subscribe(() => trackChanges(store.getState()) && scheduleSave()),
        system.addForegroundListener(scheduleSave),
      ]
      if (trackChanges(store.getState())) scheduleSave()
      return () => subscriptions.forEach((unsubscribe) => unsubscribe())
    },

    resetProgress: () => enqueueTask(removePractice),
  }
}
