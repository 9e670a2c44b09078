import { getArcLength, getDistance, type Point } from './geometry'

/** Clockwise from the positive x axis; y grows downwards. */
const COMPASS_DIRECTIONS = [
  'right',
  'downRight',
  'down',
  'downLeft',
  'left',
  'upLeft',
  'up',
  'upRight',
] as const
/** A stroke whose ends are closer than this share of its length turns too much to have one direction. */
const MIN_STRAIGHTNESS = 0.85

export type StrokeDirection = (typeof COMPASS_DIRECTIONS)[number] | 'curved'

export function getStrokeDirection(points: Point[]): StrokeDirection {
  const start = points[0]
  const end = points[points.length - 1]
  if (getDistance(start, end) < MIN_STRAIGHTNESS * getArcLength(points)) return 'curved'
  const octant = Math.round(Math.atan2(end.y - start.y, end.x - start.x) / (Math.PI / 4))
  return COMPASS_DIRECTIONS[(octant + 8) % 8]
}
