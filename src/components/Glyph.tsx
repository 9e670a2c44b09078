import { memo } from 'react'
import { View } from 'react-native'
import Svg, { Path } from 'react-native-svg'
import type { Point } from '@/domain/geometry'
import type { Letter } from '@/domain/letters'
import { useColor, type ColorName } from '@/theme/ThemeProvider'

const VIEW_BOX_SIDE = 1000

export function toSvgPath(points: Point[]): string {
  return `M${points.map(({ x, y }) => `${Math.round(x * VIEW_BOX_SIDE)} ${Math.round(y * VIEW_BOX_SIDE)}`).join('L')}`
}

type LineDrawingProps = { size: number; lineWidth: number; paths: { data: string; color: string }[] }

/** Draws `toSvgPath` lines. `lineWidth` is a fraction of `size`. Its container has the accessibility label. */
export function LineDrawing({ size, lineWidth, paths }: LineDrawingProps) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={`0 0 ${VIEW_BOX_SIDE} ${VIEW_BOX_SIDE}`}>
        {paths.map(({ data, color }, index) => (
          <Path
            key={index}
            d={data}
            fill="none"
            stroke={color}
            strokeWidth={lineWidth * VIEW_BOX_SIDE}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        ))}
      </Svg>
    </View>
  )
}

type GlyphProps = { letter: Letter; size: number; color?: ColorName }

/** Draws from the stroke data, because fonts join strokes that handwriting keeps apart. */
export const Glyph = memo(function Glyph({ letter, size, color = 'ink' }: GlyphProps) {
  const data = letter.strokes.map(({ points }) => toSvgPath(points)).join('')
  return (
    <LineDrawing
      size={size}
      lineWidth={size > 60 ? 0.055 : 0.066}
      paths={[{ data, color: useColor(color) }]}
    />
  )
})
