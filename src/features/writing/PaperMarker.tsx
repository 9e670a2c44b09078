import type { PropsWithChildren } from 'react'
import { View } from 'react-native'
import { ThemedText } from '@/components/ThemedText'
import type { Point } from '@/domain/geometry'
import type { Stroke } from '@/domain/letters'
import { useTheme } from '@/theme/ThemeProvider'
import type { Tone } from '@/theme/tokens'

const MARKER_DIAMETER = 0.074
const MIN_MARKER_DIAMETER = 18

type PaperMarkerProps = PropsWithChildren<{ position: Point; size: number; tone: Tone }>

/** A disc centred on `position` and kept inside a paper of side `size`. */
export function PaperMarker({ position, size, tone, children }: PaperMarkerProps) {
  const backgroundColor = useTheme().tones[tone].fill
  const diameter = Math.max(MIN_MARKER_DIAMETER, MARKER_DIAMETER * size)
  const getOffset = (coordinate: number) =>
    Math.min(size - diameter, Math.max(0, coordinate * size - diameter / 2))
  return (
    <View
      aria-hidden
      className="absolute items-center justify-center rounded-full"
      style={{
        left: getOffset(position.x),
        top: getOffset(position.y),
        width: diameter,
        height: diameter,
        backgroundColor,
      }}
    >
      {children}
    </View>
  )
}

export function StrokeNumber({ stroke, size, tone }: { stroke: Stroke; size: number; tone: Tone }) {
  return (
    <PaperMarker position={stroke.labelAt} size={size} tone={tone}>
      <ThemedText size={size < 300 ? 12 : 16} weight="black" color="onFill" maxScale={1}>
        {stroke.index + 1}
      </ThemedText>
    </PaperMarker>
  )
}
