import { useEffect } from 'react'
import { View } from 'react-native'
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated'
import { useTheme } from '@/theme/ThemeProvider'
import { useLayout } from '@/theme/useLayout'

const PIECE_COUNT = 44
const DURATION_MS = 2600
// Multiples of irrational numbers scatter the pieces evenly without a random source.
const scatterValue = (index: number, step: number) => (index * step) % 1

type PieceProps = { index: number; color: string; progress: SharedValue<number> }

function Piece({ index, color, progress }: PieceProps) {
  const { width, height } = useLayout()
  const spread = (scatterValue(index, 0.7549) - 0.5) * width * 1.1
  const lift = (0.25 + scatterValue(index, 0.5698)) * height * 0.8
  const turnCount = scatterValue(index, Math.SQRT2) * 6 - 3
  const motion = useAnimatedStyle(() => {
    const time = progress.get()
    return {
      opacity: Math.min(1, (1 - time) * 4),
      transform: [
        { translateX: spread * (1 - (1 - time) ** 3) },
        { translateY: height * 1.2 * time * time - lift * time },
        { rotate: `${turnCount * time * 360}deg` },
      ],
    }
  })
  const shape = {
    width: 9,
    height: index % 3 ? 15 : 9,
    borderRadius: index % 3 ? 3 : 5,
    backgroundColor: color,
  }
  return <Animated.View style={[{ position: 'absolute', left: '50%', top: '24%' }, shape, motion]} />
}

/** One burst over its parent. Reduced motion omits it. */
export function Confetti() {
  const tones = Object.values(useTheme().tones)
  const progress = useSharedValue(0)
  useEffect(() => progress.set(withTiming(1, { duration: DURATION_MS, easing: Easing.linear })), [progress])

  if (useReducedMotion()) return null
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0 overflow-hidden">
      {Array.from({ length: PIECE_COUNT }, (_, index) => (
        <Piece key={index} index={index} color={tones[index % tones.length].fill} progress={progress} />
      ))}
    </View>
  )
}
