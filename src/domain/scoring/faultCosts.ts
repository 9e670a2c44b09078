import type { ReferenceVariant } from './letterTemplate'
import type { InkGroup } from './preparedDrawing'

// A fault is assumed only when it improves the fit by more than its cost. The unit is that of getFitCost.

/** Low, because the direction of a stroke is rarely ambiguous. */
const REVERSED_COST = 0.015
/** Breaks the tie between similar strokes in favour of the right order. */
export const ORDER_COST = 0.005
/** For each stroke left out. */
const MISSING_COST = 0.025
/** Times the share of unpaired ink, which is more likely a misshapen stroke than a sign that one is missing. */
const SUBSTITUTION_COST = 0.15
/** For each lift left out. */
const JOINED_COST = 0.03
/** For each surplus lift. Low, because a stray mark seldom starts just where a stroke ended. */
const SPLIT_COST = 0.002
/** Times the square root of the gap: touching pieces are nearly free, and a wide gap stays possible. */
const SPLIT_GAP_COST = 0.06
/** For each piece drawn backwards or out of sequence, which is more often a stray mark. */
const DISCONTINUITY_COST = 0.025
/** For each stroke that belongs to nothing. */
const EXTRA_COST = 0.01
/** Unmatched ink costs as much as badly fitting ink, or discarding strokes would always improve the fit. */
const EXTRA_INK_COST = 0.25

export function getMissingCost(missingCount: number, unpairedWeight: number): number {
  return missingCount * (MISSING_COST + SUBSTITUTION_COST * unpairedWeight)
}

export function getExtraCost(stroke: InkGroup): number {
  return EXTRA_COST + EXTRA_INK_COST * stroke.weight
}

/** Counts the pieces that do not simply continue the piece drawn just before them. */
function countDiscontinuities({ links }: InkGroup): number {
  return links.filter(
    (link, index) => link.isReversed || (index > 0 && link.strokeIndex !== links[index - 1].strokeIndex + 1),
  ).length
}

/** Returns the cost of the faults implied by `group` standing for `variant`. */
export function getPairingFaultCost(group: InkGroup, variant: ReferenceVariant): number {
  return (
    SPLIT_COST * (group.links.length - 1) +
    SPLIT_GAP_COST * Math.sqrt(group.gapLength) +
    DISCONTINUITY_COST * countDiscontinuities(group) +
    JOINED_COST * (variant.links.length - 1) +
    REVERSED_COST * variant.links.filter((link) => link.isReversed).length
  )
}
