import { Pressable, View } from 'react-native'
import { useTheme } from '@/theme/ThemeProvider'
import { DURATIONS_MS, type Tone } from '@/theme/tokens'
import { useLayout } from '@/theme/useLayout'
import { Icon, type IconName } from './Icon'
import { IconTile } from './IconTile'
import { ThemedText } from './ThemedText'
import { useAnimatedNumber } from './useAnimatedNumber'

const THUMB_TRAVEL = 20

function SwitchIndicator({ isOn }: { isOn: boolean }) {
  const { colors, tones } = useTheme()
  const translateX = useAnimatedNumber(isOn ? THUMB_TRAVEL : 0, undefined, DURATIONS_MS.short)
  return (
    <View
      className="h-[30px] w-[50px] rounded-full p-[3px]"
      style={{ backgroundColor: isOn ? tones.green.fill : colors.muted }}
    >
      <View className="h-6 w-6 rounded-full bg-white" style={{ transform: [{ translateX }] }} />
    </View>
  )
}

type ListItemProps = {
  icon: IconName
  tone: Tone
  label: string
  value?: string
  /** Makes the row a switch. */
  isOn?: boolean
  onPress(): void
}

export function ListItem({ icon, tone, label, value, isOn, onPress }: ListItemProps) {
  const { isStacked } = useLayout()
  return (
    <Pressable
      role={isOn === undefined ? 'button' : 'switch'}
      aria-checked={isOn}
      aria-label={value ? `${label}, ${value}` : label}
      onPress={onPress}
      className="min-h-14 flex-row items-center gap-3 py-2 active:opacity-60"
    >
      {!isStacked && <IconTile icon={icon} tone={tone} size={36} />}
      <View className={`flex-1 ${isStacked ? '' : 'flex-row items-center justify-between gap-2'}`}>
        <ThemedText weight="black" color={tone === 'red' ? 'red' : 'primary'} className="shrink">
          {label}
        </ThemedText>
        {value && (
          <ThemedText size={14} color="secondary">
            {value}
          </ThemedText>
        )}
      </View>
      {isOn === undefined ? (
        <Icon name="chevron-right" size={14} color="secondary" />
      ) : (
        <SwitchIndicator isOn={isOn} />
      )}
    </Pressable>
  )
}
