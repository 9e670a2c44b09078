import type { PropsWithChildren } from 'react'
import { Modal, View } from 'react-native'
import { ThemeProvider, useTheme } from '@/theme/ThemeProvider'
import { TouchBlocker } from './DoubleTapGuard'

type OverlayProps = PropsWithChildren<{ /** Called by Android's back button. */ onClose(): void }>

/** A full-screen layer, open while mounted. A modal is a separate view tree, so it restates the theme. */
export function Overlay({ onClose, children }: OverlayProps) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onClose}
    >
      <View collapsable={false} className="flex-1" onAccessibilityEscape={onClose}>
        <ThemeProvider theme={useTheme()}>{children}</ThemeProvider>
        <TouchBlocker />
      </View>
    </Modal>
  )
}
