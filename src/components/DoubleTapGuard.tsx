import { useEffect, useState, type PropsWithChildren } from 'react'
import { View } from 'react-native'

export const DOUBLE_TAP_TIMEOUT_MS = 400

/** Wraps buttons that appear under the finger, so that the second half of a double tap cannot press them. */
export function DoubleTapGuard({ children }: PropsWithChildren) {
  const [isEnabled, setIsEnabled] = useState(false)
  useEffect(() => {
    const timer = setTimeout(() => setIsEnabled(true), DOUBLE_TAP_TIMEOUT_MS)
    return () => clearTimeout(timer)
  }, [])
  return (
    <View collapsable={false} pointerEvents={isEnabled ? 'auto' : 'none'}>
      {children}
    </View>
  )
}
