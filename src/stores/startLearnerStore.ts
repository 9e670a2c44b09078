import type { Services, Unsubscribe } from '@/services/services'
import type { LearnerStore } from './learnerState'
import { syncReminders } from './syncReminders'
import { syncWidgets } from './syncWidgets'
import { trackDate } from './trackDate'

/** Loads the stored data, then connects the subscribers. Returns a function that disconnects them. */
export async function startLearnerStore(store: LearnerStore, services: Services): Promise<Unsubscribe> {
  const disconnectStorage = await store.getState().actions.connectStorage()
  const subscriptions = [
    disconnectStorage,
    trackDate(store, services),
    syncReminders(store, services),
    syncWidgets(store, services),
  ]
  return () => subscriptions.forEach((unsubscribe) => unsubscribe())
}
