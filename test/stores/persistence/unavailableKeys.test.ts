import { createFixture } from '../../../dev/fixtures/createFixture'
import { flushTasks, launchApp, TODAY } from '../support/launchApp'

const entries = createFixture('month', TODAY)
const failReadOf = (key) => (call) => call.method === 'getItem' && call.keys[0] === key
const failEveryRead = ({ method }) => method === 'getItem' || method === 'getAllKeys'

async function restoreStorage(app) {
  app.shouldFail = () => false
  await app.resume()
}

describe('after an I/O error on one key', () => {
  const launchWithoutStats = () => launchApp({ entries, shouldFail: failReadOf('nazori:letterStats') })

  test('the other keys load and the learner is told', async () => {
    const app = await launchWithoutStats()
    expect([app.state.readProblem, app.getStreak().current]).toEqual(['unavailable', 12])
  })

  test('the key is not written', async () => {
    const app = await launchWithoutStats()
    app.drawLetter()
    await flushTasks()
    expect(app.storage.values.get('nazori:letterStats')).toBe(new Map(entries).get('nazori:letterStats'))
  })

  test('the other keys are written', async () => {
    const app = await launchWithoutStats()
    app.drawLetter()
    await app.restart()
    expect(app.getTodayRow().attemptsCount).toBe(8)
  })

  test('a change to the key is reported as unsaved', async () => {
    const app = await launchWithoutStats()
    app.drawLetter()
    await flushTasks()
    expect(app.getToastKinds()).toContain('writeFailed')
  })

  test('a dismissed message does not return while the error lasts', async () => {
    const app = await launchWithoutStats()
    app.actions.dismissReadProblem()
    await app.resume()
    expect(app.state.readProblem).toBeNull()
  })

  test('the message is withdrawn when the key loads', async () => {
    const app = await launchWithoutStats()
    await restoreStorage(app)
    expect(app.state.readProblem).toBeNull()
  })

  test('a stat recorded meanwhile is added to the stored one', async () => {
    const app = await launchWithoutStats()
    const stored = app.readData('nazori:letterStats').hira_a
    app.drawLetter({ score: 40 })
    await restoreStorage(app)
    expect(app.readData('nazori:letterStats').hira_a).toMatchObject({
      timesDrawn: stored.timesDrawn + 1,
      scoreSum: stored.scoreSum + 40,
      bestScore: stored.bestScore,
      nextReviewDate: '2027-05-20',
    })
  })
})

test('unread achievements raise no toast again and get their dates back', async () => {
  const app = await launchApp({ entries, shouldFail: failReadOf('nazori:achievements') })
  const expected = app.readData('nazori:achievements')
  app.drawLetter({ score: 70 })
  await restoreStorage(app)
  expect(app.getToastKinds()).not.toContain('achievement')
  expect(app.state.progress.achievements).toEqual(expected)
})

test('a goal that the stored and the new points meet together is met after the merge', async () => {
  const app = await launchApp({ entries, shouldFail: failReadOf('nazori:dailyProgress:2027') })
  app.drawLetters(3)
  await restoreStorage(app)
  expect(app.getTodayRow()).toMatchObject({ attemptsCount: 10, goalMet: true })
})

test('earlier years load when the keys can be listed again', async () => {
  const app = await launchApp({
    entries: createFixture('month', '2027-01-03'),
    now: '2027-01-03T09:00:00Z',
    shouldFail: ({ method }) => method === 'getAllKeys',
  })
  expect([app.state.readProblem, app.getStreak().current]).toEqual(['unavailable', 3])
  await restoreStorage(app)
  expect([app.state.readProblem, app.getStreak().current]).toEqual([null, 12])
})

describe('with unread settings', () => {
  async function restartWithFailure(shouldFail) {
    const app = await launchApp({ goal: 25 })
    app.actions.updateSettings({ theme: 'dark', language: 'bg' })
    app.drawLetters(2)
    await flushTasks()
    const storedSettings = app.state.settings
    app.shouldFail = shouldFail
    await app.restart()
    return { app, storedSettings }
  }

  test('an existing learner is not sent to onboarding, even when nothing can be read', async () => {
    const { app } = await restartWithFailure(failEveryRead)
    expect(app.state.settings.onboarded).toBe(true)
  })

  test('the goal comes from the latest row', async () => {
    const { app } = await restartWithFailure(failReadOf('nazori:settings'))
    expect(app.state.settings.dailyGoal).toBe(25)
  })

  test('a history that loads before the settings keeps the goal of today', async () => {
    const { app } = await restartWithFailure(failEveryRead)
    app.shouldFail = failReadOf('nazori:settings')
    await app.resume()
    expect(app.getTodayRow()).toMatchObject({ attemptsCount: 2, goalAtThatDay: 25 })
  })

  test('the stored choices return, except one changed meanwhile', async () => {
    const { app, storedSettings } = await restartWithFailure(failReadOf('nazori:settings'))
    app.actions.updateSettings({ theme: 'light' })
    await restoreStorage(app)
    expect(app.readData('nazori:settings')).toEqual({ ...storedSettings, theme: 'light' })
  })

  test('practice under the default goal joins the stored row and its goal', async () => {
    const { app } = await restartWithFailure(failEveryRead)
    app.drawLetter()
    await restoreStorage(app)
    expect(app.getTodayRow()).toMatchObject({ attemptsCount: 3, goalAtThatDay: 25 })
  })

  test('a goal chosen meanwhile applies to the merged row', async () => {
    const { app } = await restartWithFailure(failEveryRead)
    app.actions.setDailyGoal(2)
    await restoreStorage(app)
    expect(app.getTodayRow()).toMatchObject({ attemptsCount: 2, goalAtThatDay: 2, goalMet: true })
  })
})
