import type { Letter } from '../letters'
import { getAlignment } from './alignment'
import { getFitCost } from './fitCost'
import { lacksBend } from './lacksBend'
import type { PreparedDrawing } from './preparedDrawing'
import { countMissingStrokes, searchMatchings, type Matching } from './searchMatchings'

/** At most this many matchings get the exact fit, which is the slowest step. */
const MAX_FIT_COUNT = 4
/** A matching estimated to cost this much more than the best one does not win on the exact fit. */
const MAX_ESTIMATE_MARGIN = 0.06
/** Per pad side of displacement. Position on the pad tells which of two similar strokes is missing. */
const DISPLACEMENT_COST = 0.2
/** Per unit of the logarithm of the scale. Size on the pad does the same. */
const RESIZE_COST = 0.1
/** Ink with a higher mean fit cost does not resemble the strokes it is paired with. */
const MAX_MEAN_FIT_COST = 0.2
/** Times the squared share of unpaired ink: a stray mark hardly counts, but half of the ink does. */
const UNPAIRED_INK_COST = 0.3

export type FittedMatching = Matching & { fitCost: number; cost: number }

/** A complete letter may be anywhere on the pad. Part of one is assumed to belong to a centred letter. */
function getPlacementCost(matching: Matching, letter: Letter): number {
  if (countMissingStrokes(matching, letter) === 0) return 0
  const { weight, drawnX, drawnY, referenceX, referenceY } = matching.sums
  const displacement = Math.hypot(drawnX - referenceX, drawnY - referenceY) / weight
  const resizing = Math.abs(Math.log(getAlignment(matching.sums).scale))
  return DISPLACEMENT_COST * displacement + RESIZE_COST * resizing
}

/** Returns the cheapest explanation of `drawing` as `letter`, or undefined when no stroke pairs up. */
export function matchStrokes(drawing: PreparedDrawing, letter: Letter): FittedMatching | undefined {
  const matchings = searchMatchings(drawing, letter)
    .filter(({ pairings }) => !lacksBend(pairings, letter))
    .slice(0, MAX_FIT_COUNT)
  return matchings
    .filter(({ estimatedCost }) => estimatedCost <= matchings[0].estimatedCost + MAX_ESTIMATE_MARGIN)
    .map((matching) => {
      const fitCost = getFitCost(matching.pairings, drawing.size)
      return { ...matching, fitCost, cost: fitCost + matching.faultCost + getPlacementCost(matching, letter) }
    })
    .sort((a, b) => a.cost - b.cost)[0]
}

/** The more ink is left unpaired, the better the rest must fit: part of any scribble resembles a stroke. */
export function isRecognizable({ fitCost, sums }: FittedMatching): boolean {
  return fitCost / sums.weight + UNPAIRED_INK_COST * (1 - sums.weight) ** 2 <= MAX_MEAN_FIT_COST
}
