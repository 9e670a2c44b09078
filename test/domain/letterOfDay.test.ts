import { getLetterOfDay } from '@/domain/letterOfDay'
import { listDates } from '@/domain/localDate'

const countLetters = (dates) => new Set(dates.map(getLetterOfDay)).size

test('every 365 consecutive days from 2026 to 2046 reach at least 85 letters', () => {
  const dates = listDates('2026-01-01', 21 * 365)
  const letterCounts = dates.slice(365).map((_, index) => countLetters(dates.slice(index, index + 365)))
  expect(Math.min(...letterCounts)).toBeGreaterThanOrEqual(85)
})

test('five years reach all 92 letters', () => {
  expect(countLetters(listDates('2027-01-01', 5 * 365))).toBe(92)
})

test('a date before 1970, as after a clock reset, has a letter', () => {
  expect(getLetterOfDay('1969-12-31')).toHaveProperty('glyph')
})
