import { defineConfig } from '@playwright/test'
import { findChromium } from './scripts/findChromium'

const PORT = 8089
const VIEWPORTS = {
  small: { width: 320, height: 568 },
  phone: { width: 390, height: 844 },
  landscape: { width: 844, height: 390 },
  tablet: { width: 820, height: 1180 },
  'tablet-landscape': { width: 1180, height: 820 },
}

/** Viewport, theme, language and text scale. Each size but `landscape` has both themes and languages, and 200%. */
const SCREENSHOT_VARIANTS = [
  ['phone', 'light', 'en', 1],
  ['phone', 'dark', 'bg', 1],
  ['phone', 'dark', 'en', 2],
  ['small', 'dark', 'en', 1],
  ['small', 'light', 'bg', 1],
  ['small', 'light', 'bg', 2],
  ['tablet', 'light', 'en', 1],
  ['tablet', 'dark', 'bg', 2],
  ['tablet-landscape', 'dark', 'en', 1],
  ['tablet-landscape', 'light', 'bg', 2],
  ['landscape', 'light', 'en', 1],
] as const

const getInsets = (viewport: keyof typeof VIEWPORTS) =>
  viewport === 'phone' ? { insetTop: 47, insetBottom: 34 } : { insetTop: 20 }

export default defineConfig({
  testDir: 'test/e2e',
  fullyParallel: true,
  timeout: 180_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: process.env.PREVIEW_URL ?? `http://127.0.0.1:${PORT}`,
    timezoneId: 'Europe/Sofia',
    actionTimeout: 30_000,
    launchOptions: {
      executablePath: findChromium(),
      args: ['--disable-quic', '--enable-unsafe-swiftshader'],
    },
  },
  webServer: process.env.PREVIEW_URL
    ? undefined
    : { command: `sirv dev/dist --single --quiet --host 127.0.0.1 --port ${PORT}`, port: PORT },
  projects: [
    { name: 'e2e', testMatch: '*.e2e.ts', use: { viewport: VIEWPORTS.phone } },
    { name: 'bench', testMatch: 'benchmarkScreens.ts', use: { viewport: VIEWPORTS.phone } },
    ...SCREENSHOT_VARIANTS.map(([viewport, theme, language, fontScale]) => ({
      name: `screenshots-${viewport}-${theme}-${language}-${fontScale * 100}`,
      testMatch: 'screenshots.ts',
      metadata: { urlParameters: { theme, language, fontScale, ...getInsets(viewport) } },
      use: { viewport: VIEWPORTS[viewport], colorScheme: theme },
    })),
  ],
})
