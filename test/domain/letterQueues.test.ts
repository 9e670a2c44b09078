import {
  findNextReviewDate,
  GAME_ROUND_LENGTH,
  getDueLetters,
  getWeakestLetters,
  pickGameLetters,
} from '@/domain/letterQueues'
import { LETTERS, LETTERS_BY_SCRIPT } from '@/domain/letters'
import { createLetterStats, joinGlyphs, TODAY } from './createLetterStats'

describe('reviews', () => {
  test('a letter that was never drawn is not due', () => {
    expect(getDueLetters({}, TODAY)).toEqual([])
  })

  test('a letter is due on its review date and after it, not before', () => {
    const letterStats = createLetterStats(['あ', 70, 4], ['い', 70, 3], ['う', 70, 2])
    expect(joinGlyphs(getDueLetters(letterStats, TODAY))).toBe('あい')
  })

  test('due letters are ordered by due date, then script, then gojūon order', () => {
    const letterStats = createLetterStats(['ア', 50, 1], ['ん', 50, 1], ['か', 50, 1], ['ヲ', 50, 5])
    expect(joinGlyphs(getDueLetters(letterStats, TODAY))).toBe('ヲかんア')
  })

  test('the next review date is the earliest of all letters', () => {
    expect(findNextReviewDate(createLetterStats(['あ', 90], ['い', 70]))).toBe('2027-05-22')
  })

  test('there is no next review date before the first drawing', () => {
    expect(findNextReviewDate({})).toBeUndefined()
  })
})

describe('weakest letters', () => {
  const getWeakestGlyphs = (letterStats) =>
    joinGlyphs(getWeakestLetters(letterStats).map(({ letter }) => letter))

  test('are the five drawn letters with the lowest average', () => {
    const letterStats = createLetterStats(['あい', 90], ['うえお', 60], ['か', 95], ['か', 5], ['き', 20])
    expect(getWeakestGlyphs(letterStats)).toBe('きかうえお')
  })

  test('include a best score of 0 and no undrawn letter', () => {
    expect(getWeakestGlyphs(createLetterStats(['ん', 0]))).toBe('ん')
  })
})

describe('game rounds', () => {
  const pickGlyphs = (letterStats, letters = LETTERS) =>
    joinGlyphs(pickGameLetters(letterStats, TODAY, GAME_ROUND_LENGTH, letters))

  test.each([
    ['both scripts', LETTERS],
    ['hiragana', LETTERS_BY_SCRIPT.hiragana],
  ])('a learner who knows only あ to お is asked for exactly those in %s', (_name, letters) => {
    expect(pickGlyphs(createLetterStats(['あいうえお', 100]), letters)).toBe('あいうえお')
  })

  test('a learner who knows only あ to お and chooses katakana gets its first five letters', () => {
    expect(pickGlyphs(createLetterStats(['あいうえお', 70]), LETTERS_BY_SCRIPT.katakana)).toBe('アイウエオ')
  })

  test('a round fills up from the next undrawn letters', () => {
    expect(pickGlyphs(createLetterStats(['いね', 70]))).toBe('いねあうえ')
  })

  test('the weaker of two equally recent letters comes first', () => {
    expect(pickGlyphs(createLetterStats(['あ', 80, 1], ['い', 40, 1]))).toMatch(/^いあ/)
  })

  test('the less recent of two equally weak letters comes first', () => {
    expect(pickGlyphs(createLetterStats(['あ', 70, 1], ['い', 70, 6]))).toMatch(/^いあ/)
  })

  test('letters written today rank after the others, so that consecutive rounds differ', () => {
    expect(pickGlyphs(createLetterStats(['あいうえお', 60], ['かきくけこ', 75, 1]))).toBe('かきくけこ')
  })
})
