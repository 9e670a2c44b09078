// Lets this file and the plugins import TypeScript modules.
import 'tsx/cjs'
import type { ExpoConfig } from 'expo/config'
import { version } from './package.json'
import { THEMES } from './src/theme/tokens'

const IDENTIFIER = 'app.nazori'
const { light, dark } = THEMES

// Release is the default. `npm run ios` and `npm run android` set this variable.
const isDevelopment = process.env.APP_VARIANT === 'development'

/** A development build loads its bundle from Metro and draws its tools over the app. */
const DEVELOPMENT_PERMISSIONS = ['android.permission.INTERNET', 'android.permission.SYSTEM_ALERT_WINDOW']

/** Libraries merge these into the manifest for features that the app does not use. */
const UNUSED_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.RECORD_AUDIO',
  'android.permission.FOREGROUND_SERVICE',
  // Remote push and install attribution, from the dependencies of expo-notifications.
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  // Launcher badges, from its ShortcutBadger dependency.
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
]

/** Each `name` is registered by the `createWidget` call in its `initialLayout`. */
const WIDGETS = [
  {
    name: 'NazoriWidget',
    displayName: 'Nazori',
    description: 'Your streak, today’s goal and the letter of the day.',
    ios: {
      supportedFamilies: ['systemSmall', 'systemMedium', 'accessoryCircular', 'accessoryRectangular'],
      contentMarginsDisabled: true,
      initialLayout: './src/widgets/iosWidget.ts',
    },
    android: null,
  },
  {
    name: 'SmallWidget',
    displayName: 'Daily goal',
    description: 'Your streak and today’s goal.',
    ios: null,
    android: {
      targetCellWidth: 2,
      targetCellHeight: 2,
      minWidth: 110,
      minHeight: 110,
      initialLayout: './src/widgets/androidWidgets.ts',
    },
  },
  {
    name: 'MediumWidget',
    displayName: 'Letter of the day',
    description: 'Your streak, today’s goal and the letter of the day.',
    ios: null,
    android: {
      targetCellWidth: 4,
      targetCellHeight: 2,
      minWidth: 250,
      minHeight: 110,
      initialLayout: './src/widgets/androidWidgets.ts',
    },
  },
]

const config: ExpoConfig = {
  name: 'Nazori',
  slug: 'nazori',
  scheme: 'nazori',
  version,
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  locales: {
    // Android's widget picker reads these resources, whose names expo-widgets derives from WIDGETS.
    bg: {
      android: {
        small_widget_display_name: 'Дневна цел',
        small_widget_description: 'Серията ти и днешната цел.',
        medium_widget_display_name: 'Буква на деня',
        medium_widget_description: 'Серията ти, днешната цел и буквата на деня.',
      },
    },
  },
  ios: {
    bundleIdentifier: IDENTIFIER,
    supportsTablet: true,
    icon: { light: './assets/images/icon.png', dark: './assets/images/icon-dark.png' },
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: IDENTIFIER,
    // Practice history stays on the device.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/monochrome-icon.png',
      backgroundColor: light.colors.paper,
    },
    blockedPermissions: isDevelopment
      ? UNUSED_PERMISSIONS
      : [...UNUSED_PERMISSIONS, ...DEVELOPMENT_PERMISSIONS],
  },
  plugins: [
    'expo-router',
    'expo-font',
    '@react-native-community/datetimepicker',
    ['expo-dev-client', { addGeneratedScheme: isDevelopment }],
    ['expo-localization', { supportedLocales: ['en', 'bg'] }],
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash-icon.png',
        imageWidth: 200,
        backgroundColor: light.colors.page,
        dark: { image: './assets/images/splash-icon-dark.png', backgroundColor: dark.colors.page },
      },
    ],
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    [
      'expo-notifications',
      {
        icon: './assets/images/notification-icon.png',
        color: light.colors.stamp,
        enableRemoteNotifications: false,
      },
    ],
    // Mods run in reverse order, so this must precede expo-widgets to override it.
    './plugins/withoutLiveActivities.ts',
    [
      'expo-widgets',
      {
        bundleIdentifier: `${IDENTIFIER}.widgets`,
        groupIdentifier: `group.${IDENTIFIER}`,
        enableAndroid: true,
        widgets: WIDGETS,
      },
    ],
    // The shortest period that Android allows.
    ['./plugins/withAndroidWidgetUpdatePeriod.ts', { minutes: 30 }],
    ['./plugins/withAndroidDatabaseSize.ts', { megabytes: 200 }],
  ],
}

export default config
