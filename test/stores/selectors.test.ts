import { selectStreak, selectTodayProgress } from '@/stores/selectors'
import { launchApp } from './support/launchApp'

test.each([
  ['selectStreak', selectStreak],
  ['selectTodayProgress', selectTodayProgress],
])('%s returns the same object after an unrelated change', async (_name, select) => {
  const app = await launchApp()
  const expected = select(app.state)
  app.actions.updateSettings({ theme: 'dark' })
  expect(select(app.state)).toBe(expected)
})
