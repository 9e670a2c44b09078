import { resampleStroke, type Point } from '@/domain/geometry'
import { getLetter } from '@/domain/letters'
import { diagnoseDrawing } from '@/domain/scoring/diagnoseDrawing'
import { scoreDrawing } from '@/domain/scoring/scoreDrawing'
import { createStroke, getStrokes, reverseStroke, splitStroke, transformStroke } from './drawings'

const STRAY_MARK = createStroke([0.9, 0.95], [0.75, 0.85])
const SCRIBBLE = createStroke(
  [0.1, 0.1],
  [0.9, 0.8],
  [0.2, 0.9],
  [0.8, 0.1],
  [0.5, 0.9],
  [0.1, 0.4],
  [0.9, 0.5],
)

function getFindings(strokes: Point[][], letterId: string) {
  return diagnoseDrawing(strokes, getLetter(letterId))
}

describe('wrongLetter', () => {
  test('is reported alone, even when the score passes', () => {
    expect(getFindings(getStrokes('hira_re'), 'hira_wa')).toEqual([
      { kind: 'wrongLetter', letterId: 'hira_re' },
    ])
  })

  test('names a letter that is no look-alike', () => {
    expect(getFindings(getStrokes('hira_no'), 'hira_ku')).toEqual([
      { kind: 'wrongLetter', letterId: 'hira_no' },
    ])
  })

  test('needs the expected stroke count, so は for ほ lacks a stroke', () => {
    expect(getFindings(getStrokes('hira_ha'), 'hira_ho').map(({ kind }) => kind)).toEqual(['missing'])
  })

  test('never names a letter of the other script', () => {
    expect(getFindings(getStrokes('kata_he'), 'hira_he')).toEqual([])
  })

  test('is not assumed for テ in the wrong order, although that order is エ’s', () => {
    const [top, bar, stem] = getStrokes('kata_te')
    expect(getFindings([top, stem, bar], 'kata_te')).toEqual([
      { kind: 'order', strokeIndex: 1, expectedStrokeIndex: 1 },
    ])
  })
})

describe('unrecognized', () => {
  test.each(['hira_ku', 'hira_shi', 'hira_no'])(
    'is reported for a straight line in place of %s',
    (letterId) => {
      expect(getFindings([createStroke([0.5, 0.1], [0.5, 0.9])], letterId)).toEqual([
        { kind: 'unrecognized' },
      ])
    },
  )

  test.each([
    ['a scribble', [SCRIBBLE]],
    ['several scribbles', [SCRIBBLE, reverseStroke(SCRIBBLE), SCRIBBLE]],
    ['a single point', [createStroke([0.5, 0.5])]],
    ['an empty pad', []],
    ['a stroke without points', [[]]],
    ['50 strokes', Array(50).fill(STRAY_MARK)],
  ])('is reported alone for %s', (_, strokes) => {
    expect(getFindings(strokes, 'hira_ka')).toEqual([{ kind: 'unrecognized' }])
  })
})

describe('missing', () => {
  test('names the reference stroke, and the later strokes are not out of order', () => {
    const [first, , third] = getStrokes('hira_ka')
    expect(getFindings([first, third], 'hira_ka')).toEqual([{ kind: 'missing', strokeIndex: 1 }])
  })
})

describe('joined', () => {
  test('covers き written as fonts print it', () => {
    const [first, second, third, fourth] = getStrokes('hira_ki')
    const bowl = createStroke([0.5, 0.58], [0.33, 0.62], [0.28, 0.7])
    const strokes = [first, second, [...third, ...bowl, ...fourth]]
    expect(getFindings(strokes, 'hira_ki')).toEqual([{ kind: 'joined', strokeIndex: 2 }])
  })

  test('is reported for each lift left out', () => {
    expect(getFindings([getStrokes('kata_mi').flat()], 'kata_mi')).toEqual([
      { kind: 'joined', strokeIndex: 0 },
      { kind: 'joined', strokeIndex: 1 },
    ])
  })

  test('covers strokes that meet at a corner but are not consecutive', () => {
    const [top, middle, sweep] = getStrokes('kata_wo')
    expect(getFindings([[...top, ...sweep], middle], 'kata_wo')[0]).toEqual({
      kind: 'joined',
      strokeIndex: 0,
      laterStrokeIndex: 2,
    })
  })
})

describe('split', () => {
  test('is reported once for three pieces', () => {
    const [start, rest] = splitStroke(getStrokes('hira_ro')[0], 0.3)
    expect(getFindings([start, ...splitStroke(rest)], 'hira_ro')).toEqual([{ kind: 'split', strokeIndex: 0 }])
  })

  test('covers pieces with another stroke drawn between them', () => {
    const [first, second] = getStrokes('kata_ka')
    const [start, end] = splitStroke(first)
    expect(getFindings([start, second, end], 'kata_ka')).toEqual([{ kind: 'split', strokeIndex: 0 }])
  })

  test('covers わ with its diagonal left out between the pieces', () => {
    const [stem, second] = getStrokes('hira_wa')
    const strokes = [stem, splitStroke(second, 0.12)[0], splitStroke(second, 0.35)[1]]
    expect(getFindings(strokes, 'hira_wa')).toEqual([{ kind: 'split', strokeIndex: 1 }])
  })
})

describe('extra', () => {
  test('names the drawn stroke, and the later strokes are not out of order', () => {
    const [first, ...rest] = getStrokes('hira_ka')
    expect(getFindings([first, STRAY_MARK, ...rest], 'hira_ka')).toEqual([{ kind: 'extra', strokeIndex: 1 }])
  })

  test('is reported even at a score of 85', () => {
    const strokes = [...getStrokes('hira_ka'), STRAY_MARK]
    expect([scoreDrawing(strokes, getLetter('hira_ka')).score, getFindings(strokes, 'hira_ka')]).toEqual([
      85,
      [{ kind: 'extra', strokeIndex: 3 }],
    ])
  })

  test('covers a stroke that was drawn twice', () => {
    const [stroke] = getStrokes('hira_shi')
    expect(getFindings([stroke, stroke], 'hira_shi').map(({ kind }) => kind)).toEqual(['extra'])
  })
})

describe('order', () => {
  test('is reported once, at the first position where another stroke was due', () => {
    const [first, second, third, fourth] = getStrokes('hira_ta')
    expect(getFindings([first, fourth, third, second], 'hira_ta')).toEqual([
      { kind: 'order', strokeIndex: 1, expectedStrokeIndex: 1 },
    ])
  })

  test('counts an earlier extra stroke in its drawn index', () => {
    const [first, second] = getStrokes('kata_na')
    expect(getFindings([STRAY_MARK, second, first], 'kata_na')).toEqual([
      { kind: 'extra', strokeIndex: 0 },
      { kind: 'order', strokeIndex: 1, expectedStrokeIndex: 0 },
    ])
  })
})

describe('reversed', () => {
  test('names the reference stroke, wherever it was drawn', () => {
    const [first, second] = getStrokes('kata_na')
    expect(getFindings([reverseStroke(second), first], 'kata_na')).toEqual([
      { kind: 'order', strokeIndex: 0, expectedStrokeIndex: 0 },
      { kind: 'reversed', strokeIndex: 1 },
    ])
  })
})

describe('shape', () => {
  test.each([
    ['high', 0, -0.14],
    ['low', 0, 0.14],
    ['left', -0.14, 0],
    ['right', 0.14, 0],
  ])('says that a stroke is too far %s', (deviation, offsetX, offsetY) => {
    const [first, second, third] = getStrokes('hira_ha')
    const strokes = [first, transformStroke(second, 1, offsetX, offsetY), third]
    expect(getFindings(strokes, 'hira_ha')).toEqual([{ kind: 'shape', strokeIndex: 1, deviation }])
  })

  test('says that a stroke is too short', () => {
    const [top, bar, stem] = getStrokes('kata_mo')
    const strokes = [top, splitStroke(bar, 0.6)[0], stem]
    expect(getFindings(strokes, 'kata_mo')).toEqual([{ kind: 'shape', strokeIndex: 1, deviation: 'short' }])
  })

  test('says that a stroke is too long', () => {
    const [, stem, base] = getStrokes('kata_e')
    const strokes = [createStroke([0.12, 0.34], [0.88, 0.3]), stem, base]
    expect(getFindings(strokes, 'kata_e')).toEqual([{ kind: 'shape', strokeIndex: 0, deviation: 'long' }])
  })

  test('is left out when no stroke lost noticeably', () => {
    const [first, second, third] = getStrokes('hira_ha')
    expect(getFindings([first, transformStroke(second, 1, 0, 0.02), third], 'hira_ha')).toEqual([])
  })

  test('is left out when there is a fault', () => {
    const [first, second, third] = getStrokes('hira_ha')
    const strokes = [reverseStroke(first), transformStroke(second, 1, 0, 0.14), third]
    expect(getFindings(strokes, 'hira_ha')).toEqual([{ kind: 'reversed', strokeIndex: 0 }])
  })
})

describe('several faults', () => {
  test('are sorted by kind', () => {
    const [bar, stem, , loop] = getStrokes('hira_na')
    const strokes = [reverseStroke(stem), bar, ...splitStroke(loop), createStroke([0.05, 0.9], [0.12, 0.95])]
    expect(getFindings(strokes, 'hira_na')).toEqual([
      { kind: 'missing', strokeIndex: 2 },
      { kind: 'split', strokeIndex: 3 },
      { kind: 'extra', strokeIndex: 4 },
      { kind: 'order', strokeIndex: 0, expectedStrokeIndex: 0 },
      { kind: 'reversed', strokeIndex: 1 },
    ])
  })

  test('explain コ lifted at the wrong corner', () => {
    const [corner, base] = getStrokes('kata_ko')
    const [top, side] = splitStroke(corner, 0.55)
    expect(getFindings([top, [...side, ...reverseStroke(base)]], 'kata_ko')).toEqual([
      { kind: 'joined', strokeIndex: 0 },
      { kind: 'split', strokeIndex: 0 },
      { kind: 'reversed', strokeIndex: 1 },
    ])
  })
})

test('a hook may be left out', () => {
  const topWithoutHook = createStroke([0.28, 0.27], [0.65, 0.25])
  expect(getFindings([topWithoutHook], 'hira_ko')).toEqual([{ kind: 'missing', strokeIndex: 1 }])
})

test('a correct drawing of 20,000 points has no finding', () => {
  const denseStrokes = getStrokes('hira_nu').map((points) => resampleStroke(points, 10_000))
  expect(getFindings(denseStrokes, 'hira_nu')).toEqual([])
})

test.each([
  [12, 'extra'],
  [13, 'unrecognized'],
])('a letter with stray marks, %i strokes in all, is %s', (strokeCount, expectedKind) => {
  const strayMarks = Array(strokeCount - 4).fill(createStroke([0.9, 0.9], [0.92, 0.92]))
  expect(getFindings([...getStrokes('hira_ho'), ...strayMarks], 'hira_ho')[0].kind).toBe(expectedKind)
})
