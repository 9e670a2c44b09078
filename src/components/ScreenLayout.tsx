import type { PropsWithChildren, ReactNode } from 'react'
import { ScrollView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { MAX_WIDTHS } from '@/theme/useLayout'

export const PAGE_PADDING = 16

/** The space under a screen's last control, clear of the home bar. */
export function useBottomPadding(): number {
  return Math.max(useSafeAreaInsets().bottom, 12)
}

/** Pads a screen's content and centres it on tablets. */
export function getColumnStyle(maxWidth = MAX_WIDTHS.singleColumn) {
  return { width: '100%', maxWidth, alignSelf: 'center', paddingHorizontal: PAGE_PADDING } as const
}

type ScreenFrameProps = PropsWithChildren<{ header?: ReactNode; maxWidth?: number }>

/** The page, its top and side insets, and a fixed header. It does not scroll. */
export function ScreenFrame({ header, maxWidth, children }: ScreenFrameProps) {
  const { top, left, right } = useSafeAreaInsets()
  return (
    <View className="flex-1 bg-page" style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}>
      {header && (
        <View className="min-h-16 flex-row items-center gap-3 py-2" style={getColumnStyle(maxWidth)}>
          {header}
        </View>
      )}
      {children}
    </View>
  )
}

type ScreenLayoutProps = ScreenFrameProps & {
  /** Stays at the bottom, in thumb reach. */
  footer?: ReactNode
}

export function ScreenLayout({ header, footer, maxWidth, children }: ScreenLayoutProps) {
  const paddingBottom = useBottomPadding()
  const column = getColumnStyle(maxWidth)
  const content = { flexGrow: 1, gap: 12, paddingTop: 2, paddingBottom: footer ? 4 : paddingBottom }
  return (
    <ScreenFrame header={header} maxWidth={maxWidth}>
      <ScrollView contentContainerStyle={[column, content]}>{children}</ScrollView>
      {footer && <View style={[column, { paddingTop: 8, paddingBottom }]}>{footer}</View>}
    </ScreenFrame>
  )
}
