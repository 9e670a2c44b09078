import type { ReactNode } from 'react'
import { View } from 'react-native'
import { useLayout } from '@/theme/useLayout'
import { Icon } from './Icon'
import { PressableSurface } from './PressableSurface'
import { ThemedText } from './ThemedText'

type OptionCardProps = {
  title: string
  detail?: string
  leading: ReactNode
  isSelected: boolean
  onSelect(): void
}

/** One radio button of a group. */
export function OptionCard({ title, detail, leading, isSelected, onSelect }: OptionCardProps) {
  const { isStacked } = useLayout()
  return (
    <PressableSurface
      role="radio"
      aria-checked={isSelected}
      label={detail ? `${title}, ${detail}` : title}
      variant={isSelected ? 'tinted' : 'card'}
      onPress={onSelect}
      contentClassName="flex-row items-center gap-3 p-4"
    >
      {!isStacked && leading}
      <View className="flex-1">
        <ThemedText weight="black">{title}</ThemedText>
        {detail && (
          <ThemedText size={14} color="secondary">
            {detail}
          </ThemedText>
        )}
      </View>
      {isSelected && <Icon name="circle-check" size={22} color="blue" />}
    </PressableSurface>
  )
}
