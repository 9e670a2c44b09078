import { View } from 'react-native'
import { Stamp } from '@/components/Stamp'
import type { Point } from '@/domain/geometry'

// Both are fractions of the pad's side.
const STAMP_SIDE = 0.25
const MARGIN = 0.02

const FAR_OFFSET = 1 - MARGIN - STAMP_SIDE
/** The stamp's top left point in each corner, in order of preference. */
const CORNERS: Point[] = [
  { x: FAR_OFFSET, y: FAR_OFFSET },
  { x: FAR_OFFSET, y: MARGIN },
  { x: MARGIN, y: FAR_OFFSET },
  { x: MARGIN, y: MARGIN },
]

/** The stamp, in the corner where it covers the least ink. */
export function ResultStamp({ strokes, size }: { strokes: Point[][]; size: number }) {
  const points = strokes.flat()
  const isCovered = (coordinate: number, start: number) =>
    coordinate > start - MARGIN && coordinate < start + STAMP_SIDE + MARGIN
  const coveredCounts = CORNERS.map(
    (corner) => points.filter(({ x, y }) => isCovered(x, corner.x) && isCovered(y, corner.y)).length,
  )
  const { x, y } = CORNERS[coveredCounts.indexOf(Math.min(...coveredCounts))]
  return (
    <View testID="stamp" className="absolute" style={{ left: x * size, top: y * size }}>
      <Stamp size={STAMP_SIDE * size} />
    </View>
  )
}
