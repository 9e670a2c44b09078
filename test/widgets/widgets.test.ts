import { clearPublishedProps, storedWidgets } from './nativeWidgetStore'
import { Platform } from 'react-native'
import { getLetterOfDay } from '@/domain/letterOfDay'
import { deviceWidgets } from '@/services/deviceWidgets'
import { THEMES } from '@/theme/tokens'
import { createFakeServices } from '../../dev/fakes/createFakeServices'
import { flushTasks, launchStore, submitAttempts } from '../support/launchStore'
import {
  buildWidgetRuntime,
  renderWidget,
  type RenderOptions,
  type WidgetForm,
  type WidgetNode,
} from './widgetHost'

// The Android layout reads the device's zone, which here is the zone of the test process.
const TIME_ZONE = Intl.DateTimeFormat().resolvedOptions().timeZone
const NOON = new Date('2027-05-19T12:00:00')
const TODAY_LETTER = getLetterOfDay('2027-05-19')
const IS_IOS = Platform.OS === 'ios'
const HOME_SCREEN_FORMS: WidgetForm[] = ['small', 'medium']
const ALL_FORMS: WidgetForm[] = IS_IOS ? [...HOME_SCREEN_FORMS, 'circular', 'rectangular'] : HOME_SCREEN_FORMS

/** The views used here that expo-widgets can draw. It draws nothing, or an error, for an unknown one. */
const SUPPORTED_VIEW_TYPES = IS_IOS
  ? ['GaugeView', 'HStackView', 'ImageView', 'TextView', 'VStackView', 'ZStackView']
  : ['BoxView', 'CircularProgressIndicatorView', 'ColumnView', 'RowView', 'SpacerView', 'TextView']

let runtimeSource: string

const render = (form: WidgetForm, options?: Partial<RenderOptions>) =>
  renderWidget(runtimeSource, form, { now: NOON, ...options })

/** Android's flame is a character of the streak text. */
const listTexts = (nodes: WidgetNode[]) =>
  nodes.filter(({ type }) => type === 'TextView').map(({ props }) => props.text.replace('🔥 ', ''))

const listModifiers = (nodes: WidgetNode[], modifierType: string) =>
  nodes.flatMap(({ props }) => props.modifiers ?? []).filter(({ $type }) => $type === modifierType)

const listColors = (nodes: WidgetNode[]) => [...new Set(JSON.stringify(nodes[0]).match(/#[0-9a-f]{6}/g))]

function getRingFraction(nodes: WidgetNode[]): number {
  const { props } = nodes.find(
    ({ type }) => type === 'GaugeView' || type === 'CircularProgressIndicatorView',
  )!
  return IS_IOS ? props.value : props.progress
}

/** Publishes a streak of 2 and `attemptCount` of 10 today through the real adapter. */
async function launchWithProgress(attemptCount = 7) {
  const fakeServices = createFakeServices({ now: '2027-05-18T12:00:00', timeZone: TIME_ZONE })
  const app = await launchStore({ ...fakeServices, widgets: deviceWidgets })
  app.actions.completeOnboarding(10)
  submitAttempts(app.store, 1)
  fakeServices.clock.setNow(NOON)
  app.actions.refreshDate()
  submitAttempts(app.store, attemptCount)
  await flushTasks()
  return app
}

beforeAll(() => {
  runtimeSource = buildWidgetRuntime()
})

beforeEach(() => {
  jest.useFakeTimers()
  clearPublishedProps()
})

afterEach(() => jest.clearAllTimers())

test('before the first launch the medium widget shows an empty ring and あ', () => {
  expect(listTexts(render('medium'))).toEqual(['0', '/ 10', '0', 'Nazori', 'あ', 'a'])
})

test('the small widget shows the progress and the streak', async () => {
  await launchWithProgress()
  expect(listTexts(render('small'))).toEqual(['7', 'of 10', '2 days'])
})

test('the medium widget adds the letter of the day', async () => {
  await launchWithProgress()
  const { glyph, reading } = TODAY_LETTER
  expect(listTexts(render('medium'))).toEqual(['7', 'of 10', '2 days', 'Letter of the day', glyph, reading])
})

test('an attempt updates the progress and the streak', async () => {
  const { store } = await launchWithProgress(0)
  expect(listTexts(render('small'))).toEqual(['0', 'of 10', '1 day'])
  submitAttempts(store, 1)
  await flushTasks()
  expect(listTexts(render('small'))).toEqual(['1', 'of 10', '2 days'])
})

test('Bulgarian translates the labels and keeps the reading in romaji', async () => {
  const { actions } = await launchWithProgress()
  actions.updateSettings({ language: 'bg' })
  await flushTasks()
  const { glyph, reading } = TODAY_LETTER
  expect(listTexts(render('medium'))).toEqual(['7', 'от 10', '2 дни', 'Буква на деня', glyph, reading])
})

test.each([
  [7, 0.7],
  [14, 1],
])('%i of 10 fills %f of the ring', async (attemptCount, expectedFraction) => {
  await launchWithProgress(attemptCount)
  expect(getRingFraction(render('small'))).toBe(expectedFraction)
})

test.each([
  [9, 'blue'],
  [10, 'green'],
] as const)('%i of 10 draws a %s ring', async (attemptCount, tone) => {
  await launchWithProgress(attemptCount)
  expect(listColors(render('small'))).toContain(THEMES.light.tones[tone].fill)
})

test.each(['light', 'dark'] as const)('the %s scheme uses only its own tokens', (colorScheme) => {
  const { colors, tones } = THEMES[colorScheme]
  const tokens = [colors, ...Object.values(tones)].flatMap(Object.values)
  const usedColors = listColors(render('medium', { colorScheme }))
  expect(usedColors.filter((color) => !tokens.includes(color))).toEqual([])
  expect(usedColors).toEqual(expect.arrayContaining([colors.card, colors.paper]))
})

test.each(ALL_FORMS)('a tap on the %s widget opens Home', (form) => {
  const [root] = render(form)
  expect(listModifiers([root], IS_IOS ? 'widgetURL' : 'openURL')).toMatchObject([{ url: 'nazori:///' }])
})

test.each(ALL_FORMS)('the %s widget uses only views that the host can draw', (form) => {
  expect(render(form).filter(({ type }) => !SUPPORTED_VIEW_TYPES.includes(type))).toHaveLength(0)
})

describe('with the app closed', () => {
  test.each([
    ['at 23:59 keeps the progress', '2027-05-19', '23:59', '7', '2 days'],
    ['at 00:01 starts from 0 with the streak intact', '2027-05-20', '00:01', '0', '2 days'],
    ['after a missed day shows no streak', '2027-05-21', '00:01', '0', '0 days'],
    ['on the last published date shows its letter', '2027-06-01', '08:00', '0', '0 days'],
  ])('the widget %s', async (_description, localDate, time, expectedCount, expectedStreak) => {
    const { stopStore } = await launchWithProgress()
    stopStore()
    const { glyph, reading } = getLetterOfDay(localDate)
    expect(listTexts(render('medium', { now: new Date(`${localDate}T${time}:00`) }))).toEqual([
      expectedCount,
      'of 10',
      expectedStreak,
      'Letter of the day',
      glyph,
      reading,
    ])
  })

  test('the widget keeps the last snapshot after the published dates', async () => {
    await launchWithProgress()
    expect(listTexts(render('small', { now: new Date('2027-08-01T08:00:00') }))).toEqual([
      '0',
      'of 10',
      '0 days',
    ])
  })
})

if (IS_IOS) {
  test('timeline entries start at midnight in the zone of the store, across a DST change', async () => {
    const services = createFakeServices({ now: '2027-03-27T09:00:00Z', timeZone: 'Europe/Sofia' })
    await launchStore({ ...services, widgets: deviceWidgets })
    expect(
      storedWidgets.NazoriWidget.timeline!.slice(1, 3).map(({ timestamp }) => new Date(timestamp)),
    ).toEqual([new Date('2027-03-28T00:00:00+02:00'), new Date('2027-03-29T00:00:00+03:00')])
  })

  test('the circular Lock Screen widget shows the progress', async () => {
    await launchWithProgress()
    expect(listTexts(render('circular'))).toEqual(['7/10'])
  })

  test('the rectangular Lock Screen widget shows the letter and the streak', async () => {
    await launchWithProgress()
    expect(listTexts(render('rectangular'))).toEqual([
      TODAY_LETTER.glyph,
      TODAY_LETTER.reading,
      '2-day streak',
    ])
  })

  test('VoiceOver reads the medium widget as two sentences', async () => {
    await launchWithProgress()
    expect(listModifiers(render('medium'), 'accessibilityLabel').map(({ label }) => label)).toEqual([
      'Daily goal: 7 of 10. 2-day streak',
      `Letter of the day: ${TODAY_LETTER.reading}, ${TODAY_LETTER.script}`,
    ])
  })

  test.each(ALL_FORMS)('the %s widget has the container background that iOS 17 requires', (form) => {
    const [root] = render(form)
    expect(listModifiers([root], 'containerBackground')).toHaveLength(1)
  })

  test('a tinted Home Screen gets no opaque paper behind the letter', () => {
    expect(listColors(render('medium', { widgetRenderingMode: 'accented' }))).not.toContain(
      THEMES.light.colors.paper,
    )
  })
}
