import type { Letter } from '../letters'
import type { Finding } from './finding'
import type { Pairing } from './pairings'

type StrokeFaultKind = 'missing' | 'joined' | 'split' | 'extra' | 'reversed'

function sortAscending(indexes: number[]): number[] {
  return [...indexes].sort((a, b) => a - b)
}

function createFindings(kind: StrokeFaultKind, strokeIndexes: number[]): Finding[] {
  return sortAscending([...new Set(strokeIndexes)]).map((strokeIndex) => ({ kind, strokeIndex }))
}

/** Missing strokes, extra strokes and the later pieces of a split stroke are not faults of order. */
function listOrderFaults(strokeMatches: number[][]): Finding[] {
  const drawnOrder = [...new Set(strokeMatches.flat())]
  const expectedOrder = sortAscending(drawnOrder)
  const position = drawnOrder.findIndex((referenceIndex, index) => referenceIndex !== expectedOrder[index])
  if (position === -1) return []
  const strokeIndex = strokeMatches.findIndex((indexes) => indexes.includes(drawnOrder[position]))
  return [{ kind: 'order', strokeIndex, expectedStrokeIndex: expectedOrder[position] }]
}

/** Returns the faults that the matching implies, in the order of the Finding kinds. */
export function listFaults(pairings: Pairing[], strokeMatches: number[][], letter: Letter): Finding[] {
  const referenceIndexes = letter.strokes.map(({ index }) => index)
  const countPieces = (index: number) => strokeMatches.filter((indexes) => indexes.includes(index)).length
  const missingIndexes = referenceIndexes.filter((index) => countPieces(index) === 0)
  // Of the strokes drawn without lifting, each but the highest is joined to a later one.
  const joinedIndexes = strokeMatches.flatMap((indexes) => sortAscending(indexes).slice(0, -1))
  const splitIndexes = referenceIndexes.filter((index) => countPieces(index) > 1)
  const extraIndexes = strokeMatches.flatMap((indexes, index) => (indexes.length === 0 ? [index] : []))
  const reversedIndexes = pairings
    .flatMap(({ variant }) => variant.links.filter((link) => link.isReversed))
    .map((link) => link.strokeIndex)
  return [
    ...createFindings('missing', missingIndexes),
    ...createFindings('joined', joinedIndexes),
    ...createFindings('split', splitIndexes),
    ...createFindings('extra', extraIndexes),
    ...listOrderFaults(strokeMatches),
    ...createFindings('reversed', reversedIndexes),
  ]
}
