// Replaces the native half of expo-widgets. Import it before any module that calls createWidget.
type Props = Record<string, unknown>

export type StoredWidget = {
  layout: string
  initialProps: Props
  /** iOS only. */
  timeline?: { timestamp: number; props: Props }[]
  /** Android only. */
  props?: Props
}

export const storedWidgets: Record<string, StoredWidget> = {}

/** Both platforms store props as plain data. */
const copyAsJson = <Value>(value: Value): Value => JSON.parse(JSON.stringify(value))

class Widget {
  private storedWidget: StoredWidget

  constructor(name: string, layout: string, initialProps: Props) {
    this.storedWidget = storedWidgets[name] = { layout, initialProps: copyAsJson(initialProps) }
  }

  updateTimeline(timeline: StoredWidget['timeline']) {
    this.storedWidget.timeline = copyAsJson(timeline)
  }

  updateSnapshot(props: Props) {
    this.storedWidget.props = copyAsJson(props)
  }
}

globalThis.expo.modules.ExpoWidgets = { Widget }

export function clearPublishedProps() {
  for (const storedWidget of Object.values(storedWidgets)) {
    delete storedWidget.timeline
    delete storedWidget.props
  }
}
