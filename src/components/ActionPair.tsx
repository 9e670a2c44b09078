import { View } from 'react-native'
import { useLayout } from '@/theme/useLayout'
import { Button } from './Button'
import type { IconName } from './Icon'
import { IconButton } from './IconButton'

export type Action = { label: string; icon: IconName; onPress(): void }

type ActionPairProps = { primary: Omit<Action, 'icon'>; secondary?: Action }

/** The bottom buttons of a screen. With large text the secondary one shows only its icon. */
export function ActionPair({ primary, secondary }: ActionPairProps) {
  const { isStacked } = useLayout()
  return (
    <View className="flex-row items-center gap-3">
      {secondary && isStacked && <IconButton {...secondary} />}
      {secondary && !isStacked && (
        <Button
          label={secondary.label}
          onPress={secondary.onPress}
          tone="neutral"
          className="min-w-[44%] flex-auto"
        />
      )}
      <Button label={primary.label} onPress={primary.onPress} className="min-w-[44%] flex-auto" />
    </View>
  )
}
