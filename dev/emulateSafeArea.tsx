import type { PropsWithChildren } from 'react'
import { SafeAreaInsetsContext } from 'react-native-safe-area-context'

/** expo-router provides zero insets in a browser. This provides a status bar and a home bar instead. */
export function emulateSafeArea(top: number, bottom: number) {
  const insets = { top, bottom, left: 0, right: 0 }
  function Provider({ children }: PropsWithChildren) {
    return <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>
  }
  Object.assign(SafeAreaInsetsContext, { Provider })
}
