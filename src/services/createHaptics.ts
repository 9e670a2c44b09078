import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics'
import type { Haptics, Logger } from './services'

export function createHaptics(logger: Logger): Haptics {
  const logFailure = (error: unknown) => logger.logError('Playing haptic feedback failed', error)
  return {
    playTap: () => void impactAsync(ImpactFeedbackStyle.Light).catch(logFailure),
    playSuccess: () => void notificationAsync(NotificationFeedbackType.Success).catch(logFailure),
  }
}
