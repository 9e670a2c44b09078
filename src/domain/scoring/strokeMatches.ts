import type { Pairing } from './pairings'
import type { Span } from './strokeChain'

/** Two strokes correspond when they share this fraction of the shorter one. Less is only an imprecise lift. */
const MIN_SHARED_FRACTION = 0.35

function isOverlapping(a: Span, b: Span): boolean {
  const sharedLength = Math.min(a.end, b.end) - Math.max(a.start, b.start)
  return sharedLength >= MIN_SHARED_FRACTION * Math.min(a.end - a.start, b.end - b.start)
}

/** Returns, for each drawn stroke, the reference strokes it stands for, in the order it ran through them. */
export function getStrokeMatches(pairings: Pairing[], strokeCount: number): number[][] {
  const strokeMatches = Array.from({ length: strokeCount }, (): number[] => [])
  for (const { group, variant } of pairings) {
    group.links.forEach((piece, pieceIndex) => {
      const referenceIndexes = variant.links
        .filter((_, linkIndex) => isOverlapping(group.spans[pieceIndex], variant.spans[linkIndex]))
        .map((link) => link.strokeIndex)
      strokeMatches[piece.strokeIndex] = piece.isReversed ? referenceIndexes.reverse() : referenceIndexes
    })
  }
  return strokeMatches
}
