import { createDailyProgress } from '@/domain/dailyProgress'
import { EMPTY_PROGRESS } from '@/domain/progress'
import { createFixture } from '../../../dev/fixtures/createFixture'
import { flushTasks, launchApp, TODAY } from '../support/launchApp'

const entries = createFixture('month', TODAY)
const createResetProgress = (goal) => ({
  ...EMPTY_PROGRESS,
  dailyHistory: [createDailyProgress(TODAY, goal)],
})

test('reset leaves only the row of today, at 0 of the current goal', async () => {
  const app = await launchApp({ entries })
  app.actions.setDailyGoal(25)
  await app.actions.resetProgress()
  expect(app.state.progress).toEqual(createResetProgress(25))
})

test('reset removes every key except settings, then writes the row of today', async () => {
  const app = await launchApp({ entries: [...entries, ['nazori:recovery:letterStats:0', '{']] })
  await app.actions.resetProgress()
  await flushTasks()
  expect([...app.storage.values.keys()]).toEqual(['nazori:settings', 'nazori:dailyProgress:2027'])
})

test('reset keeps the settings, including a change that is not yet written', async () => {
  const app = await launchApp({ entries })
  app.actions.updateSettings({ theme: 'dark' })
  const expected = app.state.settings
  await app.actions.resetProgress()
  await app.restart()
  expect(app.state.settings).toEqual(expected)
})

test('a slow pending write does not bring progress back', async () => {
  const app = await launchApp({ entries })
  jest.spyOn(app.storage, 'multiSet').mockImplementationOnce(async (pendingEntries) => {
    await new Promise((resolve) => setTimeout(resolve, 1000))
    await app.storage.multiSet(pendingEntries)
  })
  app.drawLetter()
  await flushTasks()
  void app.actions.resetProgress()
  await jest.advanceTimersByTimeAsync(1000)
  await app.restart()
  expect(app.state.progress).toEqual(createResetProgress(10))
})

test('the log after a reset holds only later attempts', async () => {
  const app = await launchApp({ entries })
  app.drawLetter()
  await app.actions.resetProgress()
  const { attempt } = app.drawLetter()
  await flushTasks()
  expect(app.readData('nazori:attempts:2027-05')).toEqual([attempt])
})

test('badges can be earned again after a reset', async () => {
  const app = await launchApp({ entries })
  await app.actions.resetProgress()
  app.drawLetter({ score: 70 })
  expect(app.state.toasts).toContainEqual({ kind: 'achievement', achievementId: 'firstLetter' })
})

test('reset makes a key with a newer format version writable again', async () => {
  const app = await launchApp({ entries: [...entries, ['nazori:letterStats', '{"version":2}']] })
  await app.actions.resetProgress()
  app.drawLetter()
  await app.restart()
  expect([app.state.readProblem, app.state.progress.letterStats.hira_a.timesDrawn]).toEqual([null, 1])
})

test.each(['getAllKeys', 'multiRemove'])('a failed %s is reported and keeps the progress', async (method) => {
  const app = await launchApp({ entries })
  const expected = app.state.progress
  app.shouldFail = (call) => call.method === method
  await app.actions.resetProgress()
  expect(app.getToastKinds()).toEqual(['resetFailed'])
  expect(app.state.progress).toBe(expected)
})

test('a removal that fails part of the way restores the totals in storage', async () => {
  const app = await launchApp({ entries })
  const expected = app.state.progress
  jest.spyOn(app.storage, 'multiRemove').mockImplementationOnce(async (keys) => {
    await app.storage.multiRemove(keys.slice(0, 3))
    throw new Error('Injected interruption of multiRemove')
  })
  await app.actions.resetProgress()
  await app.restart()
  expect(app.state.progress).toEqual(expected)
})

test('a reset confirms itself with a toast', async () => {
  const app = await launchApp({ goal: 10 })
  app.drawLetter()
  await app.actions.resetProgress()
  expect(app.getToastKinds()).toEqual(['resetDone'])
})
