import { deviceStorage } from '@/services/deviceStorage'
import { selectTodayProgress } from '@/stores/selectors'
import { createFakeServices } from '../../dev/fakes/createFakeServices'
import { flushTasks, launchStore, submitAttempts } from '../support/launchStore'

// The library's own mock, which its documentation prescribes for Jest.
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
)

const launchOnDeviceStorage = () => launchStore({ ...createFakeServices(), storage: deviceStorage })

async function saveProgress() {
  const app = await launchOnDeviceStorage()
  app.actions.completeOnboarding(5)
  submitAttempts(app.store, 2)
  await flushTasks()
  return app
}

async function readTodayAfterRelaunch() {
  const { store } = await launchOnDeviceStorage()
  return selectTodayProgress(store.getState())
}

beforeEach(async () => {
  jest.useFakeTimers()
  await deviceStorage.multiRemove([...(await deviceStorage.getAllKeys())])
})

afterEach(() => jest.clearAllTimers())

test('progress and settings survive a relaunch', async () => {
  const { stopStore } = await saveProgress()
  stopStore()
  expect(await readTodayAfterRelaunch()).toMatchObject({ attemptsCount: 2, goalAtThatDay: 5 })
})

test('a reset removes the progress and keeps the settings', async () => {
  const { actions, stopStore } = await saveProgress()
  await actions.resetProgress()
  stopStore()
  expect(await readTodayAfterRelaunch()).toMatchObject({ attemptsCount: 0, goalAtThatDay: 5 })
})
