import { Text, useWindowDimensions, type TextProps } from 'react-native'
import { useColor, type ColorName } from '@/theme/ThemeProvider'
import { FONTS } from '@/theme/tokens'

const LINE_HEIGHTS = { 12: 16, 14: 19, 16: 22, 20: 26, 24: 31, 32: 41 }
// Titles are already large. Like the system's own, they grow less than body text.
const TITLE_MAX_SCALES: Partial<Record<TextSize, number>> = { 20: 1.7, 24: 1.5, 32: 1.3 }

type TextSize = keyof typeof LINE_HEIGHTS

type ThemedTextProps = TextProps & {
  size?: TextSize
  weight?: keyof typeof FONTS
  color?: ColorName
  /** The largest system text scale that this text follows. */
  maxScale?: number
}

export function ThemedText({
  size = 16,
  weight = 'bold',
  color = 'primary',
  maxScale = TITLE_MAX_SCALES[size],
  style,
  ...props
}: ThemedTextProps) {
  // The system text size is applied here, because Android's maxFontSizeMultiplier does not limit lineHeight.
  const scale = Math.min(useWindowDimensions().fontScale, maxScale ?? Infinity)
  const textStyle = {
    color: useColor(color),
    fontFamily: FONTS[weight],
    fontSize: size * scale,
    lineHeight: LINE_HEIGHTS[size] * scale,
  }
  return <Text allowFontScaling={false} style={[textStyle, style]} {...props} />
}
