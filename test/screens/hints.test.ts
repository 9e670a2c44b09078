import { getLetter, getReferenceStrokes } from '@/domain/letters'
import { analyzeDrawing } from '@/domain/scoring/diagnoseDrawing'
import { scoreDrawing } from '@/domain/scoring/scoreDrawing'
import { getHint } from '@/features/writing/getHint'
import { getOverlay } from '@/features/writing/getOverlay'
import { getTranslator } from '@/i18n/translations'

const letter = getLetter('hira_ka')
const [first, second, third] = getReferenceStrokes(letter)
const movePoints = (points, deltaX, deltaY) => points.map(({ x, y }) => ({ x: x + deltaX, y: y + deltaY }))

function createResult(strokes) {
  const attempt = { score: scoreDrawing(strokes, letter).score }
  return { ...analyzeDrawing(strokes, letter), letter, strokes, attempt, isNewBest: false }
}

test.each([
  ['Perfect!', 'Mastered. It comes back in 7 days.', [first, second, third]],
  ['1 stroke missing', 'Add stroke 3. Start at the top and sweep down to the right.', [first, second]],
  ['Strokes 1 and 2 joined', 'Lift your finger at the end of stroke 1.', [[...first, ...second], third]],
  [
    'Stroke 1 is in pieces',
    'Write it in one go, without lifting your finger.',
    [first.slice(0, 28), first.slice(29), second, third],
  ],
  ['Strokes out of order', 'Write stroke 1 before stroke 2.', [second, first, third]],
  ['Good, the strokes are right', 'Now write stroke 3 higher.', [first, second, movePoints(third, 0, 0.2)]],
])('the hint is "%s"', (title, message, strokes) => {
  expect(getHint(getTranslator('en'), createResult(strokes))).toEqual({ title, message })
})

test('a faultless low score says first that the strokes were right', () => {
  const result = { ...createResult([first, second, third]), attempt: { score: 40 } }
  expect(getHint(getTranslator('en'), result).title).toBe('The strokes are right')
})

test('the overlay colours only the faulty stroke', () => {
  const { drawnTones } = getOverlay(createResult([first, [...second].reverse(), third]), false)
  expect(drawnTones).toEqual(['green', 'orange', 'green'])
})

test('the overlay marks where to lift the finger', () => {
  const { markers } = getOverlay(createResult([[...first, ...second], third]), false)
  expect(markers).toEqual([{ kind: 'lift', position: first[first.length - 1] }])
})

test('on a guide-less pad the reference is laid over the drawing', () => {
  const strokes = [first, second, third].map((points) =>
    points.map(({ x, y }) => ({ x: x * 0.6, y: y * 0.6 + 0.3 })),
  )
  const [start] = getOverlay(createResult(strokes), true).reference[0].points
  expect(start).toEqual({ x: expect.closeTo(strokes[0][0].x, 1), y: expect.closeTo(strokes[0][0].y, 1) })
})
