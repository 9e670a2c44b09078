import type { Letter } from '../letters'
import { getPairSums, type PathPair } from './alignment'
import { getPairingFaultCost } from './faultCosts'
import { getReferenceVariants, type ReferenceVariant } from './letterTemplate'
import type { InkGroup, PreparedDrawing } from './preparedDrawing'

/** Paths whose directions agree less than this (the mean cosine of their angle) are never paired. */
const MIN_DIRECTION_AGREEMENT = 0.1
/** Pieces stand for at most this many joined strokes, which covers one lift at the wrong corner. */
const MAX_SPLIT_JOIN_COUNT = 2

/** The assumption that a group of drawn ink stands for a variant of the reference strokes. */
export type Pairing = PathPair & { group: InkGroup; variant: ReferenceVariant; faultCost: number }

function listGroupPairings(group: InkGroup, variants: ReferenceVariant[]): Pairing[] {
  const pairings = []
  for (const variant of variants) {
    const sums = getPairSums(group.path, variant.path, group.weight)
    if (sums.directionProducts <= MIN_DIRECTION_AGREEMENT * group.weight) continue
    const faultCost = getPairingFaultCost(group, variant)
    pairings.push({ drawn: group.path, reference: variant.path, sums, group, variant, faultCost })
  }
  return pairings
}

/** Returns the plausible pairings, listed under the index of the earliest drawn stroke that each uses. */
export function listPairings(drawing: PreparedDrawing, letter: Letter): Pairing[][] {
  const variants = getReferenceVariants(letter)
  const pairings = drawing.strokes.map((stroke) => listGroupPairings(stroke, variants))
  const splitVariants = variants.filter(({ links }) => links.length <= MAX_SPLIT_JOIN_COUNT)
  for (const split of drawing.splits) {
    const firstIndex = Math.min(...split.links.map((link) => link.strokeIndex))
    pairings[firstIndex].push(...listGroupPairings(split, splitVariants))
  }
  return pairings
}
