import type { Tone } from '@/theme/tokens'
import { Icon, type IconName } from './Icon'
import { PressableSurface } from './PressableSurface'
import { ThemedText } from './ThemedText'

export type ButtonProps = {
  label: string
  onPress(): void
  tone?: Tone | 'neutral'
  icon?: IconName
  disabled?: boolean
  className?: string
}

const BUTTON_MAX_SCALE = 1.6

export function getButtonAppearance(tone: Tone | 'neutral', disabled: boolean) {
  if (tone === 'neutral') return { variant: 'card', color: disabled ? 'muted' : 'primary' } as const
  if (disabled) return { variant: 'inset', color: 'secondary' } as const
  return { variant: 'filled', tone, color: 'onFill' } as const
}

export function Button({
  label,
  onPress,
  tone = 'green',
  icon,
  disabled = false,
  className = '',
}: ButtonProps) {
  const { color, ...appearance } = getButtonAppearance(tone, disabled)
  return (
    <PressableSurface
      {...appearance}
      label={label}
      onPress={onPress}
      disabled={disabled}
      radius={28}
      className={`min-h-[54px] ${className}`}
      contentClassName="flex-row items-center justify-center gap-2 px-4 py-2"
    >
      {icon && <Icon name={icon} size={15} color={color} />}
      <ThemedText weight="black" color={color} maxScale={BUTTON_MAX_SCALE} className="shrink text-center">
        {label}
      </ThemedText>
    </PressableSurface>
  )
}
