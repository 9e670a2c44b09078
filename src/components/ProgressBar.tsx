import { View } from 'react-native'
import { useTheme } from '@/theme/ThemeProvider'
import { DURATIONS_MS, type Tone } from '@/theme/tokens'
import { useAnimatedNumber } from './useAnimatedNumber'

type ProgressBarProps = { fraction: number; tone?: Tone; className?: string }

/** Decorative: the text beside it gives the value. */
export function ProgressBar({ fraction, tone = 'green', className = '' }: ProgressBarProps) {
  const backgroundColor = useTheme().tones[tone].fill
  const shownFraction = useAnimatedNumber(fraction, fraction, DURATIONS_MS.long)
  return (
    <View aria-hidden className={`h-3.5 overflow-hidden rounded-full bg-track ${className}`}>
      <View className="h-full rounded-full" style={{ width: `${shownFraction * 100}%`, backgroundColor }} />
    </View>
  )
}
