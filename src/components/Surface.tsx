import { View, type ViewProps } from 'react-native'
import { useTheme } from '@/theme/ThemeProvider'
import type { Theme, Tone } from '@/theme/tokens'

const PRESS_DEPTH = 3

export type SurfaceVariant = 'card' | 'paper' | 'inset' | 'filled' | 'tinted' | 'outlined'

export type SurfaceStyleProps = {
  variant?: SurfaceVariant
  /** The colour of the filled, tinted and outlined variants. */
  tone?: Tone
  radius?: number
  edgeWidth?: number
}

function getSurfaceColors({ colors, tones }: Theme, variant: SurfaceVariant, tone: Tone) {
  const { fill, edge, tint } = tones[tone]
  return {
    card: { backgroundColor: colors.card, borderColor: colors.border, borderBottomColor: colors.edge },
    paper: { backgroundColor: colors.paper, borderColor: colors.paperEdge },
    inset: { backgroundColor: colors.inset, borderColor: colors.border, borderWidth: 0 },
    filled: { backgroundColor: fill, borderColor: edge, borderWidth: 0 },
    tinted: { backgroundColor: tint, borderColor: fill },
    outlined: { backgroundColor: colors.card, borderColor: `${fill}80` },
  }[variant]
}

/** The app's one shape: a bordered box with a thick bottom edge, onto which it sinks when pressed. */
export function Surface({
  variant = 'card',
  tone = 'blue',
  radius = 24,
  edgeWidth = 5,
  isPressed = false,
  style,
  ...props
}: ViewProps & SurfaceStyleProps & { isPressed?: boolean }) {
  const depth = isPressed ? PRESS_DEPTH : 0
  const shape = {
    borderRadius: radius,
    borderWidth: 2,
    borderBottomWidth: edgeWidth - depth,
    marginTop: depth,
  }
  return <View style={[shape, getSurfaceColors(useTheme(), variant, tone), style]} {...props} />
}
