import { useWindowDimensions } from 'react-native'

const TABLET_MIN_SIDE = 600
const SHORT_MAX_HEIGHT = 640
// Both widths are in text units, width / fontScale, so that larger text counts as a narrower screen.
const STACKED_MAX_WIDTH = 300
const TWO_COLUMN_MIN_WIDTH = 700

export const MAX_WIDTHS = { singleColumn: 620, twoColumns: 1040 }

/** The largest text scale inside fixed shapes, such as rings, grid cells and the tab bar. */
export const FIXED_SHAPE_MAX_SCALE = 1.3

export function useLayout() {
  const { width, height, fontScale } = useWindowDimensions()
  const shorterSide = Math.min(width, height)
  const columnTextWidth = Math.min(width, MAX_WIDTHS.singleColumn) / fontScale
  return {
    /** The width of a single column, in text units. */
    columnTextWidth,
    width,
    height,
    shorterSide,
    isTablet: shorterSide >= TABLET_MIN_SIDE,
    isShort: height < SHORT_MAX_HEIGHT,
    /** Rows become columns. */
    isStacked: columnTextWidth < STACKED_MAX_WIDTH,
    hasTwoColumns: width / fontScale >= TWO_COLUMN_MIN_WIDTH,
  }
}
