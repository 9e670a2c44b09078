import type { ReferenceVariant } from './letterTemplate'
import type { InkGroup } from './preparedDrawing'

// A fault is assumed only when it improves the fit by more than its cost. The unit is that of getFitCost.

/** Low, because the direction of a stroke is rarely ambiguous. */
const REVERSED_COST = 0.005
/** Breaks the tie between similar strokes in favour of the right order. */
export const ORDER_COST = 0.005
/** For each stroke left out. */
export const MISSING_COST = 0.04
/** For each lift left out. */
const JOINED_COST = 0.03
/** For each surplus lift. */
const SPLIT_COST = 0.02
/** Per drawing size of gap between pieces: the farther apart, the less likely they are one stroke. */
const SPLIT_GAP_COST = 0.15
/** For each stroke that belongs to nothing. */
const EXTRA_COST = 0.02
/** Unmatched ink costs as much as badly fitting ink, or discarding strokes would always improve the fit. */
const EXTRA_INK_COST = 0.2

export function getExtraCost(stroke: InkGroup): number {
  return EXTRA_COST + EXTRA_INK_COST * stroke.weight
}

/** Returns the cost of the faults implied by `group` standing for `variant`. */
export function getPairingFaultCost(group: InkGroup, variant: ReferenceVariant): number {
  return (
    SPLIT_COST * (group.links.length - 1) +
    SPLIT_GAP_COST * group.gapLength +
    JOINED_COST * (variant.links.length - 1) +
    REVERSED_COST * variant.links.filter((link) => link.isReversed).length
  )
}
