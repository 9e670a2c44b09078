import { launchApp } from './support/launchApp'

async function advanceTime(app, milliseconds) {
  const { clock } = app.services
  clock.setNow(new Date(clock.getNow().getTime() + milliseconds))
  await jest.advanceTimersByTimeAsync(milliseconds)
}

test('today changes exactly at midnight while the app is open', async () => {
  const app = await launchApp({ now: '2027-05-19T23:59:42+03:00' })
  await advanceTime(app, 17_999)
  expect(app.state.today).toBe('2027-05-19')
  await advanceTime(app, 1)
  expect(app.state.today).toBe('2027-05-20')
})

test('today changes on return to the foreground', async () => {
  const app = await launchApp()
  await app.resume({ now: '2027-05-23T09:00:00Z' })
  expect(app.state.today).toBe('2027-05-23')
})

test('a zone change is seen within a minute while the app is open', async () => {
  const app = await launchApp({ now: '2027-05-19T06:00:00+03:00' })
  app.services.clock.setTimeZone('America/Los_Angeles')
  await advanceTime(app, 60_000)
  expect(app.state).toMatchObject({ today: '2027-05-18', timeZone: 'America/Los_Angeles' })
})

test('a minute within the same date does not update the store', async () => {
  const app = await launchApp()
  const listener = jest.fn()
  app.store.subscribe(listener)
  await advanceTime(app, 60_000)
  expect(listener).not.toHaveBeenCalled()
})

test('a new date writes no row until something is recorded', async () => {
  const app = await launchApp({ goal: 10 })
  await app.resume({ now: '2027-05-23T09:00:00Z' })
  expect(app.state.progress.dailyHistory).toHaveLength(1)
})

test('stopping the store leaves no timer, even after several returns to the foreground', async () => {
  const app = await launchApp()
  await app.resume()
  await app.resume()
  app.stop()
  expect(jest.getTimerCount()).toBe(0)
})
