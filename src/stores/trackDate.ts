import type { Services, Unsubscribe } from '@/services/services'
import type { LearnerStore } from './learnerState'

const MILLISECONDS_PER_MINUTE = 60_000

/**
 * Keeps `today` current. Midnight falls on a minute boundary in every zone, so one tick a minute
 * also catches a zone change or a corrected clock while the app is open.
 */
export function trackDate(store: LearnerStore, { clock, system }: Services): Unsubscribe {
  let timer: ReturnType<typeof setTimeout>

  function refreshAndSchedule() {
    clearTimeout(timer)
    store.getState().actions.refreshDate()
    const delay = MILLISECONDS_PER_MINUTE - (clock.getNow().getTime() % MILLISECONDS_PER_MINUTE)
    timer = setTimeout(refreshAndSchedule, delay)
  }

  refreshAndSchedule()
  const removeListener = system.addForegroundListener(refreshAndSchedule)
  return () => {
    clearTimeout(timer)
    removeListener()
  }
}
