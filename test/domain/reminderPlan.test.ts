import { getLetterOfDay } from '@/domain/letterOfDay'
import { listDates } from '@/domain/localDate'
import { planReminders } from '@/domain/reminderPlan'
import { createDefaultSettings, type Settings } from '@/domain/settings'

type PlanOptions = Partial<Settings> & { now?: string; timeZone?: string; isGoalMetToday?: boolean }

/** The default time is Wednesday, 19 May 2027, 12:00 in Sofia. */
function createPlan({
  now = '2027-05-19T09:00:00Z',
  timeZone = 'Europe/Sofia',
  isGoalMetToday = false,
  ...settings
}: PlanOptions = {}) {
  return planReminders({
    settings: { ...createDefaultSettings('en'), reminderOn: true, ...settings },
    isGoalMetToday,
    now: new Date(now),
    timeZone,
  })
}

const listPlannedDates = (options?: PlanOptions) => createPlan(options).map(({ localDate }) => localDate)

const listTriggers = (date: string, options?: PlanOptions) =>
  createPlan(options)
    .filter(({ localDate }) => localDate === date)
    .map(({ triggerAt }) => triggerAt.toISOString())

test('plans nothing while the reminder is off', () => {
  expect(createPlan({ reminderOn: false })).toEqual([])
})

test('plans today and the next 7 days in ascending order', () => {
  expect(listPlannedDates()).toEqual(listDates('2027-05-19', 8))
})

test('gives each reminder the letter of its own date', () => {
  expect(createPlan().map(({ letterId }) => letterId)).toEqual(
    listDates('2027-05-19', 8).map((localDate) => getLetterOfDay(localDate).id),
  )
})

test.each([
  [0, ['2027-05-23']],
  [1, ['2027-05-24']],
  [2, ['2027-05-25']],
  [3, ['2027-05-19', '2027-05-26']],
  [4, ['2027-05-20']],
  [5, ['2027-05-21']],
  [6, ['2027-05-22']],
])('weekday %i alone is planned for %j', (weekday, expectedDates) => {
  expect(listPlannedDates({ reminderDays: [weekday] })).toEqual(expectedDates)
})

test('leaves out a time that has passed and keeps the same weekday a week later', () => {
  expect(listPlannedDates({ reminderDays: [3], reminderTime: '11:59' })).toEqual(['2027-05-26'])
})

test('leaves out a time equal to now', () => {
  expect(listTriggers('2027-05-19', { reminderTime: '12:00' })).toEqual([])
})

test('a met goal removes only today', () => {
  expect(listPlannedDates({ isGoalMetToday: true })).toEqual(listDates('2027-05-20', 7))
})

test.each([
  ['Europe/Sofia', '2027-05-20T16:00:00.000Z'],
  ['Asia/Kathmandu', '2027-05-20T13:15:00.000Z'],
  ['Pacific/Honolulu', '2027-05-21T05:00:00.000Z'],
])('19:00 in %s triggers at %s', (timeZone, expectedInstant) => {
  expect(listTriggers('2027-05-20', { timeZone })).toEqual([expectedInstant])
})

test('starts from the local date where it differs from the UTC date', () => {
  expect(listPlannedDates({ timeZone: 'Pacific/Honolulu', reminderTime: '23:30' })[0]).toBe('2027-05-18')
})

describe('daylight saving time', () => {
  const spring = { now: '2027-03-26T09:00:00Z', reminderTime: '03:30' }
  const autumn = { now: '2027-10-29T09:00:00Z', reminderTime: '03:30' }

  test('a skipped 03:30 in Sofia fires once, at 04:30', () => {
    expect(listTriggers('2027-03-28', spring)).toEqual(['2027-03-28T01:30:00.000Z'])
  })

  test('the days around the change keep 03:30 local time', () => {
    expect([...listTriggers('2027-03-27', spring), ...listTriggers('2027-03-29', spring)]).toEqual([
      '2027-03-27T01:30:00.000Z',
      '2027-03-29T00:30:00.000Z',
    ])
  })

  test('a repeated 03:30 in Sofia fires once', () => {
    expect(listTriggers('2027-10-31', autumn)).toEqual([expect.stringMatching(/^2027-10-31T0[01]:30:00/)])
  })

  test('planning again after a repeated 03:30 has fired adds no second reminder', () => {
    const [firedAt] = listTriggers('2027-10-31', autumn)
    expect(listTriggers('2027-10-31', { ...autumn, now: firedAt })).toEqual([])
  })

  test('a skipped 00:30 in Santiago stays on its own date', () => {
    const options = { now: '2027-09-03T15:00:00Z', timeZone: 'America/Santiago', reminderTime: '00:30' }
    expect(listTriggers('2027-09-05', options)).toEqual(['2027-09-05T04:30:00.000Z'])
  })
})
