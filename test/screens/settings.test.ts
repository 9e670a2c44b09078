import { act, screen } from '@testing-library/react-native'
import { createFailingStorage } from '../../dev/fakes/createFailingStorage'
import { checkDrawing, getStrokes } from '../support/learnerInput'
import { advanceTime, createServices, openTab, pressControl, renderApp } from '../support/renderApp'

describe('onboarding', () => {
  test.each([
    ['bg', 'Това е Nazori'],
    ['de', 'Welcome to Nazori'],
  ])('device language %s opens with "%s"', async (languageCode, title) => {
    await renderApp('/', { fixture: null, languageCode })
    expect(screen.getByText(title)).toBeOnTheScreen()
  })

  test('any goal can be chosen, and onboarding does not return after a restart', async () => {
    const app = await renderApp('/', { fixture: null })
    await pressControl('Continue')
    await pressControl('Raise the goal')
    await pressControl('Continue')
    await pressControl('Not now')
    await app.restartApp()
    expect(screen.getByRole('button', { name: /^Daily goal: 0 of 11/ })).toBeOnTheScreen()
  })

  test('"Remind me" asks for permission and schedules the reminders', async () => {
    const { services } = await renderApp('/', { fixture: null })
    await pressControl('Continue')
    await pressControl('Continue')
    await pressControl('Remind me')
    expect(services.reminders.getScheduledReminders()).toHaveLength(8)
  })
})

describe('reminders', () => {
  test('removing the last weekday is refused with a message', async () => {
    await renderApp('/settings')
    await pressControl('Daily reminder', 'switch')
    for (const weekday of ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday']) {
      await pressControl(weekday, 'checkbox')
    }
    expect(screen.getByRole('checkbox', { name: 'Sunday' })).toBeChecked()
    expect(screen.getByText('Keep at least one day')).toBeOnTheScreen()
  })

  test('a picked time reschedules them', async () => {
    const TimePicker = jest.fn(() => null)
    const { services } = await renderApp('/settings', { services: { ...createServices(), TimePicker } })
    await pressControl('Daily reminder', 'switch')
    await pressControl('Time, 19:00')
    await act(async () => TimePicker.mock.lastCall[0].onConfirm('20:30'))
    await advanceTime()
    expect(services.reminders.getScheduledReminders()[0].time).toBe('20:30')
  })

  test('the banner goes when the permission is granted in the system settings', async () => {
    const { services } = await renderApp('/settings')
    services.reminders.setPermission('denied')
    await pressControl('Daily reminder', 'switch')
    services.reminders.setPermission('granted')
    await act(async () => services.system.emitForeground())
    await advanceTime()
    expect(screen.queryByRole('button', { name: 'Open system settings' })).toBeNull()
  })

  test('a tap opens Home from a screen above another tab', async () => {
    const app = await renderApp('/settings')
    await pressControl('About Nazori')
    await act(async () => app.services.system.emitReminderTap())
    await advanceTime()
    expect(app.getPathname()).toBe('/')
  })

  test('a tap opens Home from another tab', async () => {
    const app = await renderApp('/settings')
    await act(async () => app.services.system.emitReminderTap())
    await advanceTime()
    expect(app.getPathname()).toBe('/')
  })

  test('a tap closes an open sheet', async () => {
    const { services } = await renderApp('/settings')
    await pressControl('Reset progress')
    await act(async () => services.system.emitReminderTap())
    await advanceTime()
    expect(screen.queryByText('Reset all progress?', { includeHiddenElements: true })).toBeNull()
  })

  test('a tap that launches the app opens Home', async () => {
    const services = createServices()
    services.system.addReminderTapListener = (listener) => {
      listener()
      return () => {}
    }
    await renderApp('/', { services })
    expect(screen.getByText('Let’s begin')).toBeOnTheScreen()
  })
})

describe('Reset progress', () => {
  test('keeps everything when it is cancelled', async () => {
    const app = await renderApp('/settings', { fixture: 'beginner' })
    await pressControl('Reset progress')
    await pressControl('Keep my progress')
    expect(app.getStat('hira_a').timesDrawn).toBe(4)
  })

  test('returns Home to the first day when it is confirmed', async () => {
    await renderApp('/settings', { fixture: 'month' })
    await pressControl('Reset progress')
    await pressControl('Delete my progress')
    await openTab('Home')
    expect(screen.getByText('Let’s begin')).toBeOnTheScreen()
  })
})

describe('failures', () => {
  test('a failed write shows a message and keeps the attempt', async () => {
    const services = createServices({ fixture: 'month' })
    const app = await renderApp('/trace/kata_no', {
      services: { ...services, storage: createFailingStorage(services.storage) },
    })
    await checkDrawing([[...getStrokes('kata_no')[0]].reverse()])
    expect(screen.getByText('Couldn’t save just now')).toBeOnTheScreen()
    expect(app.getStat('kata_no').timesDrawn).toBe(1)
  })

  test('a corrupt value opens the app with a message', async () => {
    const services = createServices({ fixture: 'month' })
    const key = [...services.storage.values.keys()].find((name) => name.endsWith('letterStats'))
    services.storage.values.set(key, '{"version":1,"da')
    await renderApp('/', { services })
    expect(screen.getByText(/Nazori kept a copy/)).toBeOnTheScreen()
  })

  test.each(['/no-such-page', '/letter/hira_xx', '/trace/hira_xx'])(
    '%s offers the way to Home',
    async (url) => {
      const app = await renderApp(url)
      await pressControl('Go to Home')
      expect(app.getPathname()).toBe('/')
    },
  )

  test('a screen that crashes offers the way to Home', async () => {
    jest.spyOn(console, 'error').mockImplementation(() => {})
    const app = await renderApp('/settings')
    app.services.system.getAppVersion = () => {
      throw new Error('Render failure')
    }
    await pressControl('About Nazori')
    await pressControl('Go to Home')
    expect(screen.getByText('Let’s begin')).toBeOnTheScreen()
  })
})
