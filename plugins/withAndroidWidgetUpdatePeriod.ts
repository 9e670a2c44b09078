import { readdir, readFile, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { withFinalizedMod, type ConfigPlugin } from 'expo/config-plugins'

/**
 * expo-widgets writes an update period of 0, with which a widget never changes while the app is closed.
 * A finalized mod runs after the one that writes the provider files.
 */
const withAndroidWidgetUpdatePeriod: ConfigPlugin<{ minutes: number }> = (config, { minutes }) =>
  withFinalizedMod(config, [
    'android',
    async (mod) => {
      const xmlDirectory = join(mod.modRequest.platformProjectRoot, 'app/src/main/res/xml')
      const fileNames = (await readdir(xmlDirectory)).filter((name) => name.endsWith('_widget_info.xml'))
      for (const fileName of fileNames) {
        const path = join(xmlDirectory, fileName)
        const xml = await readFile(path, 'utf8')
        await writeFile(
          path,
          xml.replace(/updatePeriodMillis="\d+"/, `updatePeriodMillis="${minutes * 60_000}"`),
        )
      }
      return mod
    },
  ])

export default withAndroidWidgetUpdatePeriod
