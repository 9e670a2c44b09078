import { getCalendars } from 'expo-localization'
import type { Clock } from './services'

export const deviceClock: Clock = {
  getNow: () => new Date(),
  // Asks the operating system on every call: Hermes's Intl can keep the zone that it saw at launch.
  // The zone is null only in a browser.
  getTimeZone: () => getCalendars()[0].timeZone!,
}
