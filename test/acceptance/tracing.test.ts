import { screen } from '@testing-library/react-native'
import { checkDrawing, getStrokes } from '../support/learnerInput'
import { pressControl, renderApp } from '../support/renderApp'

const KA = getStrokes('hira_ka')
const EXTRA_STROKE = [
  { x: 0.9, y: 0.9 },
  { x: 0.97, y: 0.95 },
]

test('check 2: Check is disabled on an empty pad and saves nothing', async () => {
  const app = await renderApp('/trace/hira_ka')
  await pressControl('Check')
  expect(screen.getByRole('button', { name: 'Check' })).toBeDisabled()
  expect(app.getState().attempts).toEqual([])
})

test('check 3: a perfect trace scores 100 and is due again in 7 days', async () => {
  await renderApp('/letter/hira_ka')
  await pressControl('Practice')
  await checkDrawing(KA)
  expect(screen.getByLabelText('Score 100 of 100')).toBeOnTheScreen()

  await pressControl('Close')
  expect(screen.getByLabelText('1 time drawn')).toBeOnTheScreen()
  expect(screen.getByLabelText('100 best')).toBeOnTheScreen()
  expect(screen.getByText('Mastered · Next review in 7 days')).toBeOnTheScreen()
})

test('check 4: an extra stroke scores 85 and is due again in 7 days', async () => {
  const app = await renderApp('/trace/hira_ka')
  await checkDrawing([...KA, EXTRA_STROKE])
  expect(screen.getByLabelText('Score 85 of 100')).toBeOnTheScreen()
  expect(app.getStat('hira_ka').nextReviewDate).toBe('2027-05-26')
})

test('check 5: a score below 60 is due tomorrow and lowers the average', async () => {
  await renderApp('/letter/hira_ka')
  await pressControl('Practice')
  await checkDrawing(KA)
  await pressControl('Try again')
  await checkDrawing(KA.map((points) => [...points].reverse()))
  expect(screen.getByLabelText('Score 50 of 100')).toBeOnTheScreen()

  await pressControl('Close')
  expect(screen.getByLabelText('75 average')).toBeOnTheScreen()
  expect(screen.getByText(/Next review tomorrow/)).toBeOnTheScreen()
})
