import { getLetter } from '@/domain/letters'
import { getStrokeDirection } from '@/domain/strokeDirection'

test.each([
  ['kata_ni', 0, 'right'],
  ['kata_to', 0, 'down'],
  ['kata_so', 1, 'downLeft'],
  ['kata_n', 1, 'upRight'],
  ['hira_no', 0, 'curved'],
])('%s, stroke index %d, runs %s', (letterId, strokeIndex, expected) => {
  expect(getStrokeDirection(getLetter(letterId).strokes[strokeIndex].points)).toBe(expected)
})
