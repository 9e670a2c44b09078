import { AndroidConfig, withGradleProperties, type ConfigPlugin } from 'expo/config-plugins'

/** Raises the limit of AsyncStorage's database on Android, which is 6 MB by default. */
const withAndroidDatabaseSize: ConfigPlugin<{ megabytes: number }> = (config, { megabytes }) =>
  withGradleProperties(config, (mod) => {
    mod.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      'AsyncStorage_db_size_in_MB',
      String(megabytes),
    )
    return mod
  })

export default withAndroidDatabaseSize
