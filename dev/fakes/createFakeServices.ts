import type { Services } from '@/services/services'
import { createSeededRandom } from '../createSeededRandom'
import { createFakeClock } from './createFakeClock'
import { createFakeReminderScheduler } from './createFakeReminderScheduler'
import { createFakeSystem } from './createFakeSystem'
import { createFakeWidgetPublisher } from './createFakeWidgetPublisher'
import { createMemoryStorage } from './createMemoryStorage'

type FakeServicesOptions = { now?: string; timeZone?: string; languageCode?: string | null; seed?: number }

/** Stand-ins that record their calls. The default time is Wednesday, 19 May 2027, 12:00 in Sofia. */
export function createFakeServices({
  now = '2027-05-19T09:00:00Z',
  timeZone = 'Europe/Sofia',
  languageCode = 'en',
  seed = 1,
}: FakeServicesOptions = {}) {
  const playedClips: string[] = []
  const hapticEvents: string[] = []
  const loggedErrors: { message: string; error: unknown }[] = []
  return {
    clock: createFakeClock(now, timeZone),
    random: createSeededRandom(seed),
    storage: createMemoryStorage(),
    audio: { playedClips, playClip: async (audioFile: string) => void playedClips.push(audioFile) },
    haptics: {
      hapticEvents,
      playTap: () => void hapticEvents.push('tap'),
      playSuccess: () => void hapticEvents.push('success'),
    },
    reminders: createFakeReminderScheduler(),
    widgets: createFakeWidgetPublisher(),
    system: createFakeSystem(languageCode),
    logger: {
      loggedErrors,
      logError: (message: string, error: unknown) => void loggedErrors.push({ message, error }),
    },
    TimePicker: () => null,
  } satisfies Record<keyof Services, unknown>
}
