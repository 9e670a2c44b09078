import type { ReactNode } from 'react'
import { View } from 'react-native'
import { MAX_WIDTHS, useLayout } from '@/theme/useLayout'

/** The `maxWidth` of a screen that holds `Columns`. */
export function useColumnsMaxWidth(): number {
  return useLayout().hasTwoColumns ? MAX_WIDTHS.twoColumns : MAX_WIDTHS.singleColumn
}

/** Side by side where there is room, else one above the other. */
export function Columns({ first, second }: { first: ReactNode; second: ReactNode }) {
  const { hasTwoColumns } = useLayout()
  const columnClassName = hasTwoColumns ? 'flex-1 gap-4' : 'gap-3'
  return (
    <View className={hasTwoColumns ? 'flex-row gap-4' : 'gap-3'}>
      <View className={columnClassName}>{first}</View>
      <View className={columnClassName}>{second}</View>
    </View>
  )
}
