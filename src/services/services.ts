import type { ComponentType } from 'react'
import type { LocalDate } from '@/domain/localDate'
import type { Random } from '@/domain/random'

export type Unsubscribe = () => void

export type Clock = {
  getNow(): Date
  /** Returns an IANA name, such as Europe/Sofia. */
  getTimeZone(): string
}

/** The calls of AsyncStorage that the app uses. */
export type KeyValueStorage = {
  getItem(key: string): Promise<string | null>
  getAllKeys(): Promise<readonly string[]>
  multiSet(entries: [string, string][]): Promise<void>
  multiRemove(keys: string[]): Promise<void>
}

export type PronunciationPlayer = {
  /** Stops the current clip and plays `audioFile`. Rejects when it cannot be played. */
  playClip(audioFile: string): Promise<void>
}

export type Haptics = {
  playTap(): void
  playSuccess(): void
}

export type NotificationPermission = 'granted' | 'denied' | 'undetermined'

export type ReminderScheduler = {
  requestPermission(): Promise<NotificationPermission>
  getPermission(): Promise<NotificationPermission>
  /** Schedules the next occurrence of `weekday` at `time` as a one-off. */
  scheduleWeekly(weekday: number, time: string, letterId: string): Promise<'scheduled' | 'denied'>
  cancel(date: LocalDate): Promise<void>
  cancelAll(): Promise<void>
}

export type OperatingSystem = {
  getLanguageCode(): string | null
  getAppVersion(): string
  openSettings(): Promise<void>
  announceText(text: string): void
  addForegroundListener(listener: () => void): Unsubscribe
  addReminderTapListener(listener: () => void): Unsubscribe
}

export type Logger = { logError(message: string, error: unknown): void }

export type TimePickerProps = {
  /** HH:mm. */
  time: string
  title: string
  onConfirm(time: string): void
  onCancel(): void
}

/** Everything outside the app. Only the two entry points create these. */
export type Services = {
  clock: Clock
  random: Random
  storage: KeyValueStorage
  audio: PronunciationPlayer
  haptics: Haptics
  reminders: ReminderScheduler
  system: OperatingSystem
  logger: Logger
  /** Opens when mounted. */
  TimePicker: ComponentType<TimePickerProps>
}
