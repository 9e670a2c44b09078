import { createWidget } from 'expo-widgets'
import type { WidgetSnapshot } from '@/domain/widgetSnapshot'
import { getZonedInstant } from '@/domain/zonedInstant'
import { IosLayout } from './IosLayout'
import { INITIAL_SNAPSHOT, SHARED_PROPS } from './widgetProps'

const widget = createWidget('NazoriWidget', IosLayout, { ...SHARED_PROPS, snapshot: INITIAL_SNAPSHOT })

/** WidgetKit shows each timeline entry from its date on, without launching the app. */
export function publishIosSnapshots(snapshots: WidgetSnapshot[], timeZone: string) {
  widget.updateTimeline(
    snapshots.map((snapshot) => ({
      date: getZonedInstant(snapshot.localDate, '00:00', timeZone),
      props: { ...SHARED_PROPS, snapshot },
    })),
  )
}
