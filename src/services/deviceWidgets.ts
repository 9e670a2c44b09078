import { Platform } from 'react-native'
import { publishAndroidSnapshots } from '@/widgets/androidWidgets'
import { publishIosSnapshots } from '@/widgets/iosWidget'
import type { WidgetPublisher } from './services'

export const deviceWidgets: WidgetPublisher = {
  publishSnapshots: Platform.OS === 'ios' ? publishIosSnapshots : publishAndroidSnapshots,
}
