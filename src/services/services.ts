import type { ComponentType } from 'react'
import type { LocalDate } from '@/domain/localDate'
import type { Random } from '@/domain/random'
import type { WidgetSnapshot } from '@/domain/widgetSnapshot'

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

/** One occurrence of a weekly reminder, with its text in the learner's language. */
export type ReminderOccurrence = {
  localDate: LocalDate
  triggerAt: Date
  title: string
  body: string
  /** The name under which Android lists reminders in the system settings. */
  channelName: string
}

export type ReminderScheduler = {
  requestPermission(channelName: string): Promise<NotificationPermission>
  getPermission(): Promise<NotificationPermission>
  /**
   * Schedules `occurrence` of `weekday` at `time` as a one-off, because a repeating trigger can
   * neither change its letter nor skip a date. Without the permission it schedules nothing.
   */
  scheduleWeekly(
    weekday: number,
    time: string,
    letterId: string,
    occurrence: ReminderOccurrence,
  ): Promise<'scheduled' | 'denied'>
  cancel(date: LocalDate): Promise<void>
  cancelAll(): Promise<void>
}

export type WidgetPublisher = {
  /** Replaces the widgets' content with one snapshot per date, ascending from today. Throws on failure. */
  publishSnapshots(snapshots: WidgetSnapshot[], timeZone: string): void
}

export type OperatingSystem = {
  getLanguageCode(): string | null
  getAppVersion(): string
  openSettings(): Promise<void>
  announceText(text: string): void
  addForegroundListener(listener: () => void): Unsubscribe
  /** When a tap on a reminder launched the app, `listener` is called at once. */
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
  widgets: WidgetPublisher
  system: OperatingSystem
  logger: Logger
  /** Opens when mounted. */
  TimePicker: ComponentType<TimePickerProps>
}
