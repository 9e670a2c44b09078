import { getDistance } from '@/domain/geometry'
import { getLetter, getNextLetter, LETTERS, LETTERS_BY_SCRIPT } from '@/domain/letters'

// Textbook stroke counts, written independently of KanjiVG.
const GLYPHS_BY_STROKE_COUNT = {
  1: 'くしそつてのひへるろんノフヘレ',
  2: 'いうえこすちとぬねみめゆよらりれわアイカクコスセソトナニヌハヒマムメヤユラリルワン',
  3: 'あおかけさせにはまむもやをウエオキケサシタチツテミモヨロヲ',
  4: 'きたなふほネホ',
}

test('each script has 46 letters', () => {
  expect([LETTERS_BY_SCRIPT.hiragana.length, LETTERS_BY_SCRIPT.katakana.length]).toEqual([46, 46])
})

test.each(Object.entries(GLYPHS_BY_STROKE_COUNT))(
  'the letters with %s strokes match the table',
  (count, expected) => {
    const glyphs = LETTERS.filter((letter) => letter.strokes.length === Number(count)).map(
      ({ glyph }) => glyph,
    )
    expect(glyphs.join('')).toBe(expected)
  },
)

test.each([
  ['hira_ka', 'か'],
  ['hira_wo', 'を'],
  ['kata_shi', 'シ'],
  ['kata_n', 'ン'],
])('%s is %s', (letterId, glyph) => {
  expect(getLetter(letterId).glyph).toBe(glyph)
})

test('getLetter names an unknown letterId', () => {
  expect(() => getLetter('hira_xx')).toThrow('hira_xx')
})

test('the last letter of a script has no next letter', () => {
  expect(getNextLetter(getLetter('hira_n'))).toBeUndefined()
})

test('every point and stroke number lies inside the pad', () => {
  const points = LETTERS.flatMap(({ strokes }) =>
    strokes.flatMap((stroke) => [...stroke.points, stroke.labelAt]),
  )
  expect(points.filter(({ x, y }) => Math.min(x, y, 1 - x, 1 - y) < 0.04)).toEqual([])
})

test('no stroke number overlaps another', () => {
  const overlapping = LETTERS.filter(({ strokes }) =>
    strokes.some((a) => strokes.some((b) => a !== b && getDistance(a.labelAt, b.labelAt) < 0.08)),
  )
  expect(overlapping.map(({ id }) => id)).toEqual([])
})
