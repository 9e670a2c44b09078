import { getAverageScore } from '@/domain/letterStats'
import { launchApp, TODAY } from './support/launchApp'

test('an attempt records its letter, mode, score, stroke count and time', async () => {
  const app = await launchApp({ goal: 10 })
  expect(app.drawLetter({ letterId: 'hira_ka', mode: 'review', score: 85 }).attempt).toEqual({
    id: expect.any(String),
    letterId: 'hira_ka',
    mode: 'review',
    score: 85,
    strokeCountDrawn: 4,
    createdAt: '2027-05-19T09:00:00.000Z',
    localDate: TODAY,
  })
})

test('a low second attempt keeps the best score, lowers the average and brings the review forward', async () => {
  const app = await launchApp({ goal: 10 })
  app.drawLetter({ score: 100 })
  app.drawLetter({ score: 40 })
  const stat = app.state.progress.letterStats.hira_a
  expect(stat).toMatchObject({ timesDrawn: 2, bestScore: 100, nextReviewDate: '2027-05-20' })
  expect(getAverageScore(stat)).toBe(70)
})

test('only a score above an earlier best is a new best', async () => {
  const app = await launchApp({ goal: 10 })
  const results = [70, 70, 85, 55].map((score) => app.drawLetter({ score }).isNewBest)
  expect(results).toEqual([false, false, true, false])
})

test('an attempt is one store update', async () => {
  const app = await launchApp({ goal: 1 })
  const listener = jest.fn()
  app.store.subscribe(listener)
  app.drawLetter()
  expect(listener).toHaveBeenCalledTimes(1)
})
