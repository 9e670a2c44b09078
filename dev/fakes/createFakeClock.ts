export function createFakeClock(initialInstant: string, initialTimeZone: string) {
  let now = new Date(initialInstant)
  let timeZone = initialTimeZone
  return {
    getNow: () => now,
    getTimeZone: () => timeZone,
    setNow(instant: string | Date) {
      now = new Date(instant)
    },
    setTimeZone(nextTimeZone: string) {
      timeZone = nextTimeZone
    },
  }
}
