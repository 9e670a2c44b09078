import { getLetter, LETTERS } from '@/domain/letters'
import { findLookAlikePair, getLookAlikes } from '@/domain/lookAlikes'
import { lookAlikes as bulgarianLines } from '@/i18n/bg/lookAlikes'
import { lookAlikes as englishLines } from '@/i18n/en/lookAlikes'

const MAX_LINE_LENGTH = 70

const PAIRS = LETTERS.flatMap((first) =>
  getLookAlikes(first).map((second) => ({ first, second, key: findLookAlikePair(first, second)! })),
)

test('ね has ぬ, れ and わ as look-alikes', () => {
  expect(getLookAlikes(getLetter('hira_ne')).map(({ glyph }) => glyph)).toEqual(['ぬ', 'れ', 'わ'])
})

test('unrelated letters form no pair', () => {
  expect(findLookAlikePair(getLetter('hira_a'), getLetter('hira_ku'))).toBeUndefined()
})

test('a pair is found in either order', () => {
  expect(PAIRS.filter(({ first, second, key }) => findLookAlikePair(second, first) !== key)).toEqual([])
})

test('a pair is two different letters of one script', () => {
  expect(PAIRS.filter(({ first, second }) => first === second || first.script !== second.script)).toEqual([])
})

describe.each([
  ['English', englishLines, '“', '”'],
  ['Bulgarian', bulgarianLines, '„', '“'],
])('the %s lines', (_, lines, openingQuote, closingQuote) => {
  test('match the pairs one to one', () => {
    expect(new Set(Object.keys(lines))).toEqual(new Set(PAIRS.map(({ key }) => key)))
  })

  test('name both letters by their quoted readings', () => {
    const incomplete = PAIRS.filter(
      ({ first, key }) => !lines[key].includes(openingQuote + first.reading + closingQuote),
    )
    expect(incomplete.map(({ key }) => key)).toEqual([])
  })

  test('contain no kana, which a font would draw', () => {
    expect(Object.values(lines).filter((line) => /[\u3040-\u30ff]/.test(line))).toEqual([])
  })

  test('are short', () => {
    expect(Object.values(lines).filter((line) => line.length > MAX_LINE_LENGTH)).toEqual([])
  })
})
