import { useEffect, useState } from 'react'
import { Animated, Easing } from 'react-native'
import { useReducedMotion } from 'react-native-reanimated'

const DEFAULT_DURATION_MS = 640

/** Returns a number that eases from `initialValue` to each new `target`, or jumps there under reduced motion. */
export function useAnimatedNumber(
  target: number,
  initialValue = target,
  duration = DEFAULT_DURATION_MS,
): number {
  const isMotionReduced = useReducedMotion()
  const [value, setValue] = useState(initialValue)
  const [driver] = useState(() => new Animated.Value(initialValue))

  useEffect(() => {
    if (isMotionReduced) return
    const listenerId = driver.addListener((update) => setValue(update.value))
    const easing = Easing.out(Easing.cubic)
    Animated.timing(driver, { toValue: target, duration, easing, useNativeDriver: false }).start()
    return () => {
      driver.stopAnimation()
      driver.removeListener(listenerId)
    }
  }, [driver, duration, isMotionReduced, target])

  return isMotionReduced ? target : value
}
