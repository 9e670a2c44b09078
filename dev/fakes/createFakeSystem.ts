function createEventSource() {
  const listeners = new Set<() => void>()
  return {
    addListener(listener: () => void) {
      listeners.add(listener)
      return () => void listeners.delete(listener)
    },
    emitEvent: () => listeners.forEach((listener) => listener()),
  }
}

export function createFakeSystem(languageCode: string | null) {
  const foreground = createEventSource()
  const reminderTap = createEventSource()
  const announcements: string[] = []
  const system = {
    announcements,
    openSettingsCount: 0,
    getLanguageCode: () => languageCode,
    getAppVersion: () => '1.0.0',
    async openSettings() {
      system.openSettingsCount++
    },
    announceText: (text: string) => void announcements.push(text),
    addForegroundListener: foreground.addListener,
    addReminderTapListener: reminderTap.addListener,
    emitForeground: foreground.emitEvent,
    emitReminderTap: reminderTap.emitEvent,
  }
  return system
}
