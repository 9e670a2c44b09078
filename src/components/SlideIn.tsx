import { useEffect, type PropsWithChildren } from 'react'
import type { ViewStyle } from 'react-native'
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated'
import { DURATIONS_MS } from '@/theme/tokens'

type SlideInProps = PropsWithChildren<{ /** The vertical start offset. */ offset: number; style?: ViewStyle }>

/** Fades and slides in when mounted. Under reduced motion it only fades. */
export function SlideIn({ offset, style, children }: SlideInProps) {
  const distance = useReducedMotion() ? 0 : offset
  const progress = useSharedValue(0)
  useEffect(
    () => progress.set(withTiming(1, { duration: DURATIONS_MS.medium, reduceMotion: ReduceMotion.Never })),
    [progress],
  )
  const motion = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * distance }],
  }))
  return <Animated.View style={[style, motion]}>{children}</Animated.View>
}
