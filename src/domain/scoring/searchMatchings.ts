import type { Letter } from '../letters'
import { addSums, EMPTY_SUMS, type PairSums } from './alignment'
import { getExtraCost, getMissingCost, ORDER_COST } from './faultCosts'
import { estimateFitCost } from './fitCost'
import { listPairings, type Pairing } from './pairings'
import type { PreparedDrawing } from './preparedDrawing'

/** The number of partial matchings kept after each drawn stroke. It bounds the time of the search. */
const BEAM_WIDTH = 24

/** One explanation of the drawing. Drawn strokes in no pairing are extra, and reference strokes missing. */
export type Matching = {
  /** In drawing order. */
  pairings: Pairing[]
  /** Bit sets of the paired strokes. */
  drawnMask: number
  referenceMask: number
  sums: PairSums
  faultCost: number
  /** `faultCost` plus the estimated fit cost. */
  estimatedCost: number
}

const EMPTY_MATCHING: Matching = {
  pairings: [],
  drawnMask: 0,
  referenceMask: 0,
  sums: EMPTY_SUMS,
  faultCost: 0,
  estimatedCost: 0,
}

function addPairing(matching: Matching, pairing: Pairing, size: number): Matching {
  // The larger of two disjoint bit sets holds the highest stroke index.
  const isOutOfOrder = matching.referenceMask > pairing.variant.strokeMask
  const faultCost = matching.faultCost + pairing.faultCost + (isOutOfOrder ? ORDER_COST : 0)
  const sums = addSums(matching.sums, pairing.sums)
  return {
    pairings: matching.pairings.concat(pairing),
    drawnMask: matching.drawnMask | pairing.group.strokeMask,
    referenceMask: matching.referenceMask | pairing.variant.strokeMask,
    sums,
    faultCost,
    estimatedCost: faultCost + estimateFitCost(sums, size),
  }
}

function addFaultCost(matching: Matching, cost: number): Matching {
  return { ...matching, faultCost: matching.faultCost + cost, estimatedCost: matching.estimatedCost + cost }
}

function isAvailable(matching: Matching, { group, variant }: Pairing): boolean {
  return (matching.drawnMask & group.strokeMask) === 0 && (matching.referenceMask & variant.strokeMask) === 0
}

function sortByEstimate(matchings: Matching[]): Matching[] {
  return matchings.sort((a, b) => a.estimatedCost - b.estimatedCost)
}

export function countMissingStrokes(matching: Matching, letter: Letter): number {
  return letter.strokes.filter(({ index }) => (matching.referenceMask & (1 << index)) === 0).length
}

/** Beam search over the drawn strokes. Returns matchings with at least one pairing, the likeliest first. */
export function searchMatchings(drawing: PreparedDrawing, letter: Letter): Matching[] {
  const pairingsByStroke = listPairings(drawing, letter)
  let matchings = [EMPTY_MATCHING]
  drawing.strokes.forEach((stroke, strokeIndex) => {
    const extended = []
    for (const matching of sortByEstimate(matchings).slice(0, BEAM_WIDTH)) {
      if (matching.drawnMask & stroke.strokeMask) {
        extended.push(matching)
        continue
      }
      extended.push(addFaultCost(matching, getExtraCost(stroke)))
      for (const pairing of pairingsByStroke[strokeIndex]) {
        if (isAvailable(matching, pairing)) extended.push(addPairing(matching, pairing, drawing.size))
      }
    }
    matchings = extended
  })
  return sortByEstimate(
    matchings
      .filter(({ pairings }) => pairings.length > 0)
      .map((matching) =>
        addFaultCost(
          matching,
          getMissingCost(countMissingStrokes(matching, letter), 1 - matching.sums.weight),
        ),
      ),
  )
}
