export const LANGUAGES = ['en', 'bg'] as const
export type Language = (typeof LANGUAGES)[number]

export const THEME_SETTINGS = ['system', 'light', 'dark'] as const
export type ThemeSetting = (typeof THEME_SETTINGS)[number]

export const MIN_DAILY_GOAL = 1
export const MAX_DAILY_GOAL = 50

export type Settings = {
  dailyGoal: number
  reminderOn: boolean
  /** HH:mm in the device's time zone. */
  reminderTime: string
  /** Weekday numbers; 0 is Sunday. */
  reminderDays: number[]
  theme: ThemeSetting
  language: Language
  soundOn: boolean
  onboarded: boolean
}

export function createDefaultSettings(deviceLanguageCode: string | null): Settings {
  return {
    dailyGoal: 10,
    reminderOn: false,
    reminderTime: '19:00',
    reminderDays: [0, 1, 2, 3, 4, 5, 6],
    theme: 'system',
    language: LANGUAGES.find((language) => language === deviceLanguageCode) ?? 'en',
    soundOn: true,
    onboarded: false,
  }
}

export function isValidDailyGoal(goal: number): boolean {
  return Number.isInteger(goal) && goal >= MIN_DAILY_GOAL && goal <= MAX_DAILY_GOAL
}
