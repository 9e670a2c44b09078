import { createApp } from '@/providers/createApp'
import { createLearnerStore } from '@/stores/createLearnerStore'
import { createPreviewServices } from './createPreviewServices'
import { emulateFontScale } from './emulateFontScale'
import { emulateSafeArea } from './emulateSafeArea'
import { parsePreviewOptions } from './previewOptions'

export function createPreviewApp(queryString: string) {
  const options = parsePreviewOptions(queryString)
  const services = createPreviewServices(options)
  const store = createLearnerStore(services)
  if (options.fontScale) emulateFontScale(options.fontScale)
  if (options.insetTop) emulateSafeArea(options.insetTop, options.insetBottom ?? 0)

  // The URL's theme and language replace the stored ones as soon as those have loaded.
  const unsubscribe = store.subscribe(({ isLoaded, actions }) => {
    if (!isLoaded) return
    unsubscribe()
    if (options.theme) actions.updateSettings({ theme: options.theme })
    if (options.language) actions.updateSettings({ language: options.language })
  })

  return createApp(services, store)
}
