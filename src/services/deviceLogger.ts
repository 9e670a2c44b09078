import type { Logger } from './services'

/** Writes to the device's system log. Nothing leaves the device. */
export const deviceLogger: Logger = {
  logError: (message, error) => console.error(message, error),
}
