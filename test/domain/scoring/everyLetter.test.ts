import type { Point } from '@/domain/geometry'
import { getReferenceStrokes, LETTERS } from '@/domain/letters'
import { getLookAlikes } from '@/domain/lookAlikes'
import { diagnoseDrawing } from '@/domain/scoring/diagnoseDrawing'
import { isFault } from '@/domain/scoring/finding'
import { createSeededRandom } from '../../../dev/createSeededRandom'
import { addWobble, reverseStroke, splitStroke, transformDrawing } from './drawings'

const WOBBLY_TRACE_COUNT = 20

/** Replaces `count` strokes from `index` on. */
function replaceStrokes(strokes: Point[][], index: number, count: number, replacements: Point[][]) {
  return [...strokes.slice(0, index), ...replacements, ...strokes.slice(index + count)]
}

const LETTER_CASES = LETTERS.map((letter) => ({ letter, strokes: getReferenceStrokes(letter) }))
const STROKE_CASES = LETTER_CASES.flatMap(({ letter, strokes }) =>
  strokes.map((_, strokeIndex) => ({ letter, strokes, strokeIndex })),
)
const LIFT_CASES = STROKE_CASES.filter(({ strokes, strokeIndex }) => strokeIndex < strokes.length - 1)
const LOOK_ALIKE_CASES = LETTERS.flatMap((letter) =>
  getLookAlikes(letter)
    .filter(({ strokes }) => strokes.length === letter.strokes.length)
    .map((lookAlike) => ({ letter, lookAlike })),
)

test.each(LETTER_CASES)('$letter.id traced exactly has no finding', ({ letter, strokes }) => {
  expect(diagnoseDrawing(strokes, letter)).toEqual([])
})

test.each(LETTER_CASES)('$letter.id written small in a corner has no finding', ({ letter, strokes }) => {
  expect(diagnoseDrawing(transformDrawing(strokes, 0.3, 0.65, 0.05), letter)).toEqual([])
})

test.each(LETTER_CASES)('$letter.id traced with jitter has no fault', ({ letter, strokes }) => {
  const random = createSeededRandom(letter.order)
  const traces = Array.from({ length: WOBBLY_TRACE_COUNT }, () => addWobble(strokes, random))
  expect(traces.flatMap((trace) => diagnoseDrawing(trace, letter)).filter(isFault)).toEqual([])
})

test.each(LETTER_CASES.filter(({ strokes }) => strokes.length > 1))(
  '$letter.id stopped after a wobbly first stroke lacks the others',
  ({ letter, strokes }) => {
    const firstStroke = addWobble(strokes.slice(0, 1), createSeededRandom(letter.order))
    const expected = letter.strokes.slice(1).map(({ index }) => ({ kind: 'missing', strokeIndex: index }))
    expect(diagnoseDrawing(firstStroke, letter)).toEqual(expected)
  },
)

test.each(STROKE_CASES.filter(({ strokes }) => strokes.length > 1))(
  '$letter.id without stroke $strokeIndex',
  ({ letter, strokes, strokeIndex }) => {
    const drawing = replaceStrokes(strokes, strokeIndex, 1, [])
    expect(diagnoseDrawing(drawing, letter)).toEqual([{ kind: 'missing', strokeIndex }])
  },
)

test.each(STROKE_CASES)(
  '$letter.id with stroke $strokeIndex reversed',
  ({ letter, strokes, strokeIndex }) => {
    const drawing = replaceStrokes(strokes, strokeIndex, 1, [reverseStroke(strokes[strokeIndex])])
    expect(diagnoseDrawing(drawing, letter)).toEqual([{ kind: 'reversed', strokeIndex }])
  },
)

test.each(STROKE_CASES)('$letter.id with stroke $strokeIndex split', ({ letter, strokes, strokeIndex }) => {
  const drawing = replaceStrokes(strokes, strokeIndex, 1, splitStroke(strokes[strokeIndex]))
  expect(diagnoseDrawing(drawing, letter)).toEqual([{ kind: 'split', strokeIndex }])
})

test.each(LIFT_CASES)(
  '$letter.id without a lift after stroke $strokeIndex',
  ({ letter, strokes, strokeIndex }) => {
    const drawing = replaceStrokes(strokes, strokeIndex, 2, [
      strokes.slice(strokeIndex, strokeIndex + 2).flat(),
    ])
    expect(diagnoseDrawing(drawing, letter)).toEqual([{ kind: 'joined', strokeIndex }])
  },
)

test.each(LIFT_CASES)(
  '$letter.id with stroke $strokeIndex and the next swapped',
  ({ letter, strokes, strokeIndex }) => {
    const drawing = replaceStrokes(strokes, strokeIndex, 2, [strokes[strokeIndex + 1], strokes[strokeIndex]])
    expect(diagnoseDrawing(drawing, letter)).toEqual([
      { kind: 'order', strokeIndex, expectedStrokeIndex: strokeIndex },
    ])
  },
)

test.each(LOOK_ALIKE_CASES)('$lookAlike.id written for $letter.id is named', ({ letter, lookAlike }) => {
  expect(diagnoseDrawing(getReferenceStrokes(lookAlike), letter)).toEqual([
    { kind: 'wrongLetter', letterId: lookAlike.id },
  ])
})
