import { getDistance, type Point } from '../geometry'
import { createStrokePath, type StrokePath } from './strokePath'

/** No letter has more strokes to join, and a stroke is rarely split into more pieces. */
const MAX_LINK_COUNT = 4
/** The search extends only this many chains of each link count, those with the smallest gaps. */
const MAX_CHAIN_COUNT = 24

export type ChainLink = { strokeIndex: number; isReversed: boolean }

/** Strokes laid end to end. `gapLength` sums the straight lines that connect them. */
export type StrokeChain = { links: ChainLink[]; gapLength: number }

/** A part of a path, as fractions of its length. */
export type Span = { start: number; end: number }

function getStartPoint(strokes: Point[][], { strokeIndex, isReversed }: ChainLink): Point {
  const points = strokes[strokeIndex]
  return points[isReversed ? points.length - 1 : 0]
}

function getEndPoint(strokes: Point[][], { strokeIndex, isReversed }: ChainLink): Point {
  const points = strokes[strokeIndex]
  return points[isReversed ? 0 : points.length - 1]
}

/** Returns the chains of one link: each stroke in both directions. */
function listSingleChains(strokeIndexes: number[]): StrokeChain[] {
  return strokeIndexes.flatMap((strokeIndex) =>
    [false, true].map((isReversed) => ({ links: [{ strokeIndex, isReversed }], gapLength: 0 })),
  )
}

/** Returns the chains of two or more of `strokeIndexes` whose gaps sum to at most `maxGapLength`. */
export function findChains(strokes: Point[][], strokeIndexes: number[], maxGapLength: number): StrokeChain[] {
  const singleChains = listSingleChains(strokeIndexes)
  const extendChain = ({ links, gapLength }: StrokeChain): StrokeChain[] => {
    const endPoint = getEndPoint(strokes, links[links.length - 1])
    const extended = []
    for (const singleChain of singleChains) {
      const link = singleChain.links[0]
      const totalGap = gapLength + getDistance(endPoint, getStartPoint(strokes, link))
      if (totalGap > maxGapLength || links.some(({ strokeIndex }) => strokeIndex === link.strokeIndex))
        continue
      extended.push({ links: [...links, link], gapLength: totalGap })
    }
    return extended
  }

  const chains = []
  let longestChains = singleChains
  for (let linkCount = 2; linkCount <= MAX_LINK_COUNT; linkCount++) {
    longestChains = longestChains
      .flatMap(extendChain)
      .sort((a, b) => a.gapLength - b.gapLength)
      .slice(0, MAX_CHAIN_COUNT)
    chains.push(...longestChains)
  }
  return chains
}

export function createChainPath(strokes: Point[][], links: ChainLink[]): StrokePath {
  return createStrokePath(
    links.flatMap(({ strokeIndex, isReversed }) =>
      isReversed ? [...strokes[strokeIndex]].reverse() : strokes[strokeIndex],
    ),
  )
}

/** Returns the part of the chain's ink that each link covers. The gaps do not count. */
export function getLinkSpans(links: ChainLink[], strokeLengths: number[]): Span[] {
  const totalLength = links.reduce((sum, { strokeIndex }) => sum + strokeLengths[strokeIndex], 0)
  let end = 0
  return links.map(({ strokeIndex }) => {
    const start = end
    end += strokeLengths[strokeIndex] / totalLength
    return { start, end }
  })
}

/** Returns a bit set with one bit for each stroke index in `links`. */
export function getStrokeMask(links: ChainLink[]): number {
  return links.reduce((mask, { strokeIndex }) => mask | (1 << strokeIndex), 0)
}
