import type { Point } from '@/domain/geometry'
import { useColor } from '@/theme/ThemeProvider'
import { LineDrawing, toSvgPath } from './Glyph'
import { useAnimatedNumber } from './useAnimatedNumber'

const SPIRAL_TURNS = 2.75
const SPIRAL_RADIUS = 0.25
const PETAL_COUNT = 9
const PETAL_ORBIT_RADIUS = 0.375
const PETAL_RADIUS = 0.085
const DRAW_DURATION_MS = 1100

function sampleCurve(pointCount: number, getOffset: (fraction: number) => Point): Point[] {
  return Array.from({ length: pointCount + 1 }, (_, index) => {
    const { x, y } = getOffset(index / pointCount)
    return { x: 0.5 + x, y: 0.5 + y }
  })
}

const toCartesian = (radius: number, angle: number) => ({
  x: radius * Math.cos(angle),
  y: radius * Math.sin(angle),
})

const SPIRAL = sampleCurve(90, (fraction) =>
  toCartesian(SPIRAL_RADIUS * (0.08 + 0.92 * fraction), 2 * Math.PI * SPIRAL_TURNS * fraction),
)

// Each petal is a half-ellipse that starts and ends on the orbit's inner side.
const PETALS = sampleCurve(PETAL_COUNT * 20, (fraction) => {
  const petalPhase = Math.PI * fraction * PETAL_COUNT
  const radius = PETAL_ORBIT_RADIUS + PETAL_RADIUS * (2 * Math.abs(Math.sin(petalPhase)) - 1)
  const angle = (2 * petalPhase - 1.15 * Math.sin(2 * petalPhase)) / PETAL_COUNT
  return toCartesian(radius, angle - Math.PI / 2)
})

/** The hanamaru, the flower circle that Japanese teachers put on good work. It draws itself. */
export function Stamp({ size }: { size: number }) {
  const color = useColor('stamp')
  const pointCount = Math.round(useAnimatedNumber(SPIRAL.length + PETALS.length, 1, DRAW_DURATION_MS))
  const lines = [SPIRAL.slice(0, pointCount), PETALS.slice(0, Math.max(0, pointCount - SPIRAL.length))]
  const paths = lines.filter((line) => line.length > 0).map((line) => ({ data: toSvgPath(line), color }))
  return <LineDrawing size={size} lineWidth={0.036} paths={paths} />
}
