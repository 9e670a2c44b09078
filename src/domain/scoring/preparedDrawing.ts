import { getArcLength, getBoundingBox, getLongerSide, type BoundingBox, type Point } from '../geometry'
import {
  createChainPath,
  findChains,
  getLinkSpans,
  getStrokeMask,
  type ChainLink,
  type Span,
} from './strokeChain'
import { simplifyStroke, type StrokePath } from './strokePath'

/** Three times the strokes of the longest letter. A drawing with more is not searched. */
const MAX_STROKE_COUNT = 12
/** A drawing smaller than this, in pad sides, is a dot. */
const MIN_DRAWING_SIZE = 0.01
/** Pieces of one stroke leave gaps of at most this fraction of the drawing's size. */
const MAX_SPLIT_GAP = 0.7
/** A mark shorter than this fraction of the drawing's size is not a piece of a longer stroke. */
const MIN_PIECE_LENGTH = 0.08
/** Only this many ways to connect pieces are tried, those with the smallest gaps. */
const MAX_SPLIT_COUNT = 12
/** Weights grow with this power of length, so that a dot counts less than a long stroke but still counts. */
const WEIGHT_EXPONENT = 0.6

/** Drawn ink that may stand for one reference stroke: a whole stroke, or several pieces end to end. */
export type InkGroup = {
  links: ChainLink[]
  spans: Span[]
  strokeMask: number
  path: StrokePath
  /** The group's share of the drawing. The shares of all strokes sum to 1. */
  weight: number
  /** The gaps between the pieces, as a fraction of the drawing's size. */
  gapLength: number
}

export type PreparedDrawing = {
  box: BoundingBox
  /** The longer side of `box`, which is the unit of every distance in a cost. */
  size: number
  /** One group for each drawn stroke, in drawing order. */
  strokes: InkGroup[]
  /** The groups of several pieces. */
  splits: InkGroup[]
}

function sumByLink(links: ChainLink[], values: number[]): number {
  return links.reduce((sum, { strokeIndex }) => sum + values[strokeIndex], 0)
}

/** Returns undefined for a drawing that cannot be a letter: empty, a dot, or over MAX_STROKE_COUNT strokes. */
export function prepareDrawing(rawStrokes: Point[][]): PreparedDrawing | undefined {
  if (rawStrokes.length > MAX_STROKE_COUNT || rawStrokes.some((points) => points.length === 0))
    return undefined
  const box = getBoundingBox(rawStrokes)
  const size = getLongerSide(box)
  if (!Number.isFinite(size) || size < MIN_DRAWING_SIZE) return undefined

  const strokes = rawStrokes.map((points) => simplifyStroke(points, size))
  const lengths = strokes.map(getArcLength)
  const weights = lengths.map((length) => length ** WEIGHT_EXPONENT)
  const totalWeight = weights.reduce((sum, weight) => sum + weight, 0) || 1
  const createGroup = (links: ChainLink[], gapLength: number): InkGroup => ({
    links,
    spans: getLinkSpans(links, lengths),
    strokeMask: getStrokeMask(links),
    path: createChainPath(strokes, links),
    weight: sumByLink(links, weights) / totalWeight,
    gapLength: gapLength / size,
  })

  // findChains returns each chain in both directions. Keep the one in which most of the ink was drawn.
  const isMostlyForward = (links: ChainLink[]) =>
    2 *
      sumByLink(
        links.filter((link) => link.isReversed),
        lengths,
      ) <=
    sumByLink(links, lengths)
  const strokeIndexes = strokes.map((_, index) => index)
  const pieceIndexes = strokeIndexes.filter((index) => lengths[index] >= MIN_PIECE_LENGTH * size)
  const splits = findChains(strokes, pieceIndexes, MAX_SPLIT_GAP * size)
    .filter(({ links }) => isMostlyForward(links))
    .sort((a, b) => a.gapLength - b.gapLength)
    .slice(0, MAX_SPLIT_COUNT)

  return {
    box,
    size,
    strokes: strokeIndexes.map((strokeIndex) => createGroup([{ strokeIndex, isReversed: false }], 0)),
    splits: splits.map(({ links, gapLength }) => createGroup(links, gapLength)),
  }
}
