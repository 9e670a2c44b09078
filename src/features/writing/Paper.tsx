import { Canvas, DashPathEffect, Path } from '@shopify/react-native-skia'
import type { PropsWithChildren, ReactNode } from 'react'
import { Image, View } from 'react-native'
import { Surface } from '@/components/Surface'
import { useTheme } from '@/theme/ThemeProvider'

const GRAIN_IMAGE = require('../../../assets/images/paper-grain.png')
const CROSS_MARGIN = 0.035

/** What the border and bottom edge add around the drawing area. */
export const PAPER_FRAME = { width: 4, height: 7 }

type PaperProps = PropsWithChildren<{
  /** The side of the drawing area. */
  size: number
  /** Skia elements. `children` are views above them. */
  drawing: ReactNode
}>

export function Paper({ size, drawing, children }: PaperProps) {
  const { colors } = useTheme()
  const square = { width: size, height: size }
  const [near, middle, far] = [CROSS_MARGIN * size, size / 2, (1 - CROSS_MARGIN) * size]
  const cross = `M${near} ${middle}H${far}M${middle} ${near}V${far}`
  return (
    <Surface variant="paper" radius={26} className="self-center">
      <View className="absolute inset-0 overflow-hidden rounded-[23px]">
        <Image aria-hidden source={GRAIN_IMAGE} resizeMode="repeat" style={square} />
      </View>
      <Canvas style={square}>
        <Path path={cross} style="stroke" strokeWidth={1.5} color={colors.paperLine}>
          <DashPathEffect intervals={[8, 6]} />
        </Path>
        {drawing}
      </Canvas>
      {children}
    </Surface>
  )
}
