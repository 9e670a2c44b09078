import type { Letter } from '../letters'
import type { Finding } from './finding'
import type { Pairing } from './pairings'

type StrokeFaultKind = 'missing' | 'split' | 'extra' | 'reversed'

function sortAscending(indexes: number[]): number[] {
  return [...indexes].sort((a, b) => a - b)
}

function createFindings(kind: StrokeFaultKind, strokeIndexes: number[]): Finding[] {
  return sortAscending(strokeIndexes).map((strokeIndex) => ({ kind, strokeIndex }))
}

/** Returns a fault when one drawn stroke stands for both `strokeIndex` and a later reference stroke. */
function findJoinedFault(strokeMatches: number[][], strokeIndex: number): Finding | undefined {
  const partnerIndexes = strokeMatches.filter((indexes) => indexes.includes(strokeIndex)).flat()
  const laterStrokeIndex = sortAscending(partnerIndexes).find((index) => index > strokeIndex)
  if (laterStrokeIndex === undefined) return undefined
  const isNext = laterStrokeIndex === strokeIndex + 1
  return isNext ? { kind: 'joined', strokeIndex } : { kind: 'joined', strokeIndex, laterStrokeIndex }
}

/** Missing strokes, extra strokes and the later pieces of a split stroke are not faults of order. */
function listOrderFaults(strokeMatches: number[][]): Finding[] {
  const drawnOrder = [...new Set(strokeMatches.flat())]
  const expectedOrder = sortAscending(drawnOrder)
  const mismatchIndex = drawnOrder.findIndex(
    (referenceIndex, index) => referenceIndex !== expectedOrder[index],
  )
  if (mismatchIndex === -1) return []
  const strokeIndex = strokeMatches.findIndex((indexes) => indexes.includes(drawnOrder[mismatchIndex]))
  return [{ kind: 'order', strokeIndex, expectedStrokeIndex: expectedOrder[mismatchIndex] }]
}

/** Returns the faults that the matching implies, in the order of the Finding kinds. */
export function listFaults(pairings: Pairing[], strokeMatches: number[][], letter: Letter): Finding[] {
  const referenceIndexes = letter.strokes.map(({ index }) => index)
  const countPieces = (index: number) => strokeMatches.filter((indexes) => indexes.includes(index)).length
  const missingIndexes = referenceIndexes.filter((index) => countPieces(index) === 0)
  const splitIndexes = referenceIndexes.filter((index) => countPieces(index) > 1)
  const extraIndexes = strokeMatches.flatMap((indexes, index) => (indexes.length === 0 ? [index] : []))
  const reversedIndexes = pairings
    .flatMap(({ variant }) => variant.links.filter((link) => link.isReversed))
    .map((link) => link.strokeIndex)
  return [
    ...createFindings('missing', missingIndexes),
    ...referenceIndexes.flatMap((index) => findJoinedFault(strokeMatches, index) ?? []),
    ...createFindings('split', splitIndexes),
    ...createFindings('extra', extraIndexes),
    ...listOrderFaults(strokeMatches),
    ...createFindings('reversed', reversedIndexes),
  ]
}
