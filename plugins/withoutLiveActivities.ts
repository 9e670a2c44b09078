import { withInfoPlist, type ConfigPlugin } from 'expo/config-plugins'

/** expo-widgets always declares Live Activities, which adds a switch to the app's page in iOS Settings. */
const withoutLiveActivities: ConfigPlugin = (config) =>
  withInfoPlist(config, (mod) => {
    mod.modResults.NSSupportsLiveActivities = false
    return mod
  })

export default withoutLiveActivities
