import type { Letter } from '../letters'
import type { Finding } from './finding'
import type { Pairing } from './pairings'
import { listMissingIndexes, type Matching } from './searchMatchings'

type StrokeFaultKind = 'missing' | 'joined' | 'split' | 'extra' | 'reversed'

function createFindings(kind: StrokeFaultKind, strokeIndexes: number[]): Finding[] {
  return [...strokeIndexes].sort((a, b) => a - b).map((strokeIndex) => ({ kind, strokeIndex }))
}

function getReferenceIndexes({ variant }: Pairing): number[] {
  return variant.links.map((link) => link.strokeIndex)
}

/** Returns, for each drawn stroke, the reference strokes it stands for. */
export function getStrokeMatches({ pairings }: Matching, strokeCount: number): number[][] {
  const strokeMatches = Array.from({ length: strokeCount }, (): number[] => [])
  for (const pairing of pairings) {
    for (const { strokeIndex } of pairing.group.links)
      strokeMatches[strokeIndex] = getReferenceIndexes(pairing)
  }
  return strokeMatches
}

/** Missing strokes, extra strokes and the later pieces of a split stroke are not faults of order. */
function listOrderFaults(strokeMatches: number[][]): Finding[] {
  const drawnOrder = [...new Set(strokeMatches.flat())]
  const expectedOrder = [...drawnOrder].sort((a, b) => a - b)
  const position = drawnOrder.findIndex((referenceIndex, index) => referenceIndex !== expectedOrder[index])
  if (position === -1) return []
  const strokeIndex = strokeMatches.findIndex((indexes) => indexes.includes(drawnOrder[position]))
  return [{ kind: 'order', strokeIndex, expectedStrokeIndex: expectedOrder[position] }]
}

/** Returns the faults that `matching` implies, in the order of the Finding kinds. */
export function listFaults(matching: Matching, strokeMatches: number[][], letter: Letter): Finding[] {
  const { pairings } = matching
  // Of the strokes drawn without lifting, each but the highest is joined to a later one.
  const joinedIndexes = pairings.flatMap((pairing) =>
    getReferenceIndexes(pairing)
      .sort((a, b) => a - b)
      .slice(0, -1),
  )
  const splitIndexes = pairings.filter(({ group }) => group.links.length > 1).flatMap(getReferenceIndexes)
  const extraIndexes = strokeMatches.flatMap((indexes, index) => (indexes.length === 0 ? [index] : []))
  const reversedLinks = pairings.flatMap(({ variant }) => variant.links.filter((link) => link.isReversed))
  return [
    ...createFindings('missing', listMissingIndexes(matching, letter)),
    ...createFindings('joined', joinedIndexes),
    ...createFindings('split', splitIndexes),
    ...createFindings('extra', extraIndexes),
    ...listOrderFaults(strokeMatches),
    ...createFindings(
      'reversed',
      reversedLinks.map((link) => link.strokeIndex),
    ),
  ]
}
