import type { Letter } from '../letters'
import { getAlignment } from './alignment'
import { getFitCost } from './fitCost'
import type { PreparedDrawing } from './preparedDrawing'
import { listMissingIndexes, searchMatchings, type Matching } from './searchMatchings'

/** At most this many matchings get the exact fit, which is the slowest step. */
const MAX_FIT_COUNT = 5
/** A matching estimated to cost this much more than the best one does not win on the exact fit. */
const MAX_ESTIMATE_MARGIN = 0.06
/** Per pad side of displacement. Position on the pad tells which of two similar strokes is missing. */
const DISPLACEMENT_COST = 0.1
/** Per unit of the logarithm of the scale. Size on the pad does the same. */
const RESIZE_COST = 0.03

export type FittedMatching = Matching & { fitCost: number; cost: number }

/** A complete letter may be anywhere on the pad. Part of one is assumed to belong to a centred letter. */
function getPlacementCost(matching: Matching, letter: Letter): number {
  if (listMissingIndexes(matching, letter).length === 0) return 0
  const { scale, offset } = getAlignment(matching.sums)
  const displacement = Math.hypot(offset.x + (scale - 1) / 2, offset.y + (scale - 1) / 2)
  return DISPLACEMENT_COST * displacement + RESIZE_COST * Math.abs(Math.log(scale))
}

/** Returns the cheapest explanation of `drawing` as `letter`, or undefined when no stroke pairs up. */
export function matchStrokes(drawing: PreparedDrawing, letter: Letter): FittedMatching | undefined {
  const matchings = searchMatchings(drawing, letter).slice(0, MAX_FIT_COUNT)
  return matchings
    .filter(({ estimatedCost }) => estimatedCost <= matchings[0].estimatedCost + MAX_ESTIMATE_MARGIN)
    .map((matching) => {
      const fitCost = getFitCost(matching.pairings, drawing.size)
      return { ...matching, fitCost, cost: fitCost + matching.faultCost + getPlacementCost(matching, letter) }
    })
    .sort((a, b) => a.cost - b.cost)[0]
}
