import { createWidget } from 'expo-widgets'
import type { WidgetSnapshot } from '@/domain/widgetSnapshot'
import { IosLayout } from './IosLayout'
import { INITIAL_SNAPSHOT, SHARED_PROPS } from './widgetProps'

const widget = createWidget('NazoriWidget', IosLayout, { ...SHARED_PROPS, snapshot: INITIAL_SNAPSHOT })

/** WidgetKit shows each timeline entry from its date on, without launching the app. */
export function publishIosSnapshots(snapshots: WidgetSnapshot[]) {
  widget.updateTimeline(
    snapshots.map((snapshot) => ({
      // A date-time string without an offset is parsed in the device's time zone.
      date: new Date(`${snapshot.localDate}T00:00:00`),
      props: { ...SHARED_PROPS, snapshot },
    })),
  )
}
