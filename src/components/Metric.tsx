import { View } from 'react-native'
import type { Tone } from '@/theme/tokens'
import { useLayout } from '@/theme/useLayout'
import { Icon, type IconName } from './Icon'
import { ThemedText } from './ThemedText'

type MetricProps = { value: number | string; label: string; icon?: IconName; tone?: Tone }

/** A number over its label; beside it with large text. */
export function Metric({ value, label, icon, tone }: MetricProps) {
  const { isStacked } = useLayout()
  return (
    <View
      accessible
      role="group"
      aria-label={`${value} ${label}`}
      className={`items-center ${isStacked ? 'flex-row gap-3 px-3' : 'flex-1'}`}
    >
      <View className="flex-row items-center gap-1.5">
        {icon && <Icon name={icon} size={17} fill={tone} />}
        <ThemedText size={24} weight="black">
          {value}
        </ThemedText>
      </View>
      <ThemedText size={12} color="secondary" className={isStacked ? 'shrink' : 'text-center'}>
        {label}
      </ThemedText>
    </View>
  )
}
