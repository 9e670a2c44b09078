import { createLearnerStore } from '@/stores/createLearnerStore'
import { createFakeServices } from '../../dev/fakes/createFakeServices'

function createStore(reminderDays = [1, 3]) {
  const services = createFakeServices()
  const store = createLearnerStore(services)
  store.setState({ settings: { ...store.getState().settings, reminderDays } })
  return { services, getState: store.getState, actions: store.getState().actions }
}

test('turning the reminder on requests the permission', async () => {
  const { actions, getState } = createStore()
  await actions.setReminderOn(true)
  expect(getState().notificationPermission).toBe('granted')
})

test('turning the reminder off requests nothing', async () => {
  const { actions, services } = createStore()
  await actions.setReminderOn(false)
  expect(await services.reminders.getPermission()).toBe('undetermined')
})

test('the toggle stays on after a denial', async () => {
  const { actions, services, getState } = createStore()
  services.reminders.setPermission('denied')
  await actions.setReminderOn(true)
  expect(getState()).toMatchObject({ settings: { reminderOn: true }, notificationPermission: 'denied' })
})

test('a failed permission request is logged', async () => {
  const { actions, services } = createStore()
  const error = new Error('No activity')
  jest.spyOn(services.reminders, 'requestPermission').mockRejectedValue(error)
  await actions.setReminderOn(true)
  expect(services.logger.loggedErrors).toEqual([expect.objectContaining({ error })])
})

test('turning the reminder on with no weekday is refused with a message', async () => {
  const { actions, getState } = createStore([])
  await actions.setReminderOn(true)
  expect(getState()).toMatchObject({ settings: { reminderOn: false }, toasts: [{ kind: 'weekdayRequired' }] })
})

test('removing the last weekday is refused with a message', () => {
  const { actions, getState } = createStore([3])
  actions.toggleReminderDay(3)
  expect(getState()).toMatchObject({ settings: { reminderDays: [3] }, toasts: [{ kind: 'weekdayRequired' }] })
})

test('an added weekday keeps the list in ascending order', () => {
  const { actions, getState } = createStore([1, 3])
  actions.toggleReminderDay(0)
  expect(getState().settings.reminderDays).toEqual([0, 1, 3])
})
