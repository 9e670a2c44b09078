import { selectIsCelebrationDue, selectStreak } from '@/stores/selectors'
import { launchApp } from './support/launchApp'

test('selectStreak returns the same object after an unrelated change', async () => {
  const app = await launchApp()
  const expected = selectStreak(app.state)
  app.actions.updateSettings({ theme: 'dark' })
  expect(selectStreak(app.state)).toBe(expected)
})

test('a celebration closed on the next date leaves that date its own', async () => {
  const app = await launchApp({ goal: 1 })
  app.drawLetter()
  await app.resume({ now: '2027-05-20T09:00:00Z' })
  app.actions.markGoalCelebrated()
  app.drawLetter()
  expect(selectIsCelebrationDue(app.state)).toBe(true)
})
