import type { ReactNode } from 'react'
import { View } from 'react-native'
import { useLayout } from '@/theme/useLayout'
import { Icon } from './Icon'
import { PressableSurface } from './PressableSurface'
import { ThemedText } from './ThemedText'

type LinkCardProps = { picture: ReactNode; title: string; detail: string; onPress(): void }

/** A card that navigates. With large text it drops its picture. */
export function LinkCard({ picture, title, detail, onPress }: LinkCardProps) {
  const { isStacked } = useLayout()
  return (
    <PressableSurface
      label={`${title}, ${detail}`}
      onPress={onPress}
      contentClassName="flex-row items-center gap-3 p-3 pr-4"
    >
      {!isStacked && picture}
      <View className="flex-1">
        <ThemedText weight="black">{title}</ThemedText>
        <ThemedText size={14} color="secondary">
          {detail}
        </ThemedText>
      </View>
      <Icon name="chevron-right" size={14} color="secondary" />
    </PressableSurface>
  )
}
