import type { z } from 'zod'
import type { LocalDate } from '@/domain/localDate'
import type { Progress } from '@/domain/progress'
import type { Settings } from '@/domain/settings'
import type { LearnerData } from '../learnerState'
import { mergeDailyHistory, mergeGameStats, mergeLetterStats, mergeSettings } from './mergeStored'
import {
  achievementsSchema,
  attemptsSchema,
  dailyHistorySchema,
  encodeFlashcardRound,
  flashcardRoundsSchema,
  gameStatsSchema,
  letterStatsSchema,
  settingsSchema,
} from './schemas'
import {
  ACHIEVEMENTS_KEY,
  ATTEMPTS_PREFIX,
  DAILY_PROGRESS_PREFIX,
  FLASHCARD_ROUNDS_PREFIX,
  GAME_STATS_KEY,
  getAttemptsKey,
  getDailyProgressKey,
  getFlashcardRoundsKey,
  LETTER_STATS_KEY,
  SETTINGS_KEY,
} from './storageKeys'
import { serializeValue } from './storedValue'

export type PersistedData = Pick<LearnerData, 'settings' | 'progress' | 'attempts' | 'flashcardRounds'>

/** How one part of the state maps to its storage keys. */
type Entity<Value> = {
  /** The whole key, or its part before the year or month. */
  keyPrefix: string
  schema: z.ZodType<Value>
  listChangedKeys(previous: PersistedData, next: PersistedData): string[]
  /** Returns the JSON data to write to `key`. `storedValue` is what the key held when it was read. */
  getData(data: PersistedData, key: string, storedValue?: Value): unknown
  /** Returns `data` with `storedValue` included. */
  mergeValue(data: PersistedData, storedValue: Value, fallbackSettings: Settings): PersistedData
}

type DatedRecord = { localDate: LocalDate }

/** Records are immutable, so a changed one is found by identity. */
function listChangedRecords<Item>(previous: Item[], next: Item[]): Item[] {
  return previous === next ? [] : next.filter((record, index) => record !== previous[index])
}

function filterByPeriod<Item extends DatedRecord>(records: Item[], period: string): Item[] {
  return records.filter(({ localDate }) => localDate.startsWith(period))
}

const settingsEntity: Entity<Settings> = {
  keyPrefix: SETTINGS_KEY,
  schema: settingsSchema,
  listChangedKeys: (previous, next) => (previous.settings === next.settings ? [] : [SETTINGS_KEY]),
  getData: ({ settings }) => settings,
  mergeValue: (data, stored, fallback) => ({
    ...data,
    settings: mergeSettings(stored, data.settings, fallback),
  }),
}

function createProgressEntity<Field extends keyof Progress>(
  field: Field,
  key: string,
  schema: z.ZodType<Progress[Field]>,
  mergeValues: (stored: Progress[Field], recorded: Progress[Field]) => Progress[Field],
): Entity<Progress[Field]> {
  return {
    keyPrefix: key,
    schema,
    listChangedKeys: (previous, next) => (previous.progress[field] === next.progress[field] ? [] : [key]),
    getData: ({ progress }) => progress[field],
    mergeValue: (data, stored) => ({
      ...data,
      progress: { ...data.progress, [field]: mergeValues(stored, data.progress[field]) },
    }),
  }
}

const dailyHistoryEntity: Entity<Progress['dailyHistory']> = {
  ...createProgressEntity('dailyHistory', DAILY_PROGRESS_PREFIX, dailyHistorySchema, mergeDailyHistory),
  listChangedKeys: (previous, next) =>
    listChangedRecords(previous.progress.dailyHistory, next.progress.dailyHistory).map(({ localDate }) =>
      getDailyProgressKey(localDate),
    ),
  getData: ({ progress }, key) =>
    filterByPeriod(progress.dailyHistory, key.slice(DAILY_PROGRESS_PREFIX.length)),
}

/** The state holds only the records since launch, so a log is written as the stored records plus those. */
function createLogEntity<Item extends DatedRecord>(
  keyPrefix: string,
  getKey: (localDate: LocalDate) => string,
  schema: z.ZodType<Item[]>,
  selectRecords: (data: PersistedData) => Item[],
  encodeRecord: (record: Item) => unknown = (record) => record,
): Entity<Item[]> {
  return {
    keyPrefix,
    schema,
    listChangedKeys: (previous, next) =>
      listChangedRecords(selectRecords(previous), selectRecords(next)).map(({ localDate }) =>
        getKey(localDate),
      ),
    getData: (data, key, storedRecords = []) =>
      storedRecords
        .concat(filterByPeriod(selectRecords(data), key.slice(keyPrefix.length)))
        .map(encodeRecord),
    mergeValue: (data) => data,
  }
}

const ENTITIES: Entity<unknown>[] = [
  settingsEntity,
  dailyHistoryEntity,
  createProgressEntity('letterStats', LETTER_STATS_KEY, letterStatsSchema, mergeLetterStats),
  createProgressEntity('gameStats', GAME_STATS_KEY, gameStatsSchema, mergeGameStats),
  createProgressEntity('achievements', ACHIEVEMENTS_KEY, achievementsSchema, (stored, recorded) => ({
    ...recorded,
    ...stored,
  })),
  createLogEntity(ATTEMPTS_PREFIX, getAttemptsKey, attemptsSchema, (data) => data.attempts),
  createLogEntity(
    FLASHCARD_ROUNDS_PREFIX,
    getFlashcardRoundsKey,
    flashcardRoundsSchema,
    (data) => data.flashcardRounds,
    encodeFlashcardRound,
  ),
]

export function getEntity(key: string): Entity<unknown> {
  const entity = ENTITIES.find(({ keyPrefix }) => key.startsWith(keyPrefix))
  if (!entity) throw new Error(`No entity is stored under key "${key}"`)
  return entity
}

export function listChangedKeys(previous: PersistedData, next: PersistedData): string[] {
  return [...new Set(ENTITIES.flatMap((entity) => entity.listChangedKeys(previous, next)))]
}

export function createEntry(data: PersistedData, key: string, storedValue?: unknown): [string, string] {
  return [key, serializeValue(getEntity(key).getData(data, key, storedValue))]
}
