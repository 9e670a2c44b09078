import { Group, Path, Skia, type SkPath } from '@shopify/react-native-skia'
import { memo } from 'react'
import type { Point } from '@/domain/geometry'
import type { Stroke } from '@/domain/letters'

/** Line widths, as fractions of the paper's side. */
export const LINE_WIDTHS = { ink: 0.042, guide: 0.065, model: 0.058, arrow: 0.009 }

export const ROUND_LINE = { style: 'stroke', strokeCap: 'round', strokeJoin: 'round' } as const

const ARROW_HEAD_LENGTH = 0.032

/** Smooths each polyline with quadratic curves between its midpoints. A single point draws a dot. */
export function buildSmoothPath(polylines: Point[][], size: number): SkPath {
  'worklet'
  const builder = Skia.PathBuilder.Make()
  for (const points of polylines) {
    if (points.length === 0) continue
    builder.moveTo(points[0].x * size, points[0].y * size)
    for (let index = 1; index < points.length - 1; index++) {
      const { x, y } = points[index]
      const next = points[index + 1]
      builder.quadTo(x * size, y * size, ((x + next.x) / 2) * size, ((y + next.y) / 2) * size)
    }
    const end = points[points.length - 1]
    builder.lineTo(end.x * size, end.y * size)
  }
  return builder.detach()
}

type StrokePathProps = { points: Point[]; size: number; color: string; width: number }

export const StrokePath = memo(function StrokePath({ points, size, color, width }: StrokePathProps) {
  return (
    <Path path={buildSmoothPath([points], size)} color={color} strokeWidth={width * size} {...ROUND_LINE} />
  )
})

type StrokeArrowProps = { stroke: Stroke; size: number; color: string }

export function StrokeArrow({ stroke, size, color }: StrokeArrowProps) {
  const { points, arrowAt } = stroke
  const tipIndex = points.findIndex(({ x, y }) => x === arrowAt.x && y === arrowAt.y)
  const headLength = ARROW_HEAD_LENGTH * size
  const head = Skia.PathBuilder.Make()
    .moveTo(headLength * 0.4, 0)
    .lineTo(-headLength * 0.6, headLength * 0.6)
    .lineTo(-headLength * 0.6, -headLength * 0.6)
    .close()
    .detach()
  const placement = [
    { translateX: arrowAt.x * size },
    { translateY: arrowAt.y * size },
    { rotate: arrowAt.angle },
  ]
  return (
    <>
      <StrokePath points={points.slice(0, tipIndex)} size={size} color={color} width={LINE_WIDTHS.arrow} />
      <Group transform={placement}>
        <Path path={head} color={color} />
      </Group>
    </>
  )
}
