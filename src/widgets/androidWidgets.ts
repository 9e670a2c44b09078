import { createWidget } from 'expo-widgets'
import type { WidgetSnapshot } from '@/domain/widgetSnapshot'
import { AndroidLayout } from './AndroidLayout'
import { INITIAL_SNAPSHOT, SHARED_PROPS } from './widgetProps'

const INITIAL_PROPS = { ...SHARED_PROPS, snapshots: [INITIAL_SNAPSHOT] }

// An Android layout is not told its size, so each size is a widget of its own.
const smallWidget = createWidget('SmallWidget', AndroidLayout, { ...INITIAL_PROPS, showsLetter: false })
const mediumWidget = createWidget('MediumWidget', AndroidLayout, { ...INITIAL_PROPS, showsLetter: true })

export function publishAndroidSnapshots(snapshots: WidgetSnapshot[]) {
  smallWidget.updateSnapshot({ ...SHARED_PROPS, snapshots, showsLetter: false })
  mediumWidget.updateSnapshot({ ...SHARED_PROPS, snapshots, showsLetter: true })
}
