import { getLetterOfDay } from '@/domain/letterOfDay'
import { listDates } from '@/domain/localDate'
import type { NotificationPermission } from '@/services/services'
import { createFailingStorage } from '../../dev/fakes/createFailingStorage'
import { createFakeServices } from '../../dev/fakes/createFakeServices'
import { flushTasks, launchStore, submitAttempts, submitFlashcardRound } from '../support/launchStore'

const TODAY = '2027-05-19'
const TOMORROW = '2027-05-20'
const ALL_DATES = listDates(TODAY, 8)
const DATES_WITHOUT_TODAY = listDates(TOMORROW, 7)

async function launchWithReminder({ dailyGoal = 5, permission = 'granted' as NotificationPermission } = {}) {
  const services = createFakeServices()
  services.reminders.setPermission(permission)
  const app = await launchStore(services)
  app.actions.completeOnboarding(dailyGoal)
  await app.actions.setReminderOn(true)
  await flushTasks()

  async function getReminders() {
    await flushTasks()
    return services.reminders.getScheduledReminders()
  }
  const getDates = async () => (await getReminders()).map(({ localDate }) => localDate)
  return { ...app, services, getReminders, getDates }
}

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.clearAllTimers())

describe('settings', () => {
  test('turning the reminder on schedules today and the next 7 days', async () => {
    const { getDates } = await launchWithReminder()
    expect(await getDates()).toEqual(ALL_DATES)
  })

  test('a reminder has the weekday, time and letter of its date', async () => {
    const { getReminders } = await launchWithReminder()
    const { id, glyph, reading } = getLetterOfDay(TOMORROW)
    expect((await getReminders())[1]).toMatchObject({
      weekday: 4,
      time: '19:00',
      triggerAt: new Date('2027-05-20T16:00:00Z'),
      letterId: id,
      title: `Letter of the day: ${glyph} (${reading})`,
    })
  })

  test('turning the reminder off cancels every date', async () => {
    const { actions, getDates } = await launchWithReminder()
    await actions.setReminderOn(false)
    expect(await getDates()).toEqual([])
  })

  test('a new time moves the reminders', async () => {
    const { actions, getReminders } = await launchWithReminder()
    actions.updateSettings({ reminderTime: '20:15' })
    expect((await getReminders())[0].triggerAt).toEqual(new Date('2027-05-19T17:15:00Z'))
  })

  test('removing a weekday cancels its dates', async () => {
    const { actions, getDates } = await launchWithReminder()
    actions.toggleReminderDay(3)
    expect(await getDates()).toEqual(listDates(TOMORROW, 6))
  })

  test('Bulgarian translates the text and keeps the reading in romaji', async () => {
    const { actions, getReminders } = await launchWithReminder()
    const { glyph, reading } = getLetterOfDay(TODAY)
    actions.updateSettings({ language: 'bg' })
    expect((await getReminders())[0]).toMatchObject({
      title: `Буква на деня: ${glyph} (${reading})`,
      channelName: 'Ежедневно напомняне',
    })
  })

  test('changes made while scheduling is under way leave one reminder per date, at the last time', async () => {
    const { actions, getReminders } = await launchWithReminder()
    for (const reminderTime of ['20:00', '20:30', '21:00', '21:30']) {
      actions.updateSettings({ reminderTime })
      await Promise.resolve()
    }
    expect((await getReminders()).map(({ localDate, time }) => `${localDate} ${time}`)).toEqual(
      ALL_DATES.map((localDate) => `${localDate} 21:30`),
    )
  })
})

describe('daily goal', () => {
  test('an attempt below the goal makes no call to the scheduler', async () => {
    const { store, services } = await launchWithReminder()
    const methodNames = ['scheduleWeekly', 'cancel', 'cancelAll', 'getPermission'] as const
    const spies = methodNames.map((name) => jest.spyOn(services.reminders, name))
    submitAttempts(store, 1)
    await flushTasks()
    for (const spy of spies) expect(spy).not.toHaveBeenCalled()
  })

  test('meeting the goal cancels only today', async () => {
    const { store, getDates } = await launchWithReminder()
    submitAttempts(store, 5)
    expect(await getDates()).toEqual(DATES_WITHOUT_TODAY)
  })

  test('a flashcard round that meets the goal cancels today', async () => {
    const { store, getDates } = await launchWithReminder({ dailyGoal: 1 })
    submitFlashcardRound(store)
    expect(await getDates()).toEqual(DATES_WITHOUT_TODAY)
  })

  test('7/10 lowered to 5 cancels today', async () => {
    const { store, actions, getDates } = await launchWithReminder({ dailyGoal: 10 })
    submitAttempts(store, 7)
    actions.setDailyGoal(5)
    expect(await getDates()).toEqual(DATES_WITHOUT_TODAY)
  })

  test('5/5 raised to 10 restores a reminder that is still ahead', async () => {
    const { store, actions, getDates } = await launchWithReminder()
    submitAttempts(store, 5)
    await flushTasks()
    actions.setDailyGoal(10)
    expect(await getDates()).toEqual(ALL_DATES)
  })

  test('5/5 raised to 10 does not restore a reminder whose time has passed', async () => {
    const { store, actions, services, getDates } = await launchWithReminder()
    submitAttempts(store, 5)
    services.clock.setNow('2027-05-19T19:30:00+03:00')
    actions.setDailyGoal(10)
    expect(await getDates()).toEqual(DATES_WITHOUT_TODAY)
  })

  test('a goal met at 00:01 cancels the reminder of the new date', async () => {
    const { store, services, getDates } = await launchWithReminder({ dailyGoal: 1 })
    services.clock.setNow('2027-05-20T00:01:00+03:00')
    submitAttempts(store, 1)
    expect(await getDates()).toEqual(listDates('2027-05-21', 7))
  })

  test('a met goal on the only weekday leaves next week pending', async () => {
    const { store, actions, getDates } = await launchWithReminder()
    for (const weekday of [0, 1, 2, 4, 5, 6]) actions.toggleReminderDay(weekday)
    submitAttempts(store, 5)
    expect(await getDates()).toEqual(['2027-05-26'])
  })

  test('a reset restores the reminder that a met goal cancelled', async () => {
    const { store, actions, getDates } = await launchWithReminder()
    submitAttempts(store, 5)
    await actions.resetProgress()
    expect(await getDates()).toEqual(ALL_DATES)
  })
})

describe('launch, foreground and clock', () => {
  test('a launch replaces the reminders of the previous one', async () => {
    const { services, stopStore, getDates } = await launchWithReminder()
    stopStore()
    services.clock.setNow('2027-05-22T09:00:00Z')
    await launchStore(services)
    expect(await getDates()).toEqual(listDates('2027-05-22', 8))
  })

  test('a launch after the goal was met leaves today out', async () => {
    const { store, services, stopStore, getDates } = await launchWithReminder()
    submitAttempts(store, 5)
    await flushTasks()
    stopStore()
    await launchStore(services)
    expect(await getDates()).toEqual(DATES_WITHOUT_TODAY)
  })

  test('midnight with the app open extends the plan by a day', async () => {
    const { services, getDates } = await launchWithReminder()
    services.clock.setNow('2027-05-20T00:00:00+03:00')
    await jest.advanceTimersByTimeAsync(60_000)
    expect(await getDates()).toEqual(listDates(TOMORROW, 8))
  })

  test('a time-zone change moves the reminders to 19:00 in the new zone', async () => {
    const { services, getReminders } = await launchWithReminder()
    services.clock.setTimeZone('Asia/Tokyo')
    services.system.emitForeground()
    expect((await getReminders()).map(({ triggerAt }) => triggerAt)).toEqual(
      ALL_DATES.map((localDate) => new Date(`${localDate}T19:00:00+09:00`)),
    )
  })

  test('a stopped store schedules nothing further', async () => {
    const { actions, stopStore, getDates } = await launchWithReminder()
    stopStore()
    actions.toggleReminderDay(3)
    expect(await getDates()).toEqual(ALL_DATES)
  })
})

describe('permission', () => {
  test('a launch reads the permission without requesting it', async () => {
    const { store } = await launchStore(createFakeServices())
    expect(store.getState().notificationPermission).toBe('undetermined')
  })

  test('a denied permission schedules nothing', async () => {
    const { getDates } = await launchWithReminder({ permission: 'denied' })
    expect(await getDates()).toEqual([])
  })

  test('granting it in the system settings schedules on foreground', async () => {
    const { services, getDates } = await launchWithReminder({ permission: 'denied' })
    services.reminders.setPermission('granted')
    services.system.emitForeground()
    expect(await getDates()).toEqual(ALL_DATES)
  })

  test('revoking it in the system settings reaches the store on foreground', async () => {
    const { store, services } = await launchWithReminder()
    services.reminders.setPermission('denied')
    services.system.emitForeground()
    await flushTasks()
    expect(store.getState().notificationPermission).toBe('denied')
  })

  test('a refusal stays denied when Android would allow another request', async () => {
    const { store, services } = await launchWithReminder({ permission: 'denied' })
    services.reminders.setPermission('undetermined')
    services.system.emitForeground()
    await flushTasks()
    expect(store.getState().notificationPermission).toBe('denied')
  })
})

describe('a scheduling error', () => {
  const error = new Error('Alarm limit reached')

  async function launchWithFailedScheduling() {
    const app = await launchWithReminder()
    app.services.reminders.setSchedulingError(error)
    app.actions.updateSettings({ reminderTime: '20:00' })
    await flushTasks()
    return app
  }

  test('is logged', async () => {
    const { services } = await launchWithFailedScheduling()
    expect(services.logger.loggedErrors[0]).toEqual({
      message: `Scheduling the reminder for ${TODAY} failed`,
      error,
    })
  })

  test('keeps the toggle on', async () => {
    const { store } = await launchWithFailedScheduling()
    expect(store.getState().settings.reminderOn).toBe(true)
  })

  test('is retried at the next launch', async () => {
    const { services, stopStore, getDates } = await launchWithFailedScheduling()
    stopStore()
    services.reminders.setSchedulingError(null)
    await launchStore(services)
    expect(await getDates()).toEqual(ALL_DATES)
  })

  test('on one date does not affect the others', async () => {
    const { actions, services, getDates } = await launchWithReminder()
    jest.spyOn(services.reminders, 'scheduleWeekly').mockRejectedValueOnce(error)
    actions.updateSettings({ reminderTime: '20:00' })
    expect(await getDates()).toEqual(DATES_WITHOUT_TODAY)
  })

  test('in cancelAll does not block the next change', async () => {
    const { actions, services, getDates } = await launchWithReminder()
    jest.spyOn(services.reminders, 'cancelAll').mockRejectedValueOnce(error)
    actions.updateSettings({ reminderTime: '20:00' })
    await actions.setReminderOn(false)
    expect(await getDates()).toEqual([])
  })
})

test('a launch that cannot read the settings keeps the pending reminders', async () => {
  const { services, stopStore, getDates } = await launchWithReminder()
  stopStore()
  const storage = createFailingStorage(services.storage, ({ method }) => method === 'getItem')
  await launchStore({ ...services, storage })
  expect(await getDates()).toEqual(ALL_DATES)
})
