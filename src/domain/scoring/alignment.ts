import type { Point } from '../geometry'
import type { StrokePath } from './strokePath'

/** Maps a reference point onto the drawing: `point * scale + offset`. */
export type Transform = { scale: number; offset: Point }

/**
 * Weighted sums over corresponding drawn and reference samples. The sums of several stroke pairs add up,
 * so any set of pairs is aligned without reading its samples again.
 */
export type PairSums = {
  weight: number
  drawnX: number
  drawnY: number
  drawnSquares: number
  referenceX: number
  referenceY: number
  referenceSquares: number
  /** Dot products of the drawn and reference positions. */
  positionProducts: number
  /** Dot products of the drawn and reference directions. */
  directionProducts: number
}

export type PathPair = { drawn: StrokePath; reference: StrokePath; sums: PairSums }

export const EMPTY_SUMS: PairSums = {
  weight: 0,
  drawnX: 0,
  drawnY: 0,
  drawnSquares: 0,
  referenceX: 0,
  referenceY: 0,
  referenceSquares: 0,
  positionProducts: 0,
  directionProducts: 0,
}

export function getPairSums(drawn: StrokePath, reference: StrokePath, weight: number): PairSums {
  let positionProducts = 0
  let directionProducts = 0
  const sampleCount = drawn.outline.length
  for (let index = 0; index < sampleCount; index++) {
    const a = drawn.outline[index]
    const b = reference.outline[index]
    positionProducts += a.x * b.x + a.y * b.y
    directionProducts += a.directionX * b.directionX + a.directionY * b.directionY
  }
  const sampleWeight = weight / sampleCount
  return {
    weight,
    drawnX: weight * drawn.center.x,
    drawnY: weight * drawn.center.y,
    drawnSquares: weight * drawn.meanSquare,
    referenceX: weight * reference.center.x,
    referenceY: weight * reference.center.y,
    referenceSquares: weight * reference.meanSquare,
    positionProducts: sampleWeight * positionProducts,
    directionProducts: sampleWeight * directionProducts,
  }
}

export function addSums(a: PairSums, b: PairSums): PairSums {
  return {
    weight: a.weight + b.weight,
    drawnX: a.drawnX + b.drawnX,
    drawnY: a.drawnY + b.drawnY,
    drawnSquares: a.drawnSquares + b.drawnSquares,
    referenceX: a.referenceX + b.referenceX,
    referenceY: a.referenceY + b.referenceY,
    referenceSquares: a.referenceSquares + b.referenceSquares,
    positionProducts: a.positionProducts + b.positionProducts,
    directionProducts: a.directionProducts + b.directionProducts,
  }
}

export function sumPairs(pairs: PathPair[]): PairSums {
  return pairs.reduce((total, { sums }) => addSums(total, sums), EMPTY_SUMS)
}

/** Returns the mean squared distance of the samples from their centre. */
function getVariance(weight: number, x: number, y: number, squares: number): number {
  return Math.max(0, (squares - (x * x + y * y) / weight) / weight)
}

function getScale({
  weight,
  drawnX,
  drawnY,
  drawnSquares,
  referenceX,
  referenceY,
  referenceSquares,
}: PairSums): number {
  return Math.sqrt(
    getVariance(weight, drawnX, drawnY, drawnSquares) /
      getVariance(weight, referenceX, referenceY, referenceSquares),
  )
}

/** Gives the reference samples the centre and spread of the drawn ones. `sums.weight` must be above 0. */
export function getAlignment(sums: PairSums): Transform {
  const { weight, drawnX, drawnY, referenceX, referenceY } = sums
  const scale = getScale(sums)
  return {
    scale,
    offset: { x: (drawnX - scale * referenceX) / weight, y: (drawnY - scale * referenceY) / weight },
  }
}

/** Returns the root mean square distance that remains between the samples after getAlignment. */
export function getAlignmentError(sums: PairSums): number {
  const { weight, drawnX, drawnY, referenceX, referenceY } = sums
  const drawnVariance = getVariance(weight, drawnX, drawnY, sums.drawnSquares)
  const scale = getScale(sums)
  const covariance = (sums.positionProducts - (drawnX * referenceX + drawnY * referenceY) / weight) / weight
  return Math.sqrt(Math.max(0, 2 * (drawnVariance - scale * covariance)))
}
