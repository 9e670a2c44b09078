import { PAGE_PADDING } from '@/components/ScreenLayout'
import { PAPER_FRAME } from './Paper'

const MIN_PAD_SIDE = 170
const TABLET_MAX_SHARE = 0.7

type PadSpace = {
  /** The area that the pad shares with its controls. */
  width: number
  height: number
  /** The height kept free for the result panel, so that it never covers or moves the pad. */
  reservedHeight: number
  isTablet: boolean
  shorterSide: number
}

/** Returns the side of the pad's drawing area. */
export function getPadSize({ width, height, reservedHeight, isTablet, shorterSide }: PadSpace): number {
  const maxWidth = Math.min(width - 2 * PAGE_PADDING, isTablet ? TABLET_MAX_SHARE * shorterSide : Infinity)
  const maxHeight = Math.max(MIN_PAD_SIDE, height - reservedHeight)
  return Math.floor(Math.min(maxWidth - PAPER_FRAME.width, maxHeight - PAPER_FRAME.height))
}
