import FontAwesome6 from '@expo/vector-icons/FontAwesome6'
import { useColor, useTheme, type ColorName } from '@/theme/ThemeProvider'
import type { Tone } from '@/theme/tokens'

type IconProps = {
  /** A FontAwesome 6 solid icon. */
  name: string
  size?: number
  color?: ColorName
  /** Uses this tone's bright fill in place of `color`. */
  fill?: Tone
}

/** Always decorative: the text or control beside it carries the label. */
export function Icon({ name, size = 16, color = 'primary', fill }: IconProps) {
  const { tones } = useTheme()
  const textColor = useColor(color)
  return (
    <FontAwesome6 aria-hidden solid name={name} size={size} color={fill ? tones[fill].fill : textColor} />
  )
}
