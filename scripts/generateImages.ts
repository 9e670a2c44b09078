// Writes the PNG files in assets/images. Usage: npm run generate:images
// Prerequisite: Chromium, at CHROMIUM_PATH or on PATH.
import { chromium } from '@playwright/test'
import { THEMES } from '@/theme/tokens'
import {
  createAdaptiveIconSvg,
  createAppIconSvg,
  createMonochromeIconSvg,
  createNotificationIconSvg,
  createSplashIconSvg,
} from './images/createIconSvgs'
import { createPaperGrainSvg, PAPER_GRAIN_SIZE } from './images/createPaperGrainSvg'
import { findChromium } from './findChromium'

const OUTPUT_DIRECTORY = 'assets/images'
const ICON_SIZE = 1024
const NOTIFICATION_ICON_SIZE = 96

const IMAGES = [
  { name: 'icon', size: ICON_SIZE, svg: createAppIconSvg(THEMES.light.colors) },
  { name: 'icon-dark', size: ICON_SIZE, svg: createAppIconSvg(THEMES.dark.colors) },
  { name: 'adaptive-icon', size: ICON_SIZE, svg: createAdaptiveIconSvg(THEMES.light.colors) },
  { name: 'monochrome-icon', size: ICON_SIZE, svg: createMonochromeIconSvg() },
  { name: 'notification-icon', size: NOTIFICATION_ICON_SIZE, svg: createNotificationIconSvg() },
  { name: 'splash-icon', size: ICON_SIZE, svg: createSplashIconSvg(THEMES.light.colors) },
  { name: 'splash-icon-dark', size: ICON_SIZE, svg: createSplashIconSvg(THEMES.dark.colors) },
  { name: 'paper-grain', size: PAPER_GRAIN_SIZE, svg: createPaperGrainSvg() },
]

async function generateImages(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() })
  try {
    const page = await browser.newPage()
    for (const { name, size, svg } of IMAGES) {
      await page.setViewportSize({ width: size, height: size })
      await page.setContent(`<style>body { margin: 0 } svg { display: block }</style>${svg}`)
      await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}.png`, omitBackground: true })
    }
  } finally {
    await browser.close()
  }
  console.log(`Wrote ${IMAGES.length} images to ${OUTPUT_DIRECTORY}`)
}

void generateImages()
