import * as fc from 'fast-check'
import { getBoundingBox, type Point } from '@/domain/geometry'
import { getLetter, getReferenceStrokes, type Letter } from '@/domain/letters'
import { analyzeDrawing, type DrawingAnalysis } from '@/domain/scoring/diagnoseDrawing'
import {
  createStroke,
  drawingArbitrary,
  getStrokes,
  letterArbitrary,
  PROPERTY_OPTIONS,
  reverseStroke,
  splitStroke,
  strokeArbitrary,
  transformDrawing,
} from './drawings'

const KA = getLetter('hira_ka')
const [FIRST, SECOND, THIRD] = getStrokes('hira_ka')
const STRAY_MARK = createStroke([0.9, 0.95], [0.75, 0.85])

describe('strokeMatches', () => {
  test.each([
    ['reordered strokes', [SECOND, FIRST, THIRD], [[1], [0], [2]]],
    ['an extra stroke', [FIRST, STRAY_MARK, SECOND, THIRD], [[0], [], [1], [2]]],
    ['joined strokes', [FIRST, [...SECOND, ...THIRD]], [[0], [1, 2]]],
    ['a split stroke', [...splitStroke(FIRST), SECOND, THIRD], [[0], [0], [1], [2]]],
    ['another letter', getStrokes('hira_ma'), [[], [], []]],
  ])('follow %s', (_, strokes, expected) => {
    expect(analyzeDrawing(strokes, KA).strokeMatches).toEqual(expected)
  })
})

describe('referenceTransform', () => {
  test.each([
    ['a complete drawing', [FIRST, SECOND, THIRD]],
    ['a drawing with a missing stroke', [FIRST, SECOND]],
    ['a drawing with an extra stroke', [FIRST, SECOND, THIRD, STRAY_MARK]],
    ['a drawing with a reversed stroke', [reverseStroke(FIRST), SECOND, THIRD]],
  ])('recovers the size and position of %s', (_, strokes) => {
    expect(analyzeDrawing(transformDrawing(strokes, 0.5, 0.4, 0.1), KA).referenceTransform).toEqual({
      scale: expect.closeTo(0.5, 1),
      offset: { x: expect.closeTo(0.4, 1), y: expect.closeTo(0.1, 1) },
    })
  })

  test('keeps the reference readable over a tiny drawing', () => {
    const tinyDrawing = transformDrawing([FIRST, SECOND, THIRD], 0.05, 0.5, 0.5)
    expect(analyzeDrawing(tinyDrawing, KA).referenceTransform.scale).toBe(0.35)
  })

  test('leaves the reference as it is over a single point', () => {
    const { referenceTransform } = analyzeDrawing([createStroke([0.1, 0.1])], KA)
    expect(referenceTransform).toEqual({ scale: 1, offset: { x: 0, y: 0 } })
  })
})

describe('for any drawing', () => {
  // Random strokes are nearly always unrecognized, so half of the drawings are made from the letter's strokes.
  const caseArbitrary = letterArbitrary.chain((letter) => {
    const strokes = getReferenceStrokes(letter)
    const pieces = [
      ...strokes,
      ...strokes.map(reverseStroke),
      ...strokes.flatMap((points) => splitStroke(points)),
    ]
    const pieceArbitrary = fc.oneof({ arbitrary: fc.constantFrom(...pieces), weight: 5 }, strokeArbitrary)
    return fc.record({
      letter: fc.constant(letter),
      strokes: fc.oneof(drawingArbitrary, fc.array(pieceArbitrary, { maxLength: 6 })),
    })
  })

  function assertProperty(check: (analysis: DrawingAnalysis, letter: Letter, strokes: Point[][]) => void) {
    fc.assert(
      fc.property(caseArbitrary, ({ letter, strokes }) =>
        check(analyzeDrawing(strokes, letter), letter, strokes),
      ),
      PROPERTY_OPTIONS,
    )
  }

  test('each finding indexes an existing stroke', () => {
    assertProperty(({ findings }, letter, strokes) => {
      const outOfRange = findings.filter((finding) => {
        const indexedStrokes = finding.kind === 'extra' || finding.kind === 'order' ? strokes : letter.strokes
        return 'strokeIndex' in finding && indexedStrokes[finding.strokeIndex] === undefined
      })
      expect(outOfRange).toEqual([])
    })
  })

  test('each drawn stroke has a list of existing reference strokes', () => {
    assertProperty(({ strokeMatches }, letter, strokes) => {
      const isValid = strokeMatches.map((indexes) => indexes.every((index) => index in letter.strokes))
      expect(isValid).toEqual(strokes.map(() => true))
    })
  })

  test('a wrong stroke count is a fault', () => {
    assertProperty(({ findings }, letter, strokes) => {
      fc.pre(strokes.length !== letter.strokes.length)
      expect(findings[0].kind).toMatch(/unrecognized|missing|joined|split|extra/)
    })
  })

  test('the transformed reference lies inside the pad', () => {
    assertProperty(({ referenceTransform: { scale, offset } }, letter) => {
      const box = getBoundingBox(transformDrawing(getReferenceStrokes(letter), scale, offset.x, offset.y))
      expect(Math.min(box.left, box.top, 1 - box.right, 1 - box.bottom)).toBeGreaterThanOrEqual(0)
    })
  })
})
