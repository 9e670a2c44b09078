import { getDistance } from '../geometry'
import type { Letter } from '../letters'
import type { PathPair } from './alignment'
import type { StrokePath } from './strokePath'

/** A path whose ends are this far apart, as a fraction of its length, is a straight line. */
const MIN_LINE_STRAIGHTNESS = 0.97
/** A reference path below this has a real bend, as く and へ do and ノ does not. */
const MAX_BEND_STRAIGHTNESS = 0.9

function getStraightness({ samples, length }: StrokePath): number {
  return getDistance(samples[0], samples[samples.length - 1]) / length
}

/**
 * Whether a straight line stands for a one-stroke `letter` that bends. The fit cost is low, since
 * a line runs close to a shallow bend, but with no other stroke the bend is all that identifies the letter.
 */
export function lacksBend(pairs: PathPair[], letter: Letter): boolean {
  return (
    letter.strokes.length === 1 &&
    getStraightness(pairs[0].drawn) >= MIN_LINE_STRAIGHTNESS &&
    getStraightness(pairs[0].reference) < MAX_BEND_STRAIGHTNESS
  )
}
