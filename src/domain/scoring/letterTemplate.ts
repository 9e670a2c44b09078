import { getArcLength, type Point } from '../geometry'
import { getReferenceStrokes, LETTERS_BY_SCRIPT, type Letter } from '../letters'
import { removeHook } from './removeHook'
import {
  createChainPath,
  findChains,
  getLinkSpans,
  getStrokeMask,
  type ChainLink,
  type Span,
} from './strokeChain'
import { createStrokePath, reversePath, type StrokePath } from './strokePath'

/** Strokes whose ends are this near, in pad sides, may be joined in any order and direction, as in ロ. */
const MAX_CORNER_GAP = 0.2

/** One way to draw reference strokes without lifting: a stroke in either direction, or several joined. */
export type ReferenceVariant = { links: ChainLink[]; spans: Span[]; strokeMask: number; path: StrokePath }

/** Computes each letter's value on first use, so that importing this module costs nothing. */
function memoizeByLetter<Value>(computeValue: (letter: Letter) => Value): (letter: Letter) => Value {
  const values = new WeakMap<Letter, Value>()
  return (letter) => {
    const value = values.get(letter) ?? computeValue(letter)
    values.set(letter, value)
    return value
  }
}

function isConsecutiveRun(links: ChainLink[]): boolean {
  return links.every((link, index) => !link.isReversed && link.strokeIndex === links[0].strokeIndex + index)
}

/** Returns every run of two or more consecutive strokes, and every other chain that meets at its corners. */
function listJoins(strokes: Point[][]): ChainLink[][] {
  const strokeIndexes = strokes.map((_, index) => index)
  const forwardLinks = strokeIndexes.map((strokeIndex) => ({ strokeIndex, isReversed: false }))
  const consecutiveRuns = strokeIndexes.flatMap((first) =>
    strokeIndexes.slice(first + 1).map((last) => forwardLinks.slice(first, last + 1)),
  )
  const cornerJoins = findChains(strokes, strokeIndexes, MAX_CORNER_GAP).map(({ links }) => links)
  return [...consecutiveRuns, ...cornerJoins.filter((links) => !isConsecutiveRun(links))]
}

/** Returns the accepted paths of each stroke: as modelled and, if it ends in a hook, without the hook. */
export const getStrokeForms = memoizeByLetter((letter): StrokePath[][] =>
  letter.strokes.map(({ points }) => {
    const hooklessPoints = removeHook(points)
    return (hooklessPoints ? [points, hooklessPoints] : [points]).map(createStrokePath)
  }),
)

export const getReferenceVariants = memoizeByLetter((letter): ReferenceVariant[] => {
  const strokes = getReferenceStrokes(letter)
  const lengths = strokes.map(getArcLength)
  const createVariant = (links: ChainLink[], path: StrokePath): ReferenceVariant => ({
    links,
    spans: getLinkSpans(links, lengths),
    strokeMask: getStrokeMask(links),
    path,
  })
  const singleVariants = getStrokeForms(letter).flatMap((paths, strokeIndex) =>
    paths.flatMap((path) => [
      createVariant([{ strokeIndex, isReversed: false }], path),
      createVariant([{ strokeIndex, isReversed: true }], reversePath(path)),
    ]),
  )
  const joinedVariants = listJoins(strokes).map((links) =>
    createVariant(links, createChainPath(strokes, links)),
  )
  return [...singleVariants, ...joinedVariants]
})

/** Builds every template that a diagnosis of `letter` can need, so that Check does not have to. */
export function prepareTemplates(letter: Letter) {
  getReferenceVariants(letter)
  for (const other of LETTERS_BY_SCRIPT[letter.script]) {
    if (other.strokes.length === letter.strokes.length) getStrokeForms(other)
  }
}
