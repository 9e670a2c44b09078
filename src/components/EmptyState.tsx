import type { ReactNode } from 'react'
import { View } from 'react-native'
import { useLayout } from '@/theme/useLayout'
import { ThemedText } from './ThemedText'

type EmptyStateProps = { picture: ReactNode; title: string; message: string }

/** A picture, a title and one sentence, centred in the free space. The screen's footer holds the action. */
export function EmptyState({ picture, title, message }: EmptyStateProps) {
  const { isShort } = useLayout()
  return (
    <View className={`grow items-center justify-center gap-2 ${isShort ? 'py-2' : 'py-6'}`}>
      {picture}
      <ThemedText role="heading" size={24} weight="black" className="mt-4 text-center">
        {title}
      </ThemedText>
      <ThemedText color="secondary" className="max-w-[420px] text-center">
        {message}
      </ThemedText>
    </View>
  )
}
