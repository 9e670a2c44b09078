import { fireEvent, screen } from '@testing-library/react-native'
import { answerFlashcards, checkDrawing, getStrokes, writeLetters } from '../support/learnerInput'
import { advanceTime, openTab, pressControl, renderApp } from '../support/renderApp'

/** Scrolls the virtualized table to its end and returns the label of every row seen. */
async function collectTableRows() {
  const ROW_HEIGHT = 52
  const labels = new Set()
  const table = screen.getByTestId('stats-table')
  const layoutMeasurement = { width: 390, height: 700 }
  const contentSize = { width: 390, height: 92 * ROW_HEIGHT }
  await fireEvent(table, 'layout', { nativeEvent: { layout: layoutMeasurement } })
  await fireEvent(table, 'contentSizeChange', contentSize.width, contentSize.height)
  for (let y = 0; y < contentSize.height; y += 3 * ROW_HEIGHT) {
    await fireEvent.scroll(table, {
      nativeEvent: { contentOffset: { x: 0, y }, contentSize, layoutMeasurement },
    })
    await advanceTime(100)
    screen
      .getAllByRole('button', { name: /, Drawn \d/ })
      .forEach(({ props }) => labels.add(props.accessibilityLabel))
  }
  return [...labels]
}

test('check 1: a fresh install with goal 5 starts from zero', async () => {
  await renderApp('/', { fixture: null })
  await pressControl('Continue')
  await pressControl(/^Easy start/, 'radio')
  await pressControl('Continue')
  await pressControl('Not now')
  expect(screen.getByRole('button', { name: '0-day streak' })).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: /^Daily goal: 0 of 5/ })).toBeOnTheScreen()
  expect(screen.getByText('No reviews due')).toBeOnTheScreen()

  await openTab('Stats')
  const rows = await collectTableRows()
  expect(rows.filter((label) => label.endsWith('Drawn 0, Best 0, Average 0'))).toHaveLength(92)
})

test('check 6: the streak grows from 2 to 3, and is 0 two days later', async () => {
  const app = await renderApp('/', { fixture: 'beginner' })
  expect(screen.getByRole('button', { name: '2-day streak' })).toBeOnTheScreen()
  await pressControl('Memory')
  await writeLetters(1)
  await pressControl('Close')
  expect(screen.getByRole('button', { name: '3-day streak' })).toBeOnTheScreen()

  app.services.clock.setNow('2027-05-21T09:00:00Z')
  await app.restartApp()
  expect(screen.getByRole('button', { name: '0-day streak' })).toBeOnTheScreen()
})

test('check 7: seven right flashcards show 7/10, add one point and draw nothing', async () => {
  const app = await renderApp('/')
  await pressControl('Flashcards')
  await answerFlashcards(10, 7)
  expect(screen.getByText('7/10 correct')).toBeOnTheScreen()

  await pressControl('Done')
  expect(screen.getByRole('button', { name: /^Daily goal: 1 of 10/ })).toBeOnTheScreen()
  expect(app.getState().progress.letterStats).toEqual({})
})

test('check 8: Review offers exactly the due letter, then says that nothing is due', async () => {
  const app = await renderApp('/trace/hira_ka')
  await checkDrawing(getStrokes('hira_ka'))
  app.services.clock.setNow('2027-05-26T09:00:00Z')
  await app.restartApp()

  await pressControl('Review')
  expect(screen.getByLabelText('1 of 1')).toBeOnTheScreen()
  expect(await writeLetters(1)).toEqual(['ka'])
  expect(screen.getByText('Nothing due. Next review on 2 June.')).toBeOnTheScreen()
})
