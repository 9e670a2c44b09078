export type ColorScheme = 'light' | 'dark'
export type Tone = 'green' | 'blue' | 'orange' | 'red' | 'purple'

/** `fill` carries `onFill` labels; `text` is readable on `tint`, the page and cards. */
export type ToneColors = { fill: string; edge: string; text: string; tint: string }

const LIGHT_COLORS = {
  page: '#f7fbff',
  card: '#ffffff',
  inset: '#eef5fb',
  border: '#dce8f3',
  edge: '#cfe0ee',
  track: '#e4eef8',
  primary: '#172033',
  secondary: '#5b6577',
  muted: '#9fb0c3',
  onFill: '#172033',
  paper: '#fffaf0',
  paperEdge: '#eadcc0',
  paperLine: '#dfcfae',
  ink: '#1f2433',
  guide: '#e6dcc8',
  stamp: '#e5482f',
  scrim: 'rgba(15, 24, 32, 0.6)',
}

export type Colors = typeof LIGHT_COLORS

const DARK_COLORS: Colors = {
  page: '#0f1820',
  card: '#182530',
  inset: '#213240',
  border: '#2b3f4f',
  edge: '#2b3f4f',
  track: '#2b3f4f',
  primary: '#f1f7fb',
  secondary: '#a3b4c2',
  muted: '#64798a',
  onFill: '#172033',
  paper: '#26272b',
  paperEdge: '#3d3c3a',
  paperLine: '#55524b',
  ink: '#f6f1e4',
  guide: '#4a4945',
  stamp: '#ff7a5f',
  scrim: 'rgba(0, 0, 0, 0.7)',
}

const LIGHT_TONES: Record<Tone, ToneColors> = {
  green: { fill: '#58cc02', edge: '#46a302', text: '#2f7608', tint: '#ecffe4' },
  blue: { fill: '#1cb0f6', edge: '#0f91d0', text: '#086b99', tint: '#e1f4fe' },
  orange: { fill: '#ff9600', edge: '#d97f00', text: '#8a4b00', tint: '#fff3dc' },
  red: { fill: '#ff4b4b', edge: '#d9363e', text: '#b42332', tint: '#ffe9e9' },
  purple: { fill: '#b46bf5', edge: '#9a4fe0', text: '#7134b0', tint: '#f4e9ff' },
}

const DARK_TONES: Record<Tone, ToneColors> = {
  green: { ...LIGHT_TONES.green, text: '#8be04a', tint: '#1c3316' },
  blue: { ...LIGHT_TONES.blue, text: '#6fd0ff', tint: '#12344a' },
  orange: { ...LIGHT_TONES.orange, text: '#ffbe5c', tint: '#3a2a10' },
  red: { ...LIGHT_TONES.red, text: '#ff9a9a', tint: '#3f1d22' },
  purple: { ...LIGHT_TONES.purple, text: '#d5a8ff', tint: '#30214a' },
}

export type Theme = { scheme: ColorScheme; colors: Colors; tones: Record<Tone, ToneColors> }

export const THEMES: Record<ColorScheme, Theme> = {
  light: { scheme: 'light', colors: LIGHT_COLORS, tones: LIGHT_TONES },
  dark: { scheme: 'dark', colors: DARK_COLORS, tones: DARK_TONES },
}

export const FONTS = { bold: 'Nunito_700Bold', black: 'Nunito_900Black' }

export const DURATIONS_MS = { short: 120, medium: 220, long: 320 }
