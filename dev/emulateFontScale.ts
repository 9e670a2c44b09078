import type { ReactNode } from 'react'
import { Dimensions, StyleSheet, Text, type TextProps, type TextStyle } from 'react-native'

type ForwardRefText = { render(props: TextProps, ref: unknown): ReactNode }

/** react-native-web has no system text size. This applies one as a phone does, limits included. */
export function emulateFontScale(fontScale: number) {
  const applyToWindow = () => Object.assign(Dimensions.get('window'), { fontScale })
  applyToWindow()
  Dimensions.addEventListener('change', applyToWindow)

  const text = Text as unknown as ForwardRefText
  const renderText = text.render
  text.render = (props, ref) => {
    const { fontSize, lineHeight } = (StyleSheet.flatten(props.style) ?? {}) as TextStyle
    if (props.allowFontScaling === false || !fontSize || !lineHeight) return renderText(props, ref)
    const scale = Math.min(fontScale, props.maxFontSizeMultiplier ?? Infinity)
    return renderText(
      { ...props, style: [props.style, { fontSize: fontSize * scale, lineHeight: lineHeight * scale }] },
      ref,
    )
  }
}
