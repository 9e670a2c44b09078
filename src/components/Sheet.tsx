import type { PropsWithChildren } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, ScrollView, View } from 'react-native'
import { useLayout } from '@/theme/useLayout'
import { IconButton } from './IconButton'
import { Overlay } from './Overlay'
import { useBottomPadding } from './ScreenLayout'
import { SlideIn } from './SlideIn'
import { ThemedText } from './ThemedText'

type SheetProps = PropsWithChildren<{ title: string; onClose(): void }>

/** A bottom sheet on phones and a centred dialog on tablets, open while mounted. */
export function Sheet({ title, onClose, children }: SheetProps) {
  const { t } = useTranslation()
  const { isTablet } = useLayout()
  const paddingBottom = useBottomPadding() + 4
  return (
    <Overlay onClose={onClose}>
      <View className={`flex-1 items-center bg-scrim ${isTablet ? 'justify-center' : 'justify-end'}`}>
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          className="absolute inset-0"
        />
        <SlideIn offset={48} style={{ width: '100%', maxWidth: 520, maxHeight: '90%' }}>
          <View className={`shrink bg-page ${isTablet ? 'rounded-[28px]' : 'rounded-t-[28px]'}`}>
            <View className="flex-row items-center gap-3 p-4 pl-5">
              <ThemedText role="heading" size={20} weight="black" className="flex-1">
                {title}
              </ThemedText>
              <IconButton icon="xmark" label={t('common.close')} onPress={onClose} />
            </View>
            <ScrollView contentContainerStyle={{ gap: 12, paddingHorizontal: 16, paddingBottom }}>
              {children}
            </ScrollView>
          </View>
        </SlideIn>
      </View>
    </Overlay>
  )
}
