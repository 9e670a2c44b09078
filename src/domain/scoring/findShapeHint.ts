import type { PathPair, Transform } from './alignment'
import type { Finding, ShapeDeviation } from './finding'

/** A stroke that earns at least this similarity did not lose enough to mention. */
const GOOD_SIMILARITY = 0.8
/** A smaller deviation, as a fraction of the drawing's size, is hard to see on the overlay. */
const MIN_DEVIATION = 0.055
/** A stroke within this fraction of its reference length looks neither short nor long. */
const MIN_LENGTH_CHANGE = 0.15
/** Lengthening one end shifts the centre by half as much; a weight above 0.5 names the length instead. */
const LENGTH_WEIGHT = 0.6

/** Returns the way in which the drawn stroke differs most from the aligned reference, if that is visible. */
function findDeviation({ drawn, reference }: PathPair, { scale, offset }: Transform, size: number) {
  const shiftX = drawn.center.x - (reference.center.x * scale + offset.x)
  const shiftY = drawn.center.y - (reference.center.y * scale + offset.y)
  const lengthChange = drawn.length - reference.length * scale
  const isLengthVisible = Math.abs(lengthChange) >= MIN_LENGTH_CHANGE * reference.length * scale
  const growth = isLengthVisible ? LENGTH_WEIGHT * lengthChange : 0
  const distances: [ShapeDeviation, number][] = [
    ['short', -growth],
    ['long', growth],
    ['high', -shiftY],
    ['low', shiftY],
    ['left', -shiftX],
    ['right', shiftX],
  ]
  const [deviation, distance] = distances.sort((a, b) => b[1] - a[1])[0]
  return distance >= MIN_DEVIATION * size ? deviation : undefined
}

/**
 * Returns the stroke that lost most among those that visibly deviate. A well-placed stroke can lose more,
 * because a misplaced one moves the score's box. `pairs` and `similarities` are in stroke order.
 */
export function findShapeHint(
  pairs: PathPair[],
  similarities: number[],
  alignment: Transform,
  size: number,
): Finding | undefined {
  const losingIndexes = pairs
    .map((_, index) => index)
    .filter((index) => similarities[index] < GOOD_SIMILARITY)
    .sort((a, b) => similarities[a] - similarities[b])
  for (const strokeIndex of losingIndexes) {
    const deviation = findDeviation(pairs[strokeIndex], alignment, size)
    if (deviation) return { kind: 'shape', strokeIndex, deviation }
  }
  return undefined
}
