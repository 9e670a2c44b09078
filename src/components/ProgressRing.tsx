import type { PropsWithChildren } from 'react'
import { View } from 'react-native'
import { Circle } from 'react-native-progress'
import { useTheme } from '@/theme/ThemeProvider'
import type { Tone } from '@/theme/tokens'

type ProgressRingProps = PropsWithChildren<{ fraction: number; size: number; thickness: number; tone: Tone }>

/** Its container has the accessibility label. Animate it by passing a `useAnimatedNumber` value. */
export function ProgressRing({ fraction, size, thickness, tone, children }: ProgressRingProps) {
  const { colors, tones } = useTheme()
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Circle
        animated={false}
        progress={fraction}
        size={size}
        thickness={thickness}
        borderWidth={0}
        color={tones[tone].fill}
        unfilledColor={colors.track}
        // A round cap would leave a dot at 0.
        strokeCap={fraction > 0 ? 'round' : 'butt'}
      />
      <View className="absolute inset-0 items-center justify-center">{children}</View>
    </View>
  )
}
