import { bg } from '@/i18n/bg'
import { en } from '@/i18n/en'
import { getTranslator } from '@/i18n/translations'

function flattenStrings(tree, prefix = '') {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenStrings(value, `${prefix}${key}.`),
  )
}

const getPlaceholders = (tree) =>
  Object.fromEntries(
    flattenStrings(tree).map(([key, text]) => [key, [...new Set(text.match(/{{\w+}}/g))].sort()]),
  )

test('both languages have the same keys and placeholders', () => {
  expect(getPlaceholders(bg)).toEqual(getPlaceholders(en))
})

test('every Bulgarian string with words is in Cyrillic', () => {
  const hasLatinWordsOnly = (text) => /[a-z]/i.test(text.replace(/{{\w+}}/g, '')) && !/[а-я]/i.test(text)
  const keys = flattenStrings(bg)
    .filter(([, text]) => hasLatinWordsOnly(text))
    .map(([key]) => key)
  // These two hold only proper names.
  expect(keys).toEqual(['about.credits.font', 'about.credits.icons'])
})

test('no string contains kana, which are drawn from the stroke data', () => {
  expect([...flattenStrings(en), ...flattenStrings(bg)].filter(([, text]) => /[ぁ-ヿ]/.test(text))).toEqual(
    [],
  )
})

test.each([
  [1, '1 рунд с карти'],
  [2, '2 рунда с карти'],
])('Bulgarian uses its counting form for %d', (count, expected) => {
  expect(getTranslator('bg')('home.flashcardRounds', { count })).toBe(expected)
})
