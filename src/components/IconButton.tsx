import type { ColorName } from '@/theme/ThemeProvider'
import type { Tone } from '@/theme/tokens'
import { getButtonAppearance } from './Button'
import { Icon, type IconName } from './Icon'
import { PressableSurface, type PressableSurfaceProps } from './PressableSurface'

type IconButtonProps = Pick<PressableSurfaceProps, 'label' | 'onPress' | 'onLongPress' | 'onPressOut'> & {
  icon: IconName
  tone?: Tone | 'neutral'
  iconColor?: ColorName
  disabled?: boolean
}

export function IconButton({
  icon,
  tone = 'neutral',
  iconColor,
  disabled = false,
  ...props
}: IconButtonProps) {
  const { color, ...appearance } = getButtonAppearance(tone, disabled)
  return (
    <PressableSurface
      {...appearance}
      {...props}
      disabled={disabled}
      radius={15}
      edgeWidth={4}
      className="h-12 w-12"
      contentClassName="items-center justify-center"
    >
      <Icon name={icon} size={17} color={iconColor ?? color} />
    </PressableSurface>
  )
}
