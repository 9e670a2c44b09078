import {
  addDays,
  addMonths,
  getDaysBetween,
  getLocalDate,
  getMonthWeeks,
  getWeekDates,
  getWeekday,
} from '@/domain/localDate'

test.each([
  ['Pacific/Kiritimati', '2027-05-20'],
  ['Europe/Sofia', '2027-05-19'],
  ['Pacific/Pago_Pago', '2027-05-18'],
])('10:30 UTC on 19 May in %s is on %s', (timeZone, expected) => {
  expect(getLocalDate(new Date('2027-05-19T10:30:00Z'), timeZone)).toBe(expected)
})

test.each([
  ['2027-10-31', 1, '2027-11-01'],
  ['2028-02-28', 1, '2028-02-29'],
  ['2027-12-29', 7, '2028-01-05'],
  ['2027-03-01', -1, '2027-02-28'],
])('%s and %s days is %s', (localDate, dayCount, expected) => {
  expect(addDays(localDate, dayCount)).toBe(expected)
  expect(getDaysBetween(localDate, expected)).toBe(dayCount)
})

test.each([
  ['2027-12', 1, '2028-01'],
  ['2027-01', -1, '2026-12'],
])('%s and %s months is %s', (month, monthCount, expected) => {
  expect(addMonths(month, monthCount)).toBe(expected)
})

test('Sunday is weekday 0', () => {
  expect(getWeekday('2027-05-23')).toBe(0)
})

test.each(['2027-05-17', '2027-05-23'])(
  'the week of %s runs from Monday 17 to Sunday 23 May',
  (localDate) => {
    const dates = getWeekDates(localDate)
    expect([dates[0], dates.at(-1)]).toEqual(['2027-05-17', '2027-05-23'])
  },
)

test.each([
  ['2027-02', '2027-02-01', '2027-02-28'],
  ['2027-05', '2027-04-26', '2027-06-06'],
  ['2027-12', '2027-11-29', '2028-01-02'],
])('the weeks of %s run from %s to %s', (month, firstDate, lastDate) => {
  const dates = getMonthWeeks(month).flat()
  expect([dates[0], dates.at(-1)]).toEqual([firstDate, lastDate])
})
