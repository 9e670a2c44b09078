import { screen } from '@testing-library/react-native'
import { writeLetters } from '../support/learnerInput'
import { openTab, pressControl, renderApp } from '../support/renderApp'

test('check 9: a denied permission shows the banner, whose button opens the system settings', async () => {
  const { services } = await renderApp('/settings')
  services.reminders.setPermission('denied')
  await pressControl('Daily reminder', 'switch')
  expect(screen.getByRole('switch', { name: 'Daily reminder' })).toBeChecked()

  await pressControl('Open system settings')
  expect(services.system.openSettingsCount).toBe(1)
})

test('check 10: Bulgarian applies at once, and readings stay in romaji', async () => {
  await renderApp('/alphabets')
  await openTab('Settings')
  await pressControl('Language, English')
  await pressControl('Български', 'radio')
  expect(screen.getByRole('switch', { name: 'Напомняне' })).toBeOnTheScreen()

  await openTab('Азбуки')
  expect(screen.getByRole('button', { name: 'ka, Хирагана, още не е писана' })).toBeOnTheScreen()
})

// test/widgets carries the same snapshot on through the widget layouts.
test('check 11: an attempt updates the widget, whose letter matches Home', async () => {
  const { services } = await renderApp('/')
  await pressControl('Write 10 letters')
  await writeLetters(1)
  await pressControl('Close')

  const [snapshot] = services.widgets.getPublishedSnapshots()
  expect(snapshot).toMatchObject({ todayCount: 1, goal: 10, streak: 1 })
  expect(
    screen.getByRole('button', { name: new RegExp(`^Letter of the day: ${snapshot.reading},`) }),
  ).toBeOnTheScreen()
})
