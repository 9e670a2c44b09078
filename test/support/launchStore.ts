import { getLetter, getReferenceStrokes } from '@/domain/letters'
import type { Services } from '@/services/services'
import { createLearnerStore } from '@/stores/createLearnerStore'
import type { LearnerStore } from '@/stores/learnerState'
import { startLearnerStore } from '@/stores/startLearnerStore'

/** Runs the promises and zero-delay timers that subscribers have queued. Requires fake timers. */
export const flushTasks = () => jest.advanceTimersByTimeAsync(0)

/** Starts a store with all its subscribers, as a launch of the app does. */
export async function launchStore(services: Services) {
  const store = createLearnerStore(services)
  const stopStore = await startLearnerStore(store, services)
  await flushTasks()
  return { store, actions: store.getState().actions, stopStore }
}

export function submitAttempts(store: LearnerStore, attemptCount: number) {
  const letter = getLetter('hira_ka')
  for (let index = 0; index < attemptCount; index++) {
    store.getState().actions.submitAttempt(letter, 'trace', getReferenceStrokes(letter))
  }
}

export function submitFlashcardRound(store: LearnerStore) {
  const answer = {
    letterId: 'hira_ka',
    direction: 'glyphToReading',
    chosenId: 'hira_a',
    correct: false,
  } as const
  store.getState().actions.completeFlashcardRound(Array(10).fill(answer))
}
