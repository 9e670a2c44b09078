import { ATTEMPT_MODES } from '@/domain/attempt'
import { LETTERS } from '@/domain/letters'
import { createSeededRandom } from '../../dev/createSeededRandom'
import { flushTasks, launchApp } from './support/launchApp'

const SEEDS = Array.from({ length: 8 }, (_, index) => index + 1)
const STEP_COUNT = 200
const MILLISECONDS_PER_HOUR = 3_600_000
const TIME_ZONES = ['Europe/Sofia', 'America/Los_Angeles', 'Asia/Tokyo', 'Pacific/Honolulu', 'Asia/Kathmandu']
// en-CA formats dates as YYYY-MM-DD, independently of the app's own date code.
const DATE_FORMATS = Object.fromEntries(
  TIME_ZONES.map((timeZone) => [timeZone, new Intl.DateTimeFormat('en-CA', { timeZone })]),
)

/** Runs random operations on the app and on a model that only counts points per local date. */
async function createSimulation(seed) {
  // The start is shortly before the end of a month and a year, so both kinds of storage key change.
  const app = await launchApp({ goal: 10, now: '2027-12-29T09:00:00Z' })
  const { clock } = app.services
  const random = createSeededRandom(seed)
  const pickItem = (items) => items[Math.floor(random() * items.length)]
  const getToday = () => DATE_FORMATS[clock.getTimeZone()].format(clock.getNow())
  const expectedCounts = {}
  const addPoint = () => (expectedCounts[getToday()] = (expectedCounts[getToday()] ?? 0) + 1)

  const operations = {
    drawLetter() {
      app.drawLetter({ letterId: pickItem(LETTERS).id, mode: pickItem(ATTEMPT_MODES) })
      addPoint()
    },
    playFlashcards() {
      app.playFlashcards(pickItem([0, 7, 10]))
      addPoint()
    },
    changeGoal: () => app.actions.setDailyGoal(pickItem([1, 2, 3, 5, 50])),
    moveClock() {
      const hours = pickItem([-49, -20, -3, 1, 5, 11, 24, 60])
      clock.setNow(new Date(clock.getNow().getTime() + hours * MILLISECONDS_PER_HOUR))
    },
    changeZone: () => clock.setTimeZone(pickItem(TIME_ZONES)),
    resume: () => app.resume(),
    restart: () => app.restart(),
  }

  async function runStep() {
    await pickItem([...Object.values(operations), operations.drawLetter, operations.drawLetter])()
    await flushTasks()
  }

  return { app, expectedCounts, getToday, runStep }
}

function getRowCounts(app) {
  const rows = app.state.progress.dailyHistory.filter((row) => row.attemptsCount > 0)
  return Object.fromEntries(rows.map((row) => [row.localDate, row.attemptsCount]))
}

function getLogCounts(app) {
  const logKeys = [...app.storage.values.keys()].filter((key) => /:(attempts|flashcardRounds):/.test(key))
  const counts = {}
  for (const { localDate } of logKeys.flatMap(app.readData)) counts[localDate] = (counts[localDate] ?? 0) + 1
  return counts
}

describe.each(SEEDS)('seed %s', (seed) => {
  test('the count of each day equals its attempts plus its completed rounds', async () => {
    const { app, expectedCounts, runStep } = await createSimulation(seed)
    for (let step = 0; step < STEP_COUNT; step++) {
      await runStep()
      expect(getRowCounts(app)).toEqual(expectedCounts)
    }
    expect(getLogCounts(app)).toEqual(expectedCounts)
  })

  test('no row changes except the one for the current local date', async () => {
    const { app, getToday, runStep } = await createSimulation(seed)
    const isOtherDate = (row) => row.localDate !== getToday()
    for (let step = 0; step < STEP_COUNT; step++) {
      const previousRows = app.state.progress.dailyHistory
      await runStep()
      expect(app.state.progress.dailyHistory.filter(isOtherDate)).toEqual(previousRows.filter(isOtherDate))
    }
  })

  test('a row is met exactly when its count reaches its own goal', async () => {
    const { app, runStep } = await createSimulation(seed)
    const isInconsistent = (row) => row.goalMet !== row.attemptsCount >= row.goalAtThatDay
    for (let step = 0; step < STEP_COUNT; step++) {
      await runStep()
      expect(app.state.progress.dailyHistory.filter(isInconsistent)).toEqual([])
    }
  })
})
