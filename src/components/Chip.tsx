import { View } from 'react-native'
import { useTheme } from '@/theme/ThemeProvider'
import type { Tone } from '@/theme/tokens'
import { Icon, type IconName } from './Icon'
import { ThemedText } from './ThemedText'

type ChipProps = { icon: IconName; label: string; tone?: Tone }

export function Chip({ icon, label, tone }: ChipProps) {
  const { colors, tones } = useTheme()
  return (
    <View
      className="max-w-full flex-row items-center gap-1.5 rounded-2xl px-2.5 py-1.5"
      style={{ backgroundColor: tone ? tones[tone].tint : colors.inset }}
    >
      <Icon name={icon} size={12} color={tone ?? 'secondary'} />
      <ThemedText size={14} weight="black" color={tone ?? 'primary'} className="shrink">
        {label}
      </ThemedText>
    </View>
  )
}
