import type { WidgetSnapshot } from '@/domain/widgetSnapshot'

export function createFakeWidgetPublisher() {
  let publishedSnapshots: WidgetSnapshot[] = []
  let publishError: Error | null = null
  return {
    publishSnapshots(snapshots: WidgetSnapshot[]) {
      if (publishError) throw publishError
      publishedSnapshots = snapshots
    },
    /** Returns the snapshots of the last successful call; the first is today's. */
    getPublishedSnapshots: () => publishedSnapshots,
    /** Makes `publishSnapshots` throw `error` until it is set to null. */
    setPublishError(error: Error | null) {
      publishError = error
    },
  }
}
