import type { PropsWithChildren, ReactNode } from 'react'
import { ScrollView, View } from 'react-native'
import { useTheme } from '@/theme/ThemeProvider'
import type { Tone } from '@/theme/tokens'
import { useLayout } from '@/theme/useLayout'
import { DoubleTapGuard } from './DoubleTapGuard'
import { useBottomPadding } from './ScreenLayout'
import { SlideIn } from './SlideIn'

type FeedbackPanelProps = PropsWithChildren<{ tone: Tone; actions: ReactNode }>

/** The verdict at the bottom of an exercise. Its content scrolls if it must; its actions stay visible. */
export function FeedbackPanel({ tone, actions, children }: FeedbackPanelProps) {
  const { isTablet, isShort, width, height } = useLayout()
  const backgroundColor = useTheme().tones[tone].tint
  const bottomPadding = useBottomPadding()
  const gap = isShort ? 8 : 12
  const isFloating = isTablet || width > height
  const shape = isFloating
    ? { borderRadius: 28, marginHorizontal: 16, marginBottom: bottomPadding, paddingBottom: 16 }
    : { borderTopLeftRadius: 28, borderTopRightRadius: 28, paddingBottom: bottomPadding }
  return (
    <SlideIn offset={24} style={{ flexShrink: 1 }}>
      <View className="shrink px-4" style={[shape, { backgroundColor, gap, paddingTop: gap + 4 }]}>
        <ScrollView persistentScrollbar alwaysBounceVertical={false} contentContainerStyle={{ gap }}>
          {children}
        </ScrollView>
        <DoubleTapGuard>{actions}</DoubleTapGuard>
      </View>
    </SlideIn>
  )
}
