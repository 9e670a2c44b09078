// SVG fragments of the logo. Lengths are fractions of the pad's side, with the origin at its centre.
import { getBoundingBox, interpolatePoint, type Point } from '@/domain/geometry'
import { getLetter, getReferenceStrokes } from '@/domain/letters'
import type { Colors } from '@/theme/tokens'

const INK_WIDTH = 0.088
/** The part of each stroke to keep. Brush entries and hooks turn into lumps at INK_WIDTH. */
const STROKE_RANGES = [
  [0.14, 1],
  [0.05, 1],
  [0, 0.6],
  [0.07, 1],
]
/** The part of the last stroke that is already traced. */
const TRACED_FRACTION = 0.63
const GUIDE_OPACITY = 0.32
const GUIDE_DOT_RADIUS = 0.016
/** The positions of the guide's dots along the last stroke. */
const GUIDE_DOT_FRACTIONS = [0.696, 0.754, 0.925, 0.99]
const CROSS_WIDTH = 0.011
const CROSS_DASH_PATTERN = '0.03 0.036'

function centreStrokes(strokes: Point[][]): Point[][] {
  const { left, top, right, bottom } = getBoundingBox(strokes)
  return strokes.map((points) =>
    points.map(({ x, y }) => ({ x: x - (left + right) / 2, y: y - (top + bottom) / 2 })),
  )
}

function getPointIndex(points: Point[], fraction: number): number {
  return Math.round(fraction * (points.length - 1))
}

function sliceStroke(points: Point[], [startFraction, endFraction]: number[]): Point[] {
  return points.slice(getPointIndex(points, startFraction), getPointIndex(points, endFraction) + 1)
}

const STROKES = centreStrokes(
  getReferenceStrokes(getLetter('hira_na')).map((points, index) => sliceStroke(points, STROKE_RANGES[index])),
)

/** Each inner point is the control point of a quadratic curve that ends midway to the next point. */
function createSmoothPathData(points: Point[]): string {
  const formatPoint = ({ x, y }: Point) => `${x},${y}`
  const curves = points
    .slice(1, -1)
    .map(
      (point, index) =>
        `Q${formatPoint(point)} ${formatPoint(interpolatePoint(point, points[index + 2], 0.5))}`,
    )
  return `M${formatPoint(points[0])}${curves.join('')}L${formatPoint(points[points.length - 1])}`
}

function drawStrokes(strokes: Point[][], color: string, opacity = 1): string {
  const pathData = strokes.map(createSmoothPathData).join('')
  return `<path d="${pathData}" fill="none" stroke="${color}" stroke-opacity="${opacity}"
    stroke-width="${INK_WIDTH}" stroke-linecap="round" stroke-linejoin="round"/>`
}

function drawCircle({ x, y }: Point, radius: number, color: string): string {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${color}"/>`
}

/** The complete な in one colour. */
export function drawSolidLetter(color: string): string {
  return drawStrokes(STROKES, color)
}

/** な with its last stroke traced part-way over a dotted guide. */
export function drawTracedLetter(colors: Colors): string {
  const lastStroke = STROKES[STROKES.length - 1]
  const guideDots = GUIDE_DOT_FRACTIONS.map((fraction) => lastStroke[getPointIndex(lastStroke, fraction)])
  return [
    drawStrokes(STROKES.slice(0, -1), colors.ink),
    // Hides the centre cross under the translucent guide.
    drawStrokes([lastStroke], colors.paper),
    drawStrokes([lastStroke], colors.stamp, GUIDE_OPACITY),
    ...guideDots.map((point) => drawCircle(point, GUIDE_DOT_RADIUS, colors.stamp)),
    drawStrokes([sliceStroke(lastStroke, [0, TRACED_FRACTION])], colors.stamp),
  ].join('')
}

/** The four arms start at the origin, so that their dashes are symmetric. */
export function drawCentreCross(colors: Colors, armLength: number): string {
  return `<path d="M0,0H${armLength} M0,0H${-armLength} M0,0V${armLength} M0,0V${-armLength}"
    stroke="${colors.paperLine}" stroke-width="${CROSS_WIDTH}" stroke-linecap="round"
    stroke-dasharray="${CROSS_DASH_PATTERN}" stroke-dashoffset="0.015"/>`
}
