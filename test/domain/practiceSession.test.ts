import { createDailyProgress } from '@/domain/dailyProgress'
import { LETTERS } from '@/domain/letters'
import { getSessionLength, planPracticeSession } from '@/domain/practiceSession'
import { createLetterStats, joinGlyphs, TODAY } from './createLetterStats'

const ALL_GLYPHS = joinGlyphs(LETTERS)

const describePlan = (letterStats, length) =>
  planPracticeSession(letterStats, TODAY, length).map(({ letter, kind }) => `${letter.glyph} ${kind}`)

test.each([
  [0, 10],
  [7, 3],
  [9, 1],
  [10, 5],
  [14, 5],
])('at %s of 10 the session has %s letters', (attemptsCount, expected) => {
  expect(getSessionLength({ ...createDailyProgress(TODAY, 10), attemptsCount })).toBe(expected)
})

test('the first session teaches new letters from あ', () => {
  expect(describePlan({}, 3)).toEqual(['あ new', 'い new', 'う new'])
})

test('due reviews come first, then undrawn letters, then the weakest', () => {
  const letterStats = createLetterStats(
    [ALL_GLYPHS.replace('き', ''), 90, 1],
    ['ヲ', 50, 1],
    ['ぬ', 0, 1],
    ['ぬ', 60, 1],
  )
  expect(describePlan(letterStats, 3)).toEqual(['ヲ review', 'き new', 'ぬ trace'])
})

test('a session shorter than the review queue holds only the oldest reviews', () => {
  expect(describePlan(createLetterStats(['あい', 50, 1], ['う', 50, 2]), 2)).toEqual([
    'う review',
    'あ review',
  ])
})

test.each([
  ['nothing drawn', {}],
  ['a few weak letters due', createLetterStats([ALL_GLYPHS, 90], ['あいう', 10, 1])],
  ['everything due', createLetterStats([ALL_GLYPHS, 50, 1])],
])('a session of 50 with %s has 50 distinct letters', (_name, letterStats) => {
  const letterIds = planPracticeSession(letterStats, TODAY, 50).map(({ letter }) => letter.id)
  expect([letterIds.length, new Set(letterIds).size]).toEqual([50, 50])
})
