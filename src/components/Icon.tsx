import createIconSet from '@expo/vector-icons/createIconSet'
import { useColor, useTheme, type ColorName } from '@/theme/ThemeProvider'
import type { Tone } from '@/theme/tokens'
import { ICON_CODE_POINTS } from './iconCodePoints'

export type IconName = keyof typeof ICON_CODE_POINTS

/** The stock FontAwesome6 set would also bundle its regular and brand fonts. */
export const SolidIcon = createIconSet(
  ICON_CODE_POINTS,
  'FontAwesomeSolid',
  require('@fortawesome/fontawesome-free/webfonts/fa-solid-900.ttf'),
)

type IconProps = {
  name: IconName
  size?: number
  color?: ColorName
  /** Uses this tone's bright fill in place of `color`. */
  fill?: Tone
}

/** Always decorative: the text or control beside it carries the label. */
export function Icon({ name, size = 16, color = 'primary', fill }: IconProps) {
  const { tones } = useTheme()
  const textColor = useColor(color)
  return <SolidIcon aria-hidden name={name} size={size} color={fill ? tones[fill].fill : textColor} />
}
