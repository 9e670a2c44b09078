// Generates the release iOS and Android projects in a temporary copy and asserts their configuration.
import assert from 'node:assert/strict'
import { execFileSync } from 'node:child_process'
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { version } from '../package.json'

const PROJECT_ROOT = join(__dirname, '..')
const CONFIG_INPUTS = [
  'app.config.ts',
  'package.json',
  'tsconfig.json',
  'plugins',
  'src/theme',
  'assets/images',
]
const EXPO_CLI = require.resolve('expo/bin/cli')
const LAYOUT_REGISTRY_SCRIPT = require.resolve('expo-widgets/scripts/build-layout-registry.mjs')
const APP_GROUP = 'group.app.nazori'
const ANDROID_MAIN = 'android/app/src/main'

const copyRoot = mkdtempSync(join(tmpdir(), 'nazori-prebuild-'))

function runScript(scriptArguments: string[], appVariant?: string): string {
  return execFileSync(process.execPath, scriptArguments, {
    cwd: copyRoot,
    env: { ...process.env, APP_VARIANT: appVariant, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
    stdio: 'pipe',
  })
}

const readText = (path: string) => readFileSync(join(copyRoot, path), 'utf8')

/** Returns the first capture group of every match. */
const listMatches = (text: string, pattern: RegExp) => [...text.matchAll(pattern)].map((match) => match[1])

/** Returns the XML element that follows `key` in a property list, without whitespace. */
function getPlistValue(path: string, key: string): string | undefined {
  const compactXml = readText(path).replace(/>\s+</g, '><')
  return compactXml.match(`<key>${key}</key>(<\\w+/>|<(\\w+)>.*?</\\2>)`)?.[1]
}

function checkAndroidPermissions() {
  const manifest = readText(`${ANDROID_MAIN}/AndroidManifest.xml`)
  const requested = listMatches(manifest, /<uses-permission android:name="([^"]+)"(?![^>]*"remove")/g)
  const removed = listMatches(manifest, /<uses-permission android:name="([^"]+)"[^>]*tools:node="remove"/g)
  assert.deepEqual(requested, ['android.permission.MODIFY_AUDIO_SETTINGS', 'android.permission.VIBRATE'])
  for (const name of [
    'INTERNET',
    'RECORD_AUDIO',
    'FOREGROUND_SERVICE',
    'SYSTEM_ALERT_WINDOW',
    'c2dm.permission.RECEIVE',
  ]) {
    assert.ok(
      removed.some((permission) => permission.endsWith(name)),
      `${name} is not removed`,
    )
  }
  // Gradle merges these two from expo-notifications, and reminders need both.
  for (const name of ['POST_NOTIFICATIONS', 'RECEIVE_BOOT_COMPLETED']) {
    assert.ok(!removed.includes(`android.permission.${name}`), `${name} is removed`)
  }
  assert.doesNotMatch(manifest, /<service/)
  assert.match(manifest, /android:allowBackup="false"/)
}

function checkAndroidWidgets() {
  const manifest = readText(`${ANDROID_MAIN}/AndroidManifest.xml`)
  assert.deepEqual(listMatches(manifest, /<receiver android:name="([^"]+)"/g), [
    '.SmallWidgetProvider',
    '.MediumWidgetProvider',
  ])
  for (const resourceName of ['small_widget_info', 'medium_widget_info']) {
    assert.match(readText(`${ANDROID_MAIN}/res/xml/${resourceName}.xml`), /updatePeriodMillis="1800000"/)
  }
  const listStringNames = (path: string) =>
    listMatches(readText(`${ANDROID_MAIN}/res/${path}`), /<string name="(\w+)"/g)
  assert.deepEqual(listStringNames('values-b+bg/strings.xml'), listStringNames('values/expo_widgets.xml'))
}

function checkAndroidDatabaseSize() {
  assert.match(readText('android/gradle.properties'), /^AsyncStorage_db_size_in_MB=200$/m)
}

function checkIosPermissions() {
  const infoPlist = 'ios/Nazori/Info.plist'
  // A build phase of expo-dev-client removes the local network entry from release builds.
  assert.deepEqual(listMatches(readText(infoPlist), /<key>(\w+UsageDescription)</g), [
    'NSLocalNetworkUsageDescription',
  ])
  assert.match(readText('ios/Nazori.xcodeproj/project.pbxproj'), /Strip Local Network Keys for Release/)
  assert.equal(getPlistValue(infoPlist, 'UIBackgroundModes'), undefined)
  assert.equal(getPlistValue(infoPlist, 'NSSupportsLiveActivities'), '<false/>')
  assert.equal(getPlistValue('ios/Nazori/Nazori.entitlements', 'aps-environment'), undefined)
}

function checkIosAppGroup() {
  for (const target of ['Nazori', 'ExpoWidgetsTarget']) {
    assert.equal(
      getPlistValue(`ios/${target}/${target}.entitlements`, 'com.apple.security.application-groups'),
      `<array><string>${APP_GROUP}</string></array>`,
    )
    assert.equal(
      getPlistValue(`ios/${target}/Info.plist`, 'ExpoWidgetsAppGroupIdentifier'),
      `<string>${APP_GROUP}</string>`,
    )
  }
}

function checkIosWidgetTarget() {
  assert.match(readText('ios/Nazori.xcodeproj/project.pbxproj'), /com\.apple\.product-type\.app-extension/)
  assert.match(
    readText('ios/ExpoWidgetsTarget/NazoriWidget.swift'),
    /\[\.systemSmall, \.systemMedium, \.accessoryCircular, \.accessoryRectangular\]/,
  )
}

function checkIdentifiersAndVersion() {
  const xcodeProject = readText('ios/Nazori.xcodeproj/project.pbxproj')
  const bundleIdentifiers = new Set(listMatches(xcodeProject, /PRODUCT_BUNDLE_IDENTIFIER = "?([\w.]+)/g))
  assert.deepEqual([...bundleIdentifiers].sort(), ['app.nazori', 'app.nazori.widgets'])
  assert.equal(
    getPlistValue('ios/Nazori/Info.plist', 'CFBundleShortVersionString'),
    `<string>${version}</string>`,
  )
  const buildGradle = readText('android/app/build.gradle')
  assert.deepEqual(listMatches(buildGradle, /applicationId '(.+)'/g), ['app.nazori'])
  assert.deepEqual(listMatches(buildGradle, /versionName "(.+)"/g), [version])
}

/** Runs the step of the native builds that embeds the layouts shown before the first launch. */
function checkInitialWidgetLayouts() {
  const configPaths = {
    ios: 'ios/ExpoWidgetsTarget/ExpoWidgetsLayoutRegistry.config.json',
    android: `${ANDROID_MAIN}/expo-widgets-layout-registry.config.json`,
  }
  const embeddedNames = Object.entries(configPaths).flatMap(([platform, configPath]) => {
    runScript([
      LAYOUT_REGISTRY_SCRIPT,
      PROJECT_ROOT,
      platform,
      join(copyRoot, 'registry.json'),
      join(copyRoot, configPath),
    ])
    const { widgets } = JSON.parse(readText('registry.json'))
    return Object.keys(widgets).filter((name) => widgets[name].initialProps?.palettes)
  })
  assert.deepEqual(embeddedNames, ['NazoriWidget', 'SmallWidget', 'MediumWidget'])
}

function checkDevelopmentVariant() {
  const { android } = JSON.parse(runScript([EXPO_CLI, 'config', '--json'], 'development'))
  assert.ok(!android.blockedPermissions.includes('android.permission.INTERNET'), 'INTERNET is removed')
}

const CHECKS = [
  checkAndroidPermissions,
  checkAndroidWidgets,
  checkAndroidDatabaseSize,
  checkIosPermissions,
  checkIosAppGroup,
  checkIosWidgetTarget,
  checkIdentifiersAndVersion,
  checkInitialWidgetLayouts,
  checkDevelopmentVariant,
]

try {
  for (const path of CONFIG_INPUTS)
    cpSync(join(PROJECT_ROOT, path), join(copyRoot, path), { recursive: true })
  symlinkSync(join(PROJECT_ROOT, 'node_modules'), join(copyRoot, 'node_modules'), 'junction')
  runScript([EXPO_CLI, 'prebuild', '--no-install', '--platform', 'all'])
  for (const runCheck of CHECKS) {
    runCheck()
    console.log(`${runCheck.name} passed`)
  }
} finally {
  rmSync(copyRoot, { recursive: true })
}
