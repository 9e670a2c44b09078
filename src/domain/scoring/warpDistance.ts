import type { PathSample } from './strokePath'

/** A sample may match one this many indexes away, which absorbs a beginner's proportions within a stroke. */
const BAND_RADIUS = 6
/** Travelling at a right angle to the reference costs as much as this distance, in drawing sizes. */
export const DIRECTION_COST = 0.18

/**
 * Returns the mean cost per sample of the cheapest monotonic matching of two equally long paths (dynamic
 * time warping). A match costs its distance, as a fraction of `size`, plus its difference in direction.
 */
export function getWarpDistance(drawn: PathSample[], reference: PathSample[], size: number): number {
  const sampleCount = drawn.length
  // costs[column + 1] is the cheapest matching that ends at reference[column]; costs[0] is the border.
  const costs = new Array<number>(sampleCount + 1).fill(Infinity)
  costs[0] = 0
  for (let row = 0; row < sampleCount; row++) {
    const { x, y, directionX, directionY } = drawn[row]
    const firstColumn = Math.max(0, row - BAND_RADIUS)
    const lastColumn = Math.min(sampleCount - 1, row + BAND_RADIUS)
    let diagonal = costs[firstColumn]
    let left = Infinity
    costs[firstColumn] = Infinity
    for (let column = firstColumn; column <= lastColumn; column++) {
      const sample = reference[column]
      const deltaX = x - sample.x
      const deltaY = y - sample.y
      const cost =
        Math.sqrt(deltaX * deltaX + deltaY * deltaY) / size +
        DIRECTION_COST * (1 - directionX * sample.directionX - directionY * sample.directionY)
      const above = costs[column + 1]
      // Comparisons are several times faster than Math.min in an interpreter.
      const stretched = above < left ? above : left
      left = cost + (diagonal < stretched ? diagonal : stretched)
      costs[column + 1] = left
      diagonal = above
    }
  }
  return costs[sampleCount] / sampleCount
}
