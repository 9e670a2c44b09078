import type { PathPair, Transform } from './alignment'
import type { Finding, ShapeDeviation } from './finding'

/** A stroke that earns at least this similarity did not lose enough to mention. */
const GOOD_SIMILARITY = 0.8
/** A stroke that moves the score's box makes the others lose as much. Within this, the largest deviation wins. */
const SIMILARITY_TIE_MARGIN = 0.1
/** A smaller deviation, as a fraction of the drawing's size, is hard to see on the overlay. */
const MIN_DEVIATION = 0.03
/** Lengthening one end shifts the centre by half as much; a weight above 0.5 names the length instead. */
const LENGTH_WEIGHT = 0.6

/** Returns how far the drawn stroke deviates in each way, as a distance on the pad. */
function measureDeviations({ drawn, reference }: PathPair, { scale, offset }: Transform) {
  const shiftX = drawn.center.x - (reference.center.x * scale + offset.x)
  const shiftY = drawn.center.y - (reference.center.y * scale + offset.y)
  const growth = LENGTH_WEIGHT * (drawn.length - reference.length * scale)
  const deviations: [ShapeDeviation, number][] = [
    ['short', -growth],
    ['long', growth],
    ['high', -shiftY],
    ['low', shiftY],
    ['left', -shiftX],
    ['right', shiftX],
  ]
  return deviations
}

/** `pairs` and `similarities` are those of a faultless drawing, in stroke order. */
export function findShapeHint(
  pairs: PathPair[],
  similarities: number[],
  alignment: Transform,
  size: number,
): Finding | undefined {
  const lowestSimilarity = Math.min(...similarities)
  if (lowestSimilarity >= GOOD_SIMILARITY) return undefined
  const [largest] = pairs
    .flatMap((pair, strokeIndex) =>
      measureDeviations(pair, alignment).map(([deviation, distance]) => ({
        strokeIndex,
        deviation,
        distance,
      })),
    )
    .filter(({ strokeIndex }) => similarities[strokeIndex] <= lowestSimilarity + SIMILARITY_TIE_MARGIN)
    .sort((a, b) => b.distance - a.distance)
  if (largest.distance < MIN_DEVIATION * size) return undefined
  return { kind: 'shape', strokeIndex: largest.strokeIndex, deviation: largest.deviation }
}
