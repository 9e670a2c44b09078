// Exports the release bundles for both phones, asserts what they contain and prints their sizes.
import assert from 'node:assert/strict'
import { execFileSync } from 'node:child_process'
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { LETTERS } from '../src/domain/letters'

const PROJECT_ROOT = join(__dirname, '..')
const PLATFORMS = ['ios', 'android'] as const
const HERMES_MAGIC_NUMBER = 'c61fbc03c103191f'
const REQUIRED_SOURCES = ['/index.ts', '/src/services/createDeviceServices.ts', '/app/_layout.tsx']
const FORBIDDEN_SOURCE_PATTERN = /^\/(dev|test|scripts)\/|canvaskit|\/react-native-web\//i

type ExportedFiles = { bundle: string; assets: { path: string; ext: string }[] }

const formatSize = (byteCount: number) => `${(byteCount / 1_000_000).toFixed(2)} MB`

function exportBundles(outputDirectory: string) {
  const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform])
  execFileSync(
    process.execPath,
    [
      require.resolve('expo/bin/cli'),
      'export',
      ...platformArguments,
      '--source-maps',
      '--output-dir',
      outputDirectory,
    ],
    {
      cwd: PROJECT_ROOT,
      env: { ...process.env, APP_VARIANT: undefined, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  )
}

function checkBundle(platform: string, bundlePath: string) {
  const bytecode = readFileSync(bundlePath)
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'))
  assert.equal(
    bytecode.subarray(0, 8).toString('hex'),
    HERMES_MAGIC_NUMBER,
    `${platform} bundle is not Hermes bytecode`,
  )
  assert.deepEqual(
    REQUIRED_SOURCES.filter((source) => !sources.includes(source)),
    [],
  )
  assert.deepEqual(
    sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source)),
    [],
  )
  assert.ok(
    sources.some((source) => source.endsWith(`/.cache/${platform}.js`)),
    `${platform} bundle has no compiled NativeWind styles`,
  )
  console.log(`${platform}: bundle ${formatSize(bytecode.length)}, ${sources.length} modules`)
}

function checkAssets(platform: string, outputDirectory: string, assets: ExportedFiles['assets']) {
  const clipCount = assets.filter(({ ext }) => ext === 'm4a').length
  const expectedClipCount = new Set(LETTERS.map((letter) => letter.audioFile)).size
  assert.equal(
    clipCount,
    expectedClipCount,
    `${platform} export has ${clipCount} of ${expectedClipCount} clips`,
  )
  for (const extension of new Set(assets.map(({ ext }) => ext))) {
    const sizes = assets
      .filter(({ ext }) => ext === extension)
      .map(({ path }) => statSync(join(outputDirectory, path)).size)
    const totalSize = sizes.reduce((sum, size) => sum + size, 0)
    console.log(`${platform}: ${sizes.length} ${extension} assets, ${formatSize(totalSize)}`)
  }
}

const outputDirectory = mkdtempSync(join(tmpdir(), 'nazori-export-'))
try {
  exportBundles(outputDirectory)
  const { fileMetadata } = JSON.parse(readFileSync(join(outputDirectory, 'metadata.json'), 'utf8'))
  for (const platform of PLATFORMS) {
    const { bundle, assets }: ExportedFiles = fileMetadata[platform]
    checkBundle(platform, join(outputDirectory, bundle))
    checkAssets(platform, outputDirectory, assets)
  }
} finally {
  rmSync(outputDirectory, { recursive: true })
}
