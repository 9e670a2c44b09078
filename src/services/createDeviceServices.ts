import { createHaptics } from './createHaptics'
import { createPronunciationPlayer } from './createPronunciationPlayer'
import { createReminderScheduler } from './createReminderScheduler'
import { deviceClock } from './deviceClock'
import { deviceLogger } from './deviceLogger'
import { deviceStorage } from './deviceStorage'
import { deviceSystem } from './deviceSystem'
import { DeviceTimePicker } from './DeviceTimePicker'
import { deviceWidgets } from './deviceWidgets'
import type { Services } from './services'

export function createDeviceServices(): Services {
  return {
    clock: deviceClock,
    random: Math.random,
    storage: deviceStorage,
    audio: createPronunciationPlayer(),
    haptics: createHaptics(deviceLogger),
    reminders: createReminderScheduler(),
    widgets: deviceWidgets,
    system: deviceSystem,
    logger: deviceLogger,
    TimePicker: DeviceTimePicker,
  }
}
