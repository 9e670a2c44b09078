// The native build bundles this directory on its own to embed the layouts, and resolves only relative
// imports there. An `@/` import is empty in that bundle, so no code at module scope may use one.
import type { WidgetSnapshot } from '@/domain/widgetSnapshot'
import { THEMES, type Theme } from '../theme/tokens'

function createPalette({ colors, tones }: Theme) {
  return {
    card: colors.card,
    primary: colors.primary,
    secondary: colors.secondary,
    track: colors.track,
    ring: tones.blue.fill,
    ringGoalMet: tones.green.fill,
    flame: tones.orange.fill,
    streakText: tones.orange.text,
    paper: colors.paper,
    ink: colors.ink,
  }
}

/** A serialized layout cannot read module constants, so it receives these as props. */
export const SHARED_PROPS = {
  palettes: { light: createPalette(THEMES.light), dark: createPalette(THEMES.dark) },
  homeUrl: 'nazori:///',
}

export type SharedProps = typeof SHARED_PROPS

/** Shown before the first launch. The learner's language is unknown then, so it contains no words. */
export const INITIAL_SNAPSHOT: WidgetSnapshot = {
  localDate: '',
  streak: 0,
  todayCount: 0,
  goal: 10,
  goalFraction: 0,
  goalMet: false,
  letterOfDayId: 'hira_a',
  glyph: 'あ',
  reading: 'a',
  updatedAt: '',
  labels: {
    goal: '/ 10',
    streakShort: '0',
    streakLong: '0',
    letterTitle: 'Nazori',
    spokenProgress: '0 / 10',
    spokenLetter: 'a',
  },
}
