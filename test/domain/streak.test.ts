import { listDates } from '@/domain/localDate'
import { getStreak } from '@/domain/streak'

const TODAY = '2027-05-19'

test.each([
  ['no practice', [], 0],
  ['today alone', ['2027-05-19'], 1],
  ['a run that ends today', ['2027-05-17', '2027-05-18', '2027-05-19'], 3],
  ['a run that ends yesterday', ['2027-05-17', '2027-05-18'], 2],
  ['a run that ended two days ago', ['2027-05-16', '2027-05-17'], 0],
  ['today after a missed day', ['2027-05-16', '2027-05-17', '2027-05-19'], 1],
  ['a run that continues past today', ['2027-05-18', '2027-05-19', '2027-05-20'], 3],
  ['a run that starts tomorrow', ['2027-05-20', '2027-05-21'], 0],
  ['a run that ends yesterday, and a later date', ['2027-05-17', '2027-05-18', '2028-01-01'], 2],
])('the current streak of %s', (_name, practiceDates, expected) => {
  expect(getStreak(practiceDates, TODAY).current).toBe(expected)
})

test('the longest streak outlasts a missed day', () => {
  expect(getStreak([...listDates('2027-04-01', 9), TODAY], TODAY)).toEqual({
    current: 1,
    longest: 9,
    lastPracticeDate: TODAY,
  })
})

test.each([
  ['New Year', ['2027-12-31', '2028-01-01']],
  ['a leap day', ['2028-02-28', '2028-02-29', '2028-03-01']],
  ['the start of summer time', ['2027-03-27', '2027-03-28', '2027-03-29']],
])('a streak continues across %s', (_name, practiceDates) => {
  expect(getStreak(practiceDates, practiceDates.at(-1)).current).toBe(practiceDates.length)
})

test('missing a leap day ends the streak', () => {
  expect(getStreak(['2028-02-28', '2028-03-01'], '2028-03-01').current).toBe(1)
})
