import { fitAffine, transformSamples } from './affineFit'
import { getAlignmentError, type PairSums, type PathPair } from './alignment'
import { DIRECTION_COST, getWarpDistance } from './warpDistance'

/** Per unit of distortion. Proportion and slant are all that separate pairs such as ク and ワ. */
const DISTORTION_COST = 0.06
/** The estimate has no warping and no stretching, and is higher than the fit cost by about this factor. */
const ESTIMATE_RATIO = 1.5

/** Lays the reference paths over the drawn ones and returns the weighted sum of what still differs. */
export function getFitCost(pairs: PathPair[], size: number): number {
  const fit = fitAffine(pairs)
  return pairs.reduce((cost, { drawn, reference, sums }) => {
    const distance = getWarpDistance(drawn.samples, transformSamples(reference.samples, fit), size)
    return cost + sums.weight * (distance + DISTORTION_COST * fit.distortion)
  }, 0)
}

/** Approximates getFitCost in constant time. `sums.weight` must be above 0. */
export function estimateFitCost(sums: PairSums, size: number): number {
  const positionCost = (sums.weight * getAlignmentError(sums)) / size
  return (positionCost + DIRECTION_COST * (sums.weight - sums.directionProducts)) / ESTIMATE_RATIO
}
