import type { Point } from '../geometry'
import { getAlignment, type PathPair, sumPairs } from './alignment'
import type { PathSample } from './strokePath'

/** How strongly the fit prefers uniform scaling. At 0 it would stretch and slant the reference freely. */
const REGULARIZATION_WEIGHT = 0.3

/** Maps an offset from `referenceCenter` to an offset from `drawnCenter`: (xx·x + xy·y, yx·x + yy·y). */
export type AffineFit = {
  xx: number
  xy: number
  yx: number
  yy: number
  referenceCenter: Point
  drawnCenter: Point
  /** The squared difference from uniform scaling: small for a slant, large for a curve flattened to a line. */
  distortion: number
}

/** Returns the weighted sums of products of the centred coordinates: reference (x, y) and drawn (u, v). */
function sumProducts(pairs: PathPair[], referenceCenter: Point, drawnCenter: Point) {
  const products = { xx: 0, xy: 0, yy: 0, ux: 0, uy: 0, vx: 0, vy: 0 }
  for (const { drawn, reference, sums } of pairs) {
    const { weight } = sums
    for (let index = 0; index < reference.outline.length; index++) {
      const x = reference.outline[index].x - referenceCenter.x
      const y = reference.outline[index].y - referenceCenter.y
      const u = drawn.outline[index].x - drawnCenter.x
      const v = drawn.outline[index].y - drawnCenter.y
      products.xx += weight * x * x
      products.xy += weight * x * y
      products.yy += weight * y * y
      products.ux += weight * u * x
      products.uy += weight * u * y
      products.vx += weight * v * x
      products.vy += weight * v * y
    }
  }
  return products
}

/** Fits the reference paths to the drawn ones by least squares, regularized towards uniform scaling. */
export function fitAffine(pairs: PathPair[]): AffineFit {
  const sums = sumPairs(pairs)
  const { scale } = getAlignment(sums)
  const referenceCenter = { x: sums.referenceX / sums.weight, y: sums.referenceY / sums.weight }
  const drawnCenter = { x: sums.drawnX / sums.weight, y: sums.drawnY / sums.weight }

  const products = sumProducts(pairs, referenceCenter, drawnCenter)
  const regularization = REGULARIZATION_WEIGHT * (products.xx + products.yy)
  products.xx += regularization
  products.yy += regularization
  products.ux += regularization * scale
  products.vy += regularization * scale

  // Cramer's rule on the 2 × 2 normal equations, once for u and once for v.
  const determinant = products.xx * products.yy - products.xy * products.xy
  const xx = (products.ux * products.yy - products.uy * products.xy) / determinant
  const xy = (products.uy * products.xx - products.ux * products.xy) / determinant
  const yx = (products.vx * products.yy - products.vy * products.xy) / determinant
  const yy = (products.vy * products.xx - products.vx * products.xy) / determinant
  const distortion = ((xx - scale) ** 2 + xy ** 2 + yx ** 2 + (yy - scale) ** 2) / scale ** 2
  return { xx, xy, yx, yy, referenceCenter, drawnCenter, distortion }
}

export function transformSamples(samples: PathSample[], fit: AffineFit): PathSample[] {
  const { xx, xy, yx, yy, referenceCenter, drawnCenter } = fit
  return samples.map((sample) => {
    const x = sample.x - referenceCenter.x
    const y = sample.y - referenceCenter.y
    const directionX = xx * sample.directionX + xy * sample.directionY
    const directionY = yx * sample.directionX + yy * sample.directionY
    const magnitude = Math.sqrt(directionX * directionX + directionY * directionY) || 1
    return {
      x: drawnCenter.x + xx * x + xy * y,
      y: drawnCenter.y + yx * x + yy * y,
      directionX: directionX / magnitude,
      directionY: directionY / magnitude,
    }
  })
}
