import { getBoundingBox, getLongerSide, type Point } from '../geometry'
import { getReferenceStrokes, type Letter } from '../letters'
import { createChainPath, findChains, getStrokeMask, listSingleChains, type ChainLink } from './strokeChain'
import { createStrokePath, simplifyStroke, type StrokePath } from './strokePath'

/** Strokes whose ends are this near, in pad sides, invite a join in any order and direction, as in ロ. */
const MAX_CORNER_GAP = 0.12

/** One way to draw reference strokes without lifting: a stroke in either direction, or several joined. */
export type ReferenceVariant = { links: ChainLink[]; strokeMask: number; path: StrokePath }

/** Computes each letter's value on first use, so that importing this module costs nothing. */
function memoizeByLetter<Value>(computeValue: (letter: Letter) => Value): (letter: Letter) => Value {
  const values = new WeakMap<Letter, Value>()
  return (letter) => {
    const value = values.get(letter) ?? computeValue(letter)
    values.set(letter, value)
    return value
  }
}

const getSimplifiedStrokes = memoizeByLetter((letter): Point[][] => {
  const strokes = getReferenceStrokes(letter)
  const size = getLongerSide(getBoundingBox(strokes))
  return strokes.map((points) => simplifyStroke(points, size))
})

function isConsecutiveRun(links: ChainLink[]): boolean {
  return links.every((link, index) => !link.isReversed && link.strokeIndex === links[0].strokeIndex + index)
}

/** Returns every run of two or more consecutive strokes. */
function listConsecutiveRuns(strokeIndexes: number[]): ChainLink[][] {
  const links = strokeIndexes.map((strokeIndex) => ({ strokeIndex, isReversed: false }))
  return strokeIndexes.flatMap((first) =>
    strokeIndexes.slice(first + 1).map((last) => links.slice(first, last + 1)),
  )
}

export const getReferencePaths = memoizeByLetter((letter) =>
  getSimplifiedStrokes(letter).map(createStrokePath),
)

export const getReferenceVariants = memoizeByLetter((letter): ReferenceVariant[] => {
  const strokes = getSimplifiedStrokes(letter)
  const strokeIndexes = strokes.map((_, index) => index)
  const cornerJoins = findChains(strokes, strokeIndexes, MAX_CORNER_GAP).map(({ links }) => links)
  return [
    ...listSingleChains(strokeIndexes).map(({ links }) => links),
    ...listConsecutiveRuns(strokeIndexes),
    ...cornerJoins.filter((links) => !isConsecutiveRun(links)),
  ].map((links) => ({ links, strokeMask: getStrokeMask(links), path: createChainPath(strokes, links) }))
})
