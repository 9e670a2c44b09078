import { Dimensions } from 'react-native'

/** react-native-web always reports a system text size of 1. This reports `fontScale` instead. */
export function emulateFontScale(fontScale: number) {
  const applyToWindow = () => Object.assign(Dimensions.get('window'), { fontScale })
  applyToWindow()
  Dimensions.addEventListener('change', applyToWindow)
}
