import { screen } from '@testing-library/react-native'
import { ACHIEVEMENTS } from '@/domain/achievements'
import { BADGE_STYLES } from '@/features/achievements/AchievementBadge'
import * as scoreTones from '@/theme/getScoreTone'
import { checkDrawing, drawStrokes, getStrokes } from '../support/learnerInput'
import { advanceTime, openTab, pressControl, renderApp } from '../support/renderApp'

const getFirstRowLabel = () =>
  screen.getAllByRole('button', { name: /, Drawn \d/ })[0].props.accessibilityLabel

describe('Stats', () => {
  test('a column sorts from its highest value', async () => {
    await renderApp('/stats', { fixture: 'beginner' })
    await pressControl('Sort by Best')
    expect(getFirstRowLabel()).toBe('i, Hiragana, Drawn 3, Best 88, Average 80')
  })

  test('the filter leaves one script', async () => {
    await renderApp('/stats')
    await pressControl('Katakana', 'radio')
    expect(getFirstRowLabel()).toMatch(/^a, Katakana/)
  })

  test('the weakest letter comes first and opens', async () => {
    const app = await renderApp('/stats', { fixture: 'beginner' })
    await pressControl(screen.getAllByRole('button', { name: /, average \d+$/ })[0].props.accessibilityLabel)
    expect(app.getPathname()).toBe('/letter/hira_o')
  })

  test('Check renders no row or cell of the hidden tabs', async () => {
    await renderApp('/stats', { fixture: 'month' })
    await openTab('Alphabets')
    await pressControl(/^ka, Hiragana/)
    await pressControl('Practice')
    await drawStrokes(getStrokes('hira_ka').slice(0, 2))
    // Every row and cell that renders asks for its tone; a result with a fault does not.
    const getScoreTone = jest.spyOn(scoreTones, 'getScoreTone')
    await pressControl('Check')
    expect(getScoreTone).not.toHaveBeenCalled()

    await pressControl('Close')
    await pressControl('Back')
    expect(getScoreTone).toHaveBeenCalled()
  })
})

describe('Achievements', () => {
  test('every badge has its own face', () => {
    const faces = ACHIEVEMENTS.map(({ id }) => BADGE_STYLES[id].icon ?? BADGE_STYLES[id].letterId)
    expect(new Set(faces).size).toBe(24)
  })

  test('a locked badge gives its condition and progress', async () => {
    await renderApp('/achievements', { fixture: 'beginner' })
    expect(screen.getByLabelText('3-day streak. Practice 3 days in a row. Locked: 2 of 3')).toBeOnTheScreen()
  })

  test('a streak badge counts the current streak, not a lost one', async () => {
    await renderApp('/achievements', { fixture: 'month', now: '2027-05-22T09:00:00Z' })
    expect(screen.getByLabelText(/^30-day streak.*Locked: 0 of 30$/)).toBeOnTheScreen()
  })

  test('an unlocked badge gives its date', async () => {
    await renderApp('/achievements', { fixture: 'beginner' })
    expect(screen.getByLabelText(/^First letter.*Unlocked on 17 May 2027$/)).toBeOnTheScreen()
  })

  test('two unlocks show their toasts one after the other', async () => {
    await renderApp('/trace/hira_ka')
    await checkDrawing(getStrokes('hira_ka'))
    expect(screen.getByTestId('toast')).toHaveTextContent(/First letter/)
    await advanceTime(3000)
    expect(screen.getByTestId('toast')).toHaveTextContent(/A perfect 100/)
  })

  test('each toast is announced once', async () => {
    const { services } = await renderApp('/trace/hira_ka')
    await checkDrawing(getStrokes('hira_ka'))
    await advanceTime(3000)
    await advanceTime(3000)
    expect(services.system.announcements.filter((text) => text.endsWith('unlocked'))).toEqual([
      'First letter. Achievement unlocked',
      'A perfect 100. Achievement unlocked',
    ])
  })
})
