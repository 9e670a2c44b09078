import { getNextSort, getStatsRows } from '@/domain/statsTable'

const letterStats = {
  hira_i: { timesDrawn: 1, bestScore: 90, scoreSum: 90 },
  hira_u: { timesDrawn: 4, bestScore: 95, scoreSum: 200 },
  kata_a: { timesDrawn: 2, bestScore: 0, scoreSum: 0 },
}
const getLetterIds = (script, column, isAscending) =>
  getStatsRows(letterStats, script, { column, isAscending }).map(({ id }) => id)

test.each([
  ['timesDrawn', ['hira_u', 'kata_a', 'hira_i']],
  ['best', ['hira_u', 'hira_i', 'kata_a']],
  ['average', ['hira_i', 'hira_u', 'kata_a']],
  ['letter', ['kata_n', 'kata_wo', 'kata_wa']],
])('sorts by %s, descending', (column, expected) => {
  expect(getLetterIds('all', column, false).slice(0, 3)).toEqual(expected)
})

test('ascending, a best score of 0 comes after the letters never drawn', () => {
  expect(getLetterIds('all', 'best', true).slice(-3)).toEqual(['kata_a', 'hira_i', 'hira_u'])
})

test.each([
  ['all', 92],
  ['katakana', 46],
])('the filter %s leaves %d rows', (script, rowCount) => {
  expect(getLetterIds(script, 'letter', true)).toHaveLength(rowCount)
})

test('pressing the sorted column reverses it', () => {
  expect(getNextSort({ column: 'best', isAscending: false }, 'best')).toEqual({
    column: 'best',
    isAscending: true,
  })
})
