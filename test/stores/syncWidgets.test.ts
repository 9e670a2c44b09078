import { getLetterOfDay } from '@/domain/letterOfDay'
import { createFakeServices } from '../../dev/fakes/createFakeServices'
import { flushTasks, launchStore, submitAttempts, submitFlashcardRound } from '../support/launchStore'

const TODAY = '2027-05-19'

async function launchWithGoal(dailyGoal = 10) {
  const services = createFakeServices()
  const app = await launchStore(services)
  app.actions.completeOnboarding(dailyGoal)
  await flushTasks()

  async function getSnapshot(dayOffset = 0) {
    await flushTasks()
    return services.widgets.getPublishedSnapshots()[dayOffset]
  }
  return { ...app, services, getSnapshot }
}

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.clearAllTimers())

test('a launch publishes 14 snapshots', async () => {
  const services = createFakeServices()
  await launchStore(services)
  expect(services.widgets.getPublishedSnapshots()).toHaveLength(14)
})

test('an attempt updates the progress and the streak', async () => {
  const { store, getSnapshot } = await launchWithGoal()
  submitAttempts(store, 1)
  expect(await getSnapshot()).toMatchObject({
    todayCount: 1,
    streak: 1,
    letterOfDayId: getLetterOfDay(TODAY).id,
  })
})

test('a flashcard round counts one point', async () => {
  const { store, getSnapshot } = await launchWithGoal()
  submitFlashcardRound(store)
  expect(await getSnapshot()).toMatchObject({ todayCount: 1, streak: 1 })
})

test('publishing does not run inside submitAttempt', async () => {
  const { store, services } = await launchWithGoal()
  submitAttempts(store, 1)
  expect(services.widgets.getPublishedSnapshots()[0].todayCount).toBe(0)
})

test('changes in one task are published once', async () => {
  const { store, services } = await launchWithGoal()
  const publishSnapshots = jest.spyOn(services.widgets, 'publishSnapshots')
  submitAttempts(store, 3)
  await flushTasks()
  expect(publishSnapshots).toHaveBeenCalledTimes(1)
})

test('a setting that the widgets do not show publishes nothing', async () => {
  const { actions, services } = await launchWithGoal()
  const publishSnapshots = jest.spyOn(services.widgets, 'publishSnapshots')
  actions.updateSettings({ soundOn: false })
  await flushTasks()
  expect(publishSnapshots).not.toHaveBeenCalled()
})

test('7/10 lowered to 5 is met', async () => {
  const { store, actions, getSnapshot } = await launchWithGoal(10)
  submitAttempts(store, 7)
  await flushTasks()
  actions.setDailyGoal(5)
  expect(await getSnapshot()).toMatchObject({ todayCount: 7, goal: 5, goalMet: true, goalFraction: 1 })
})

test('5/5 raised to 10 is not met', async () => {
  const { store, actions, getSnapshot } = await launchWithGoal(5)
  submitAttempts(store, 5)
  await flushTasks()
  actions.setDailyGoal(10)
  expect(await getSnapshot()).toMatchObject({ todayCount: 5, goal: 10, goalMet: false, goalFraction: 0.5 })
})

test('a new goal applies to the following dates', async () => {
  const { actions, getSnapshot } = await launchWithGoal(10)
  actions.setDailyGoal(20)
  expect(await getSnapshot(13)).toMatchObject({ goal: 20 })
})

test('an attempt checked at 00:01 counts for the new date', async () => {
  const { store, services, getSnapshot } = await launchWithGoal()
  submitAttempts(store, 3)
  services.clock.setNow('2027-05-20T00:01:00+03:00')
  submitAttempts(store, 1)
  expect(await getSnapshot()).toMatchObject({ localDate: '2027-05-20', todayCount: 1, streak: 2 })
})

test('a time-zone change that moves the date backwards starts from the new date', async () => {
  const { services, getSnapshot } = await launchWithGoal()
  services.clock.setTimeZone('Pacific/Honolulu')
  await jest.advanceTimersByTimeAsync(60_001)
  expect(await getSnapshot()).toMatchObject({ localDate: '2027-05-18' })
})

test('a reset clears the progress and the streak', async () => {
  const { store, actions, getSnapshot } = await launchWithGoal()
  submitAttempts(store, 3)
  await flushTasks()
  await actions.resetProgress()
  expect(await getSnapshot()).toMatchObject({ todayCount: 0, streak: 0 })
})

test.each([
  [
    'en',
    {
      goal: 'of 10',
      streakShort: '1 day',
      streakLong: '1-day streak',
      spokenProgress: 'Daily goal: 3 of 10',
    },
  ],
  [
    'bg',
    {
      goal: 'от 10',
      streakShort: '1 ден',
      streakLong: 'Серия от 1 ден',
      spokenProgress: 'Дневна цел: 3 от 10',
    },
  ],
] as const)('language %s translates the labels', async (language, expectedLabels) => {
  const { store, actions, getSnapshot } = await launchWithGoal()
  submitAttempts(store, 3)
  await flushTasks()
  actions.updateSettings({ language })
  expect((await getSnapshot()).labels).toMatchObject(expectedLabels)
})

test('each date has the labels of its own values', async () => {
  const { store, getSnapshot } = await launchWithGoal()
  submitAttempts(store, 3)
  const { reading, script } = getLetterOfDay('2027-05-21')
  expect((await getSnapshot(2)).labels).toMatchObject({
    streakShort: '0 days',
    spokenLetter: `Letter of the day: ${reading}, ${script}`,
  })
})

describe('a failed write', () => {
  const error = new Error('App group unavailable')

  async function launchWithFailedWrite() {
    const app = await launchWithGoal()
    app.services.widgets.setPublishError(error)
    submitAttempts(app.store, 1)
    await flushTasks()
    return app
  }

  test('is logged', async () => {
    const { services } = await launchWithFailedWrite()
    expect(services.logger.loggedErrors).toEqual([expect.objectContaining({ error })])
  })

  test('keeps the last snapshot', async () => {
    const { getSnapshot } = await launchWithFailedWrite()
    expect(await getSnapshot()).toMatchObject({ localDate: TODAY, todayCount: 0 })
  })

  test('is retried on foreground', async () => {
    const { services, getSnapshot } = await launchWithFailedWrite()
    services.widgets.setPublishError(null)
    services.system.emitForeground()
    expect(await getSnapshot()).toMatchObject({ todayCount: 1 })
  })
})
