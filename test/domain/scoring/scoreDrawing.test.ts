import * as fc from 'fast-check'
import { resampleStroke } from '@/domain/geometry'
import { getLetter, getReferenceStrokes, LETTERS } from '@/domain/letters'
import { PASSING_SCORE } from '@/domain/letterStats'
import { scoreDrawing } from '@/domain/scoring/scoreDrawing'
import { createSeededRandom } from '../../../dev/createSeededRandom'
import {
  addWobble,
  createStroke,
  drawingArbitrary,
  getStrokes,
  letterArbitrary,
  PROPERTY_OPTIONS,
  reverseStroke,
  strokeArbitrary,
  transformDrawing,
} from './drawings'

const EDGE_STROKE = createStroke([0.98, 0.02], [0.98, 0.98])

describe.each(LETTERS)('$id', (letter) => {
  const strokes = getReferenceStrokes(letter)

  test('the reference scores 100', () => {
    expect(scoreDrawing(strokes, letter).score).toBe(100)
  })

  test('an extra last stroke anywhere on the pad scores 85', () => {
    fc.assert(
      fc.property(strokeArbitrary, (extraStroke) => {
        expect(scoreDrawing([...strokes, extraStroke], letter).score).toBe(85)
      }),
      { ...PROPERTY_OPTIONS, numRuns: 20, examples: [[EDGE_STROKE]] },
    )
  })
})

test('a perfect first half of い scores 50', () => {
  expect(scoreDrawing(getStrokes('hira_i').slice(0, 1), getLetter('hira_i')).score).toBe(50)
})

test('a reversed stroke earns half of its reversed similarity', () => {
  const [first, second] = getStrokes('hira_i')
  const { similarities } = scoreDrawing([first, reverseStroke(second)], getLetter('hira_i'))
  expect(similarities).toEqual([expect.closeTo(1), expect.closeTo(0.5)])
})

test('a stroke that is equally far in both directions is not halved', () => {
  const letter = getLetter('kata_ni')
  const line = createStroke([0.1, 0.5], [0.9, 0.5])
  const lineLetter = { ...letter, strokes: [{ ...letter.strokes[0], points: [...line, line[0]] }] }
  expect(scoreDrawing([[...line, line[0]]], lineLetter).score).toBe(100)
})

test('strokes are paired in drawing order', () => {
  const [first, second] = getStrokes('hira_i')
  expect(scoreDrawing([second, first], getLetter('hira_i')).score).toBe(0)
})

test('drawing speed does not change the score', () => {
  const samples = resampleStroke(getStrokes('hira_no')[0], 400)
  const slowThenFast = samples.filter((_, index) => index < 100 || index % 3 === 0)
  expect(scoreDrawing([slowThenFast], getLetter('hira_no')).score).toBe(100)
})

test('the aspect ratio is kept, so a squashed letter loses points', () => {
  const squashed = getStrokes('kata_ro').map((points) => points.map(({ x, y }) => ({ x, y: y / 3 })))
  expect(scoreDrawing(squashed, getLetter('kata_ro')).score).toBeLessThan(60)
})

test('many extra strokes stop at 0', () => {
  const strokes = [...getStrokes('hira_ku'), ...Array(7).fill(EDGE_STROKE)]
  expect(scoreDrawing(strokes, getLetter('hira_ku')).score).toBe(0)
})

test('れ written for わ still passes, which is why findings exist', () => {
  expect(scoreDrawing(getStrokes('hira_re'), getLetter('hira_wa')).score).toBeGreaterThanOrEqual(
    PASSING_SCORE,
  )
})

test.each([
  ['a vertical line', createStroke([0.5, 0.1], [0.5, 0.9])],
  ['a horizontal line', createStroke([0.1, 0.5], [0.9, 0.5])],
  ['a single point', createStroke([0.5, 0.5])],
])('%s scores an integer', (_, stroke) => {
  expect(Number.isInteger(scoreDrawing([stroke], getLetter('hira_shi')).score)).toBe(true)
})

test('any drawing scores an integer from 0 to 100', () => {
  const validScores = Array.from({ length: 101 }, (_, score) => score)
  fc.assert(
    fc.property(drawingArbitrary, letterArbitrary, (strokes, letter) => {
      expect(validScores).toContain(scoreDrawing(strokes, letter).score)
    }),
    PROPERTY_OPTIONS,
  )
})

test('moving or scaling a drawing does not change its score', () => {
  const scaleArbitrary = fc.double({ min: 0.1, max: 3, noNaN: true })
  const offsetArbitrary = fc.double({ min: -1, max: 1, noNaN: true })
  const transformArbitrary = fc.tuple(scaleArbitrary, offsetArbitrary, offsetArbitrary)
  const seedArbitrary = fc.integer()
  fc.assert(
    fc.property(letterArbitrary, seedArbitrary, transformArbitrary, (letter, seed, transform) => {
      const strokes = addWobble(getReferenceStrokes(letter), createSeededRandom(seed))
      const transformed = transformDrawing(strokes, ...transform)
      expect(scoreDrawing(transformed, letter).score).toBe(scoreDrawing(strokes, letter).score)
    }),
    PROPERTY_OPTIONS,
  )
})
