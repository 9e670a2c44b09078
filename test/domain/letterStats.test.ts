import { getAverageScore, getDrawnLetters, isMastered } from '@/domain/letterStats'
import { createLetterStats } from './createLetterStats'

test.each([
  [0, 1, '2027-05-20'],
  [59, 1, '2027-05-20'],
  [60, 3, '2027-05-22'],
  [84, 3, '2027-05-22'],
  [85, 7, '2027-05-26'],
  [100, 7, '2027-05-26'],
])('a score of %s sets a review interval of %s days', (score, reviewIntervalDays, nextReviewDate) => {
  expect(createLetterStats(['あ', score]).hira_a).toMatchObject({ reviewIntervalDays, nextReviewDate })
})

test('the latest score sets the interval, not the best', () => {
  expect(createLetterStats(['あ', 100], ['あ', 30]).hira_a.reviewIntervalDays).toBe(1)
})

test('the average is rounded to an integer', () => {
  expect(getAverageScore(createLetterStats(['あ', 100], ['あ', 33]).hira_a)).toBe(67)
})

test('a letter that was never drawn has an average of 0', () => {
  expect(getAverageScore(undefined)).toBe(0)
})

test('a letter stays mastered after a low score', () => {
  expect(isMastered(createLetterStats(['あ', 85], ['あ', 10]).hira_a)).toBe(true)
})

test('a letter with a best score of 0 counts as drawn', () => {
  expect(getDrawnLetters(createLetterStats(['あ', 0]))).toHaveLength(1)
})
