import { getDistance, type Point } from '../geometry'

/** A hook ends within this distance of its corner, in pad sides. The longer ticks of ア and セ are not hooks. */
const MAX_HOOK_LENGTH = 0.15
/** A hook turns back by more than a right angle: the cosine of its turn is below this. */
const MAX_TURN_COSINE = 0
/** The direction into the corner is measured over this many points, because the corner is rounded. */
const APPROACH_POINT_COUNT = 6

function getTurnCosine(from: Point, corner: Point, to: Point): number {
  const dotProduct = (corner.x - from.x) * (to.x - corner.x) + (corner.y - from.y) * (to.y - corner.y)
  return dotProduct / (getDistance(from, corner) * getDistance(corner, to))
}

/** Returns a reference stroke without its final brush flick, or undefined when it has none. */
export function removeHook(points: Point[]): Point[] | undefined {
  const endPoint = points[points.length - 1]
  let cornerIndex: number | undefined
  let sharpestCosine = MAX_TURN_COSINE
  for (let index = points.length - 2; index >= APPROACH_POINT_COUNT; index--) {
    if (getDistance(points[index], endPoint) > MAX_HOOK_LENGTH) break
    const cosine = getTurnCosine(points[index - APPROACH_POINT_COUNT], points[index], endPoint)
    if (cosine < sharpestCosine) {
      sharpestCosine = cosine
      cornerIndex = index
    }
  }
  return cornerIndex === undefined ? undefined : points.slice(0, cornerIndex + 1)
}
