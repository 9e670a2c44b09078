import { act, screen } from '@testing-library/react-native'
import {
  checkDrawing,
  drawStrokes,
  getPadSide,
  getPromptedReading,
  getStrokes,
  sendTouches,
} from '../support/learnerInput'
import { advanceTime, pressControl, renderApp, TABLET_WINDOW } from '../support/renderApp'

const KA = getStrokes('hira_ka')
const [FIRST_STROKE, SECOND_STROKE] = KA
const getPadLabel = () => screen.getByTestId('writing-pad').props['aria-label']

describe('touches', () => {
  let app
  beforeEach(async () => {
    app = await renderApp('/trace/hira_ka')
    await advanceTime(1000)
  })

  test('a stroke causes no React render until it ends', async () => {
    app.onRender.mockClear()
    await sendTouches('down', FIRST_STROKE.slice(0, 1))
    await sendTouches('move', FIRST_STROKE)
    await advanceTime(100)
    expect(app.onRender).not.toHaveBeenCalled()

    await sendTouches('up', FIRST_STROKE.slice(-1))
    expect(app.onRender).toHaveBeenCalled()
  })

  test('a tap is discarded', async () => {
    await drawStrokes([
      [
        { x: 0.5, y: 0.5 },
        { x: 0.51, y: 0.51 },
      ],
    ])
    expect(getPadLabel()).toBe('Writing pad, 0 strokes drawn')
  })

  test('a cancelled touch is discarded and the next stroke is drawn', async () => {
    await sendTouches('down', SECOND_STROKE.slice(0, 1), 7)
    await sendTouches('move', SECOND_STROKE, 7)
    await sendTouches('cancel', SECOND_STROKE.slice(-1), 7)
    await checkDrawing(KA)
    expect(screen.getByLabelText('Score 100 of 100')).toBeOnTheScreen()
  })

  test('a second finger draws nothing and does not disturb the first', async () => {
    await sendTouches('down', FIRST_STROKE.slice(0, 1))
    await sendTouches('down', SECOND_STROKE.slice(0, 1), 1)
    await sendTouches('move', SECOND_STROKE, 1)
    await sendTouches('up', SECOND_STROKE.slice(-1), 1)
    await sendTouches('move', FIRST_STROKE)
    await sendTouches('up', FIRST_STROKE.slice(-1))
    await checkDrawing(KA.slice(1))
    expect(screen.getByLabelText('Score 100 of 100')).toBeOnTheScreen()
  })

  test('Check does nothing in the middle of a stroke', async () => {
    await drawStrokes([FIRST_STROKE])
    await sendTouches('down', SECOND_STROKE.slice(0, 1))
    await pressControl('Check')
    expect(app.getState().attempts).toEqual([])
  })

  test('a double tap on Check counts once', async () => {
    await drawStrokes(KA)
    const { onClick } = screen.getByRole('button', { name: 'Check' }).props
    await act(async () => {
      onClick({ nativeEvent: {} })
      onClick({ nativeEvent: {} })
    })
    expect(app.getState().attempts).toHaveLength(1)
  })

  test('Check locks the pad', async () => {
    await checkDrawing(KA)
    await drawStrokes([FIRST_STROKE])
    expect(getPadLabel()).toBe('Writing pad, 3 strokes drawn')
  })

  test('Undo stroke removes the last stroke', async () => {
    await drawStrokes(KA)
    await pressControl('Undo stroke')
    expect(screen.getByText('Stroke 3 of 3')).toBeOnTheScreen()
  })

  test('Clear removes every stroke', async () => {
    await drawStrokes(KA)
    await pressControl('Clear')
    expect(getPadLabel()).toBe('Writing pad, 0 strokes drawn')
  })
})

describe('results', () => {
  test('the score and hint are announced once', async () => {
    const { services } = await renderApp('/trace/hira_ka')
    await checkDrawing([FIRST_STROKE, [...SECOND_STROKE].reverse(), KA[2]])
    await advanceTime(10_000)
    expect(services.system.announcements.filter((text) => text.startsWith('Score'))).toEqual([
      'Score 83 of 100. Stroke 2 reversed. Start at the top and sweep down to the left.',
    ])
  })

  test('a faultless 85 or more earns the stamp', async () => {
    await renderApp('/trace/hira_ka')
    await checkDrawing(KA)
    expect(screen.getByTestId('stamp')).toBeOnTheScreen()
  })

  test('a fault earns no stamp, even at 85', async () => {
    await renderApp('/trace/hira_ka')
    await checkDrawing([...KA, KA[2].map(({ x, y }) => ({ x, y: y + 0.4 }))])
    expect(screen.getByLabelText('Strokes: needs work')).toBeOnTheScreen()
    expect(screen.queryByTestId('stamp')).toBeNull()
  })

  test('a look-alike is shown beside the expected letter', async () => {
    await renderApp('/trace/kata_n')
    await checkDrawing(getStrokes('kata_so'))
    expect(screen.getByLabelText('You wrote: so, Katakana')).toBeOnTheScreen()
    expect(screen.getByLabelText('We asked for: n, Katakana')).toBeOnTheScreen()
  })

  test('Next letter opens an empty pad for the following letter', async () => {
    await renderApp('/trace/hira_ka')
    await checkDrawing(KA)
    await pressControl('Next letter')
    expect([getPromptedReading(), getPadLabel()]).toEqual(['ki', 'Writing pad, 0 strokes drawn'])
  })

  test('Next letter after the last returns to the grid of its script', async () => {
    await renderApp('/trace/kata_n')
    await checkDrawing(getStrokes('kata_n'))
    await pressControl('Next letter')
    expect(screen.getByRole('button', { name: 'n, Katakana, best score 100' })).toBeOnTheScreen()
  })
})

test('Letter Detail leads to a look-alike', async () => {
  const app = await renderApp('/letter/kata_n')
  await pressControl(/^Looks like “so”/)
  expect(app.getPathname()).toBe('/letter/kata_so')
})

test.each(['/trace/hira_ka', '/session', '/memory', '/review', '/listening'])(
  '%s turns the back swipe off',
  async (url) => {
    await renderApp(url, { fixture: 'beginner' })
    const screens = screen.container.queryAll(({ type }) => type === 'RNSScreen')
    expect(screens[screens.length - 1].props.gestureEnabled).toBe(false)
  },
)

describe('tablets', () => {
  test('the pad takes at most 70% of the shorter side', async () => {
    await renderApp('/trace/hira_ka', { window: TABLET_WINDOW })
    expect(getPadSide()).toBeLessThanOrEqual(0.7 * TABLET_WINDOW.width)
  })

  test('Letter Detail scores on its own pad, beside the demo', async () => {
    await renderApp('/letter/hira_ka', { window: TABLET_WINDOW })
    await checkDrawing(KA)
    expect(screen.getByRole('button', { name: 'Play demo' })).toBeOnTheScreen()
    expect(screen.getByLabelText('1 time drawn')).toBeOnTheScreen()
  })
})
