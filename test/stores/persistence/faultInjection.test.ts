import { createSeededRandom } from '../../../dev/createSeededRandom'
import { isWriteCall } from '../../../dev/fakes/createFailingStorage'
import { createFixture } from '../../../dev/fixtures/createFixture'
import { flushTasks, launchApp } from '../support/launchApp'

// The history and the steps cross New Year, so they involve two keys of each sharded entity.
const LAUNCH_OPTIONS = { entries: createFixture('month', '2028-01-01'), now: '2028-01-01T09:00:00Z' }
const SEEDS = Array.from({ length: 40 }, (_, index) => index + 1)

const STEPS = [
  (app) => app.drawLetter(),
  (app) => app.playFlashcards(10),
  (app) => app.actions.setDailyGoal(12),
  (app) => app.actions.completeWritingRound('listening'),
  (app) => {
    app.services.clock.setNow('2027-12-31T09:00:00Z')
    app.drawLetter({ letterId: 'kata_a', score: 55 })
  },
  (app) => app.playFlashcards(3),
  (app) => app.actions.updateSettings({ theme: 'dark' }),
]

async function runSteps(shouldFail, steps = STEPS) {
  const app = await launchApp({ ...LAUNCH_OPTIONS, shouldFail })
  for (const runStep of steps) {
    runStep(app)
    await flushTasks()
  }
  return app
}

/** Everything stored, less the unlock times: a badge is earned when its totals can be read. */
function getStoredData(app) {
  const data = Object.fromEntries([...app.storage.values.keys()].map((key) => [key, app.readData(key)]))
  return { ...data, 'nazori:achievements': Object.keys(data['nazori:achievements']).sort() }
}

async function restoreStorage(app) {
  app.shouldFail = () => false
  await app.resume({ now: LAUNCH_OPTIONS.now })
}

test('failing each storage call in turn loses nothing once storage works again', async () => {
  const faultlessApp = await runSteps(() => false)
  const expected = getStoredData(faultlessApp)
  for (let failingIndex = 0; failingIndex < faultlessApp.storageCalls.length; failingIndex++) {
    let callIndex = 0
    const app = await runSteps(() => callIndex++ === failingIndex)
    await restoreStorage(app)
    expect(app.services.logger.loggedErrors).toHaveLength(1)
    expect({ failingIndex, data: getStoredData(app) }).toEqual({ failingIndex, data: expected })
  }
})

test.each(SEEDS)(
  'failing most calls at random loses nothing once storage works again (seed %s)',
  async (seed) => {
    const expected = getStoredData(await runSteps(() => false))
    const random = createSeededRandom(seed)
    const app = await runSteps(() => random() < 0.7)
    await restoreStorage(app)
    expect(getStoredData(app)).toEqual(expected)
  },
)

describe.each(STEPS.map((_, index) => index))(
  'when the multiSet of step %s stores only some entries',
  (stepIndex) => {
    /** Runs the step once for each subset of its entries, because iOS stores them one by one. */
    async function* interruptStep() {
      const completedApp = await runSteps(() => false, STEPS.slice(0, stepIndex + 1))
      const { keys } = completedApp.storageCalls.filter(isWriteCall).at(-1)
      for (let subsetMask = 0; subsetMask < 2 ** keys.length; subsetMask++) {
        const app = await runSteps(() => false, STEPS.slice(0, stepIndex))
        const savedPractice = countPractice(app)
        jest.spyOn(app.storage, 'multiSet').mockImplementationOnce(async (entries) => {
          await app.storage.multiSet(entries.filter((_, index) => subsetMask & (1 << index)))
          throw new Error('Injected interruption of multiSet')
        })
        STEPS[stepIndex](app)
        await flushTasks()
        yield { app, completedApp, savedPractice }
      }
    }

    test('a restart opens without a message and with all practice saved before', async () => {
      for await (const { app, savedPractice } of interruptStep()) {
        await app.restart()
        const practice = countPractice(app)
        const reducedNames = Object.keys(savedPractice).filter(
          (name) => !(practice[name] >= savedPractice[name]),
        )
        expect({ readProblem: app.state.readProblem, reducedNames }).toEqual({
          readProblem: null,
          reducedNames: [],
        })
      }
    })

    test('a retry stores the change exactly once', async () => {
      for await (const { app, completedApp } of interruptStep()) {
        await app.resume()
        expect(app.storage.values).toEqual(completedApp.storage.values)
      }
    })
  },
)

/** Returns every count that practice only ever raises, by name. */
function countPractice(app) {
  const { dailyHistory, letterStats, gameStats, achievements } = app.state.progress
  const logKeys = [...app.storage.values.keys()].filter((key) => /\d{4}-\d\d$/.test(key))
  return Object.fromEntries([
    ...dailyHistory.map((row) => [row.localDate, row.attemptsCount]),
    ...Object.values(letterStats).map((stat) => [stat.letterId, stat.timesDrawn]),
    ...Object.entries(gameStats.completedRounds),
    ...Object.keys(achievements).map((id) => [id, 1]),
    ...logKeys.map((key) => [key, app.readData(key).length]),
  ])
}
