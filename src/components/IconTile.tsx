import { View } from 'react-native'
import { useTheme } from '@/theme/ThemeProvider'
import type { Tone } from '@/theme/tokens'
import { Icon, type IconName } from './Icon'

type IconTileProps = { icon: IconName; tone: Tone; size?: number }

export function IconTile({ icon, tone, size = 44 }: IconTileProps) {
  const backgroundColor = useTheme().tones[tone].tint
  return (
    <View
      className="items-center justify-center"
      style={{ width: size, height: size, borderRadius: size * 0.32, backgroundColor }}
    >
      <Icon name={icon} size={size * 0.42} color={tone} />
    </View>
  )
}
