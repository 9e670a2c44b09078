import { getCalendars } from 'expo-localization'
import { deviceClock } from '@/services/deviceClock'

jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }))

test('getNow returns the system time', () => {
  const now = new Date('2027-05-19T09:00:00Z')
  jest.useFakeTimers({ now })
  expect(deviceClock.getNow()).toEqual(now)
})

test('getTimeZone follows a change of the system zone', () => {
  for (const timeZone of ['Europe/Sofia', 'Asia/Tokyo']) {
    jest
      .mocked(getCalendars)
      .mockReturnValue([{ timeZone, calendar: null, uses24hourClock: true, firstWeekday: null }])
    expect(deviceClock.getTimeZone()).toBe(timeZone)
  }
})
