import { View } from 'react-native'
import { Icon } from '@/components/Icon'
import { ThemedText } from '@/components/ThemedText'
import { FIXED_SHAPE_MAX_SCALE } from '@/theme/useLayout'

/** One line of small text that the sound's caption replaces, so that the paper below never moves. */
export function Subtitle({ text, caption }: { text: string; caption: string | undefined }) {
  return (
    <View className="shrink flex-row items-center gap-1.5">
      {caption && <Icon name="volume-xmark" size={13} color="blue" />}
      <ThemedText
        size={14}
        weight={caption ? 'black' : 'bold'}
        color={caption ? 'blue' : 'secondary'}
        maxScale={FIXED_SHAPE_MAX_SCALE}
        className="shrink"
      >
        {caption ?? text}
      </ThemedText>
    </View>
  )
}
