import { getArcLength, getDistance, resampleStroke, type Point } from '../geometry'

/** Enough samples to show the small loop that ends ぬ, ね and る. */
const SAMPLE_COUNT = 25
/** The outline has every second sample, both ends included. */
const OUTLINE_STRIDE = 2
/** Points nearer than this fraction of the letter's size are finger jitter, not shape. */
const MIN_POINT_SPACING = 0.05
/** A stroke with more points is read at an even stride, which bounds the time per stroke. */
const MAX_POINT_COUNT = 400

/** A point with the unit vector of the direction of travel there. */
export type PathSample = Point & { directionX: number; directionY: number }

export type StrokePath = {
  /** SAMPLE_COUNT samples at equal arc-length steps. */
  samples: PathSample[]
  /** A subset of `samples` for alignment and quick estimates. */
  outline: PathSample[]
  /** The mean position of `outline`. */
  center: Point
  /** The mean of x² + y² over `outline`. */
  meanSquare: number
  length: number
}

/** Drops jitter and surplus points. Both ends are kept. */
export function simplifyStroke(points: Point[], letterSize: number): Point[] {
  const stride = Math.ceil(points.length / MAX_POINT_COUNT)
  const spacing = letterSize * MIN_POINT_SPACING
  const lastPoint = points[points.length - 1]
  const simplified = [points[0]]
  for (let index = stride; index < points.length - 1; index += stride) {
    if (getDistance(simplified[simplified.length - 1], points[index]) > spacing)
      simplified.push(points[index])
  }
  if (simplified.length > 1 && getDistance(simplified[simplified.length - 1], lastPoint) < spacing / 2) {
    simplified.pop()
  }
  simplified.push(lastPoint)
  return simplified
}

export function createStrokePath(points: Point[]): StrokePath {
  const resampled = resampleStroke(points, SAMPLE_COUNT)
  const samples = resampled.map((point, index) => {
    const previous = resampled[index - 1] ?? point
    const next = resampled[index + 1] ?? point
    // A path of zero length has no direction, and any divisor gives the zero vector.
    const distance = getDistance(previous, next) || 1
    return {
      x: point.x,
      y: point.y,
      directionX: (next.x - previous.x) / distance,
      directionY: (next.y - previous.y) / distance,
    }
  })
  const outline = samples.filter((_, index) => index % OUTLINE_STRIDE === 0)
  const center = { x: 0, y: 0 }
  let meanSquare = 0
  for (const { x, y } of outline) {
    center.x += x / outline.length
    center.y += y / outline.length
    meanSquare += (x * x + y * y) / outline.length
  }
  return { samples, outline, center, meanSquare, length: getArcLength(points) }
}

function reverseSamples(samples: PathSample[]): PathSample[] {
  return samples
    .map(({ x, y, directionX, directionY }) => ({ x, y, directionX: -directionX, directionY: -directionY }))
    .reverse()
}

export function reversePath(path: StrokePath): StrokePath {
  return { ...path, samples: reverseSamples(path.samples), outline: reverseSamples(path.outline) }
}
