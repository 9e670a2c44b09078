import type { Point } from '@/domain/geometry'
import { getLetter, getReferenceStrokes } from '@/domain/letters'
import type { Preview } from './preview'

type Scene = { path: string; parameters?: object; prepare?(preview: Preview): Promise<unknown> }

const getStrokes = (letterId: string) => getReferenceStrokes(getLetter(letterId))
const [first, second, third] = getStrokes('hira_ka')
const MONTH = { fixture: 'month' }
const EMPTY = { fixture: 'empty' }
const BEGINNER = { fixture: 'beginner' }

const createResultScene = (strokes: Point[][], letterId = 'hira_ka'): Scene => ({
  path: `/trace/${letterId}`,
  parameters: MONTH,
  prepare: ({ checkDrawing }) => checkDrawing(strokes),
})

const createSettingsScene = (getLabel: (t: Preview['t']) => string): Scene => ({
  path: '/settings',
  parameters: MONTH,
  prepare: ({ t, pressButton }) => pressButton(new RegExp(`^${getLabel(t)}`)),
})

const createOnboardingScene = (stepIndex: number): Scene => ({
  path: '/',
  async prepare({ t, pressButton }) {
    for (let index = 0; index < stepIndex; index++) await pressButton(t('common.continue'))
  },
})

/** The `month` learner is at 7 of 10. */
async function lowerGoal({ t, pressButton }: Preview, stepCount: number) {
  await pressButton(t('goal.streakLabel', { count: 12 }))
  for (let index = 0; index < stepCount; index++) await pressButton(t('goal.decrease'))
  await pressButton(t('common.back'))
}

const createMetGoalScene = (stepCount: number): Scene => ({
  path: '/',
  parameters: MONTH,
  async prepare(preview) {
    await lowerGoal(preview, stepCount)
    await preview.pressButton(preview.t('common.continue'))
  },
})

const turnReminderOn = ({ page, t }: Preview) =>
  page.getByRole('switch', { name: t('settings.reminder') }).click()

const chooseHiragana = ({ t, pressButton }: Preview) => pressButton(new RegExp(`^${t('scripts.hiragana')}`))

async function confirmReset({ t, pressButton }: Preview) {
  await pressButton(t('settings.reset.label'))
  await pressButton(t('settings.reset.confirm'))
}

/** Every screen and state. The screenshots, the accessibility walk and the offline check all visit these. */
export const SCENES: Record<string, Scene> = {
  loading: { path: '/', parameters: { storage: 'pending' } },
  'onboarding-language': createOnboardingScene(0),
  'onboarding-goal': createOnboardingScene(1),
  'onboarding-reminder': createOnboardingScene(2),
  'home-first-day': { path: '/', parameters: EMPTY },
  'home-nothing-today': { path: '/', parameters: BEGINNER },
  'home-under-way': { path: '/', parameters: MONTH },
  'home-met': createMetGoalScene(3),
  'home-past-goal': createMetGoalScene(4),
  'home-streak-lost': {
    path: '/',
    parameters: MONTH,
    async prepare({ page }) {
      await page.clock.setSystemTime(Date.now() + 3 * 86_400_000)
      await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')))
    },
  },
  'goal-celebration': { path: '/', parameters: MONTH, prepare: (preview) => lowerGoal(preview, 3) },
  'goal-first-day': { path: '/goal', parameters: EMPTY },
  'goal-month': { path: '/goal', parameters: MONTH },
  'goal-decade': {
    path: '/goal',
    parameters: { fixture: 'decade' },
    prepare: ({ t, pressButton }) => pressButton(t('history.previousMonth')),
  },
  alphabets: { path: '/alphabets', parameters: MONTH },
  'alphabets-katakana': { path: '/alphabets', parameters: { ...EMPTY, script: 'katakana' } },
  letter: { path: '/letter/hira_ka', parameters: MONTH },
  'letter-look-alikes': { path: '/letter/hira_ne', parameters: MONTH },
  'letter-caption': {
    path: '/letter/kata_ho',
    parameters: { ...EMPTY, audio: 'failing' },
    prepare: ({ t, pressButton }) => pressButton(t('sound.play')),
  },
  'trace-empty': { path: '/trace/hira_ka', parameters: MONTH },
  'trace-drawing': {
    path: '/trace/hira_ka',
    parameters: MONTH,
    prepare: ({ drawStrokes }) => drawStrokes([first]),
  },
  'result-praise': createResultScene([first, second, third]),
  'result-shape': createResultScene([first, second, third.map(({ x, y }) => ({ x, y: y + 0.2 }))]),
  'result-reversed': createResultScene([first, [...second].reverse(), third]),
  'result-order': createResultScene([second, first, third]),
  'result-missing': createResultScene([first, second]),
  'result-joined': createResultScene([[...first, ...second], third]),
  'result-split': createResultScene([first.slice(0, 28), first.slice(29), second, third]),
  'result-extra': createResultScene([first, second, third, third.map(({ x, y }) => ({ x, y: y + 0.4 }))]),
  'result-look-alike': createResultScene(getStrokes('kata_so'), 'kata_n'),
  'result-unrecognized': createResultScene([
    Array.from({ length: 90 }, (_, index) => ({
      x: 0.15 + index / 130,
      y: 0.5 + 0.3 * Math.sin(index / 2.5),
    })),
  ]),
  'toast-achievement': { ...createResultScene([first, second, third]), parameters: EMPTY },
  'toast-write-failed': {
    path: '/goal',
    parameters: { ...MONTH, storage: 'failing' },
    prepare: ({ t, pressButton }) => pressButton(t('goal.increase')),
  },
  'read-problem': { path: '/', parameters: { ...MONTH, storage: 'unreadable' } },
  'read-corrupt': { path: '/', parameters: { ...MONTH, storage: 'corrupt' } },
  'read-newer-format': { path: '/', parameters: { ...MONTH, storage: 'newer' } },
  'toast-reset-done': { path: '/settings', parameters: MONTH, prepare: confirmReset },
  'toast-reset-failed': {
    path: '/settings',
    parameters: { ...MONTH, storage: 'failing' },
    prepare: confirmReset,
  },
  'toast-weekday-required': {
    path: '/settings',
    parameters: MONTH,
    async prepare(preview) {
      await turnReminderOn(preview)
      for (let index = 0; index < 7; index++) await preview.page.getByRole('checkbox').nth(index).click()
    },
  },
  'session-new-letter': { path: '/session', parameters: EMPTY },
  'session-retry': {
    path: '/session',
    parameters: EMPTY,
    prepare: ({ checkDrawing }) => checkDrawing(getStrokes('hira_a').slice(0, 2)),
  },
  'session-summary': { path: '/session', parameters: MONTH, prepare: ({ writeRound }) => writeRound(3) },
  memory: { path: '/memory', parameters: BEGINNER },
  'memory-result': {
    path: '/memory',
    parameters: EMPTY,
    prepare: ({ checkDrawing }) =>
      checkDrawing(
        getStrokes('hira_a')
          .slice(0, 2)
          .map((points) => points.map(({ x, y }) => ({ x: 0.05 + x * 0.7, y: 0.2 + y * 0.75 }))),
      ),
  },
  'memory-show-me': {
    path: '/memory',
    parameters: EMPTY,
    prepare: ({ t, pressButton }) => pressButton(t('pad.showMeNew')),
  },
  'listening-script': { path: '/listening', parameters: BEGINNER },
  // With this seed the round starts at お, which has a cue.
  'listening-cue': { path: '/listening', parameters: { ...BEGINNER, seed: 10 }, prepare: chooseHiragana },
  'listening-caption': {
    path: '/listening',
    parameters: { ...BEGINNER, audio: 'failing' },
    prepare: chooseHiragana,
  },
  review: { path: '/review', parameters: MONTH },
  'review-summary': { path: '/review', parameters: BEGINNER, prepare: ({ writeRound }) => writeRound(2) },
  'review-nothing-drawn': { path: '/review', parameters: EMPTY },
  'review-nothing-due': {
    path: '/review',
    parameters: BEGINNER,
    async prepare({ t, writeRound, pressButton }) {
      await writeRound(2)
      await pressButton(t('common.done'))
      await pressButton(t('modes.review'))
    },
  },
  flashcards: { path: '/flashcards', parameters: MONTH },
  'flashcards-right': {
    path: '/flashcards',
    parameters: MONTH,
    prepare: ({ answerFlashcard }) => answerFlashcard(true),
  },
  'flashcards-wrong': {
    path: '/flashcards',
    parameters: { ...MONTH, seed: 3 },
    prepare: ({ answerFlashcard }) => answerFlashcard(false),
  },
  'flashcards-leave': {
    path: '/',
    parameters: MONTH,
    async prepare({ t, answerFlashcard, pressButton }) {
      await pressButton(t('modes.flashcards'))
      await answerFlashcard(true)
      await pressButton(t('common.close'))
    },
  },
  'flashcards-summary': {
    path: '/flashcards',
    parameters: MONTH,
    prepare: ({ playFlashcards }) => playFlashcards(7),
  },
  stats: { path: '/stats', parameters: MONTH },
  'stats-empty': { path: '/stats', parameters: EMPTY },
  achievements: { path: '/achievements', parameters: MONTH },
  'achievements-all': { path: '/achievements', parameters: { fixture: 'decade' } },
  'achievement-locked': {
    path: '/achievements',
    parameters: MONTH,
    prepare: ({ t, pressButton }) => pressButton(new RegExp(`^${t('achievements.items.streak30.title')}`)),
  },
  settings: { path: '/settings', parameters: MONTH },
  'settings-denied': {
    path: '/settings',
    parameters: { ...MONTH, permission: 'denied' },
    prepare: turnReminderOn,
  },
  'settings-time': {
    path: '/settings',
    parameters: MONTH,
    async prepare(preview) {
      await turnReminderOn(preview)
      await preview.pressButton(`${preview.t('settings.time')}, 19:00`)
    },
  },
  'settings-goal': createSettingsScene((t) => t('goal.title')),
  'settings-theme': createSettingsScene((t) => t('settings.theme')),
  'settings-language': createSettingsScene((t) => t('settings.language')),
  'settings-reset': createSettingsScene((t) => t('settings.reset.label')),
  about: { path: '/about', parameters: MONTH },
  'unknown-route': { path: '/no-such-page', parameters: MONTH },
  'unknown-letter': { path: '/letter/hira_xx', parameters: MONTH },
  crash: { path: '/about', parameters: { ...MONTH, crash: 'about' } },
}

export async function openScene(preview: Preview, { path, parameters, prepare }: Scene) {
  await preview.openPath(path, parameters)
  await prepare?.(preview)
}
