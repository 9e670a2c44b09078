import { getLocalDate } from '@/domain/localDate'
import { createPronunciationPlayer } from '@/services/createPronunciationPlayer'
import { deviceLogger } from '@/services/deviceLogger'
import { deviceStorage } from '@/services/deviceStorage'
import type { Clock, KeyValueStorage, OperatingSystem, Services } from '@/services/services'
import { LETTER_STATS_KEY } from '@/stores/persistence/storageKeys'
import { createSeededRandom } from './createSeededRandom'
import { createFailingStorage } from './fakes/createFailingStorage'
import { createFakeReminderScheduler } from './fakes/createFakeReminderScheduler'
import { createFakeServices } from './fakes/createFakeServices'
import { createFakeSystem } from './fakes/createFakeSystem'
import { createMemoryStorage } from './fakes/createMemoryStorage'
import { createFixture } from './fixtures/createFixture'
import type { PreviewOptions } from './previewOptions'
import { PreviewTimePicker } from './PreviewTimePicker'

/** Runs on from `now`, so that a preview opened at 23:59 crosses midnight. */
function createClock({ now }: PreviewOptions): Clock {
  const offset = now ? Date.parse(now) - Date.now() : 0
  return {
    getNow: () => new Date(Date.now() + offset),
    getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
  }
}

/** Reads `text` in place of the letter stats, and discards writes so that no real data is lost. */
function replaceLetterStats(storage: KeyValueStorage, text: string): KeyValueStorage {
  return {
    ...storage,
    getItem: async (key) => (key === LETTER_STATS_KEY ? text : storage.getItem(key)),
    multiSet: async () => {},
  }
}

/** A fixture lives in memory and never touches the data kept in the browser. */
function createStorage(options: PreviewOptions, clock: Clock): KeyValueStorage {
  const today = getLocalDate(clock.getNow(), clock.getTimeZone())
  const storage = options.fixture ? createMemoryStorage(createFixture(options.fixture, today)) : deviceStorage
  switch (options.storage) {
    case 'failing':
      return createFailingStorage(storage)
    case 'unreadable':
      return createFailingStorage(storage, ({ method }) => method === 'getItem')
    case 'corrupt':
      return replaceLetterStats(storage, '{"version":1,"da')
    case 'newer':
      return replaceLetterStats(storage, '{"version":999,"data":{}}')
    case 'pending':
      return { ...storage, getItem: () => new Promise(() => {}) }
    case undefined:
      return storage
  }
}

function createSystem(options: PreviewOptions): OperatingSystem {
  const system = createFakeSystem(options.language ?? navigator.language.split('-')[0])
  document.addEventListener('visibilitychange', () => {
    if (!document.hidden) system.emitForeground()
  })
  if (options.crash) {
    system.getAppVersion = () => {
      throw new Error('Injected render failure (crash=about)')
    }
  }
  return system
}

export function createPreviewServices(options: PreviewOptions): Services {
  const clock = createClock(options)
  const failingAudio = {
    playClip: () => Promise.reject(new Error('Injected playback failure (audio=failing)')),
  }
  return {
    ...createFakeServices(),
    clock,
    random: options.seed === undefined ? Math.random : createSeededRandom(options.seed),
    storage: createStorage(options, clock),
    audio: options.audio ? failingAudio : createPronunciationPlayer(),
    reminders: createFakeReminderScheduler(options.permission),
    system: createSystem(options),
    logger: deviceLogger,
    TimePicker: PreviewTimePicker,
  }
}
