import { useEffect, useState, type PropsWithChildren } from 'react'
import { View } from 'react-native'

export const DOUBLE_TAP_TIMEOUT_MS = 400

/** Covers its parent briefly when mounted, so that the second half of a double tap presses nothing. */
export function TouchBlocker() {
  const [isBlocking, setIsBlocking] = useState(true)
  useEffect(() => {
    const timer = setTimeout(() => setIsBlocking(false), DOUBLE_TAP_TIMEOUT_MS)
    return () => clearTimeout(timer)
  }, [])
  return isBlocking ? <View collapsable={false} className="absolute inset-0" /> : null
}

/** Wraps buttons that appear under the finger. */
export function DoubleTapGuard({ children }: PropsWithChildren) {
  return (
    <View>
      {children}
      <TouchBlocker />
    </View>
  )
}
