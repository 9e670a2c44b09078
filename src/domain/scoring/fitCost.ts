import { addSums, EMPTY_SUMS, getAlignment, getAlignmentError, type PairSums } from './alignment'
import type { StrokePath } from './strokePath'
import { DIRECTION_COST, getWarpDistance } from './warpDistance'

/** The estimate has no warping and no stretching, and is higher than the fit cost by about this factor. */
const ESTIMATE_RATIO = 1.5
/** How strongly the fit resists stretching and slanting the reference; 0 would allow any affine map. */
const STIFFNESS = 0.3

export type PathPair = { drawn: StrokePath; reference: StrokePath; sums: PairSums }

export function sumPairs(pairs: PathPair[]): PairSums {
  return pairs.reduce((total, { sums }) => addSums(total, sums), EMPTY_SUMS)
}

/** Approximates getFitCost in constant time. */
export function estimateFitCost(sums: PairSums, size: number): number {
  if (sums.weight === 0) return 0
  const positionCost = (sums.weight * getAlignmentError(sums)) / size
  return (positionCost + DIRECTION_COST * (sums.weight - sums.directionProducts)) / ESTIMATE_RATIO
}

function fitAffine(pairs: PathPair[], sums: PairSums) {
  const { scale } = getAlignment(sums)
  const dx = sums.drawnX / sums.weight,
    dy = sums.drawnY / sums.weight
  const rx = sums.referenceX / sums.weight,
    ry = sums.referenceY / sums.weight
  let xx = 0,
    xy = 0,
    yy = 0,
    ux = 0,
    uy = 0,
    vx = 0,
    vy = 0
  for (const pair of pairs) {
    const w = pair.sums.weight
    pair.reference.outline.forEach((r, index) => {
      const d = pair.drawn.outline[index]
      const x = r.x - rx,
        y = r.y - ry,
        u = d.x - dx,
        v = d.y - dy
      xx += w * x * x
      xy += w * x * y
      yy += w * y * y
      ux += w * u * x
      uy += w * u * y
      vx += w * v * x
      vy += w * v * y
    })
  }
  const k = STIFFNESS * (xx + yy)
  xx += k
  yy += k
  ux += k * scale
  vy += k * scale
  const det = xx * yy - xy * xy
  const a = (ux * yy - uy * xy) / det,
    b = (uy * xx - ux * xy) / det
  const c = (vx * yy - vy * xy) / det,
    e = (vy * xx - vx * xy) / det
  return (s: StrokePath['samples'][0]) => {
    const p = a * s.directionX + b * s.directionY,
      q = c * s.directionX + e * s.directionY
    const n = Math.sqrt(p * p + q * q) || 1
    return {
      x: dx + a * (s.x - rx) + b * (s.y - ry),
      y: dy + c * (s.x - rx) + e * (s.y - ry),
      directionX: p / n,
      directionY: q / n,
    }
  }
}

/** Lays the reference paths over the drawn ones and returns the weighted sum of their warp distances. */
export function getFitCost(pairs: PathPair[], size: number): number {
  const mapSample = fitAffine(pairs, sumPairs(pairs))
  return pairs.reduce(
    (cost, { drawn, reference, sums }) =>
      cost + sums.weight * getWarpDistance(drawn.samples, reference.samples.map(mapSample), size),
    0,
  )
}
