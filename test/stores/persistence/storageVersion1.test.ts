// storageVersion1.json is what format version 1 leaves on a phone. Never regenerate it: every later
// release must still open it.
import storedValues from '../../fixtures/storageVersion1.json'
import { flushTasks, launchApp } from '../support/launchApp'

const entries = Object.entries(storedValues).map(([key, value]) => [key, JSON.stringify(value)])
const launchVersion1 = () => launchApp({ entries, now: '2028-01-01T09:00:00Z' })

test('it opens without a message or a logged error', async () => {
  const app = await launchVersion1()
  expect([app.state.readProblem, app.state.toasts, app.services.logger.loggedErrors]).toEqual([null, [], []])
})

test('its settings load', async () => {
  expect((await launchVersion1()).state.settings).toEqual({
    dailyGoal: 20,
    reminderOn: true,
    reminderTime: '07:30',
    reminderDays: [1, 2, 3, 4, 5, 6],
    theme: 'dark',
    language: 'bg',
    soundOn: false,
    onboarded: true,
  })
})

test('its totals load', async () => {
  const getData = (name) => storedValues[`nazori:${name}`].data
  expect((await launchVersion1()).state.progress).toEqual({
    dailyHistory: [...getData('dailyProgress:2027'), ...getData('dailyProgress:2028')],
    letterStats: getData('letterStats'),
    gameStats: getData('gameStats'),
    achievements: getData('achievements'),
  })
})

test.each(['2027-12', '2028-01'])('new practice is appended to its logs of %s', async (month) => {
  const app = await launchVersion1()
  app.services.clock.setNow(`${month}-15T09:00:00Z`)
  app.drawLetter()
  app.playFlashcards()
  await flushTasks()
  for (const key of [`nazori:attempts:${month}`, `nazori:flashcardRounds:${month}`]) {
    expect(app.readData(key)).toEqual([...storedValues[key].data, expect.any(Object)])
  }
})
