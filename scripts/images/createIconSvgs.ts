import type { Colors } from '@/theme/tokens'
import { drawCentreCross, drawSolidLetter, drawTracedLetter } from './drawLogo'

// Each scale is the pad's side as a fraction of the image's side.
const APP_ICON_SCALE = 0.9
/** Keeps the letter inside Android's safe zone, a circle of 66 dp on the 108 dp layer. */
const ADAPTIVE_ICON_SCALE = 0.56
/** Leaves Android's 2 dp of padding on the 24 dp icon. */
const NOTIFICATION_ICON_SCALE = 1.07
/** Keeps the pad's corners inside Android 12's 192 dp circular mask when the image is 200 dp wide. */
const SPLASH_ICON_SCALE = 0.72

function scaleContent(scale: number, content: string): string {
  return `<g transform="scale(${scale})">${content}</g>`
}

/** The view box is a unit square centred on the origin. */
function createSvg(...layers: string[]): string {
  return `<svg viewBox="-0.5 -0.5 1 1">${layers.join('')}</svg>`
}

function drawPaper(colors: Colors): string {
  return `<rect x="-0.5" y="-0.5" width="1" height="1" fill="${colors.paper}"/>`
}

/** The pad as the app shows it: a rounded sheet with a border and a thick bottom edge. */
function drawPad(colors: Colors): string {
  return `<rect x="-0.515" y="-0.515" width="1.03" height="1.06" rx="0.235" fill="${colors.paperEdge}"/>
    <rect x="-0.5" y="-0.5" width="1" height="1" rx="0.22" fill="${colors.paper}"/>`
}

function drawLogo(colors: Colors): string {
  return drawCentreCross(colors, 0.48) + drawTracedLetter(colors)
}

export function createAppIconSvg(colors: Colors): string {
  return createSvg(drawPaper(colors), scaleContent(APP_ICON_SCALE, drawLogo(colors)))
}

export function createAdaptiveIconSvg(colors: Colors): string {
  return createSvg(scaleContent(ADAPTIVE_ICON_SCALE, drawLogo(colors)))
}

/** Android reads only the alpha channel and tints it. */
export function createMonochromeIconSvg(): string {
  return createSvg(scaleContent(ADAPTIVE_ICON_SCALE, drawSolidLetter('black')))
}

export function createNotificationIconSvg(): string {
  return createSvg(scaleContent(NOTIFICATION_ICON_SCALE, drawSolidLetter('white')))
}

export function createSplashIconSvg(colors: Colors): string {
  return createSvg(
    scaleContent(SPLASH_ICON_SCALE, drawPad(colors) + scaleContent(APP_ICON_SCALE, drawLogo(colors))),
  )
}
