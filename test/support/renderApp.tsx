import { act, screen, userEvent } from '@testing-library/react-native'
import { renderRouter } from 'expo-router/testing-library'
import { Profiler } from 'react'
import { Dimensions } from 'react-native'
import { DOUBLE_TAP_TIMEOUT_MS } from '@/components/DoubleTapGuard'
import { TAB_ROLE } from '@/features/navigation/TabNavigator'
import { ApplicationRoot } from '@/providers/ApplicationRoot'
import { createLearnerStore } from '@/stores/createLearnerStore'
import { startLearnerStore } from '@/stores/startLearnerStore'
import { createFakeServices } from '../../dev/fakes/createFakeServices'
import { createMemoryStorage } from '../../dev/fakes/createMemoryStorage'
import { createFixture } from '../../dev/fixtures/createFixture'

/** The local date of the fake clock's default time, a Wednesday. */
const TODAY = '2027-05-19'
const PHONE_WINDOW = { width: 390, height: 844, scale: 2, fontScale: 1 }
export const TABLET_WINDOW = { width: 820, height: 1180, scale: 2, fontScale: 1 }

beforeEach(() => void jest.useFakeTimers())
afterEach(() => void jest.clearAllTimers())

export const advanceTime = (milliseconds = 0) => act(() => jest.advanceTimersByTimeAsync(milliseconds))

/** Presses the control with this label, after the pause that tells a tap from a double tap. */
export async function pressControl(name, role = 'button') {
  await advanceTime(DOUBLE_TAP_TIMEOUT_MS)
  await userEvent.press(screen.getByRole(role, { name }))
  await advanceTime()
}

export const openTab = (name) => pressControl(name, TAB_ROLE)

/** `fixture: null` is a first launch. */
export function createServices({ fixture = 'empty', ...options } = {}) {
  const storage = createMemoryStorage(fixture ? createFixture(fixture, TODAY) : [])
  return { ...createFakeServices(options), storage }
}

/** Launches the whole app, with its real routes, on stand-ins. */
export async function renderApp(initialUrl = '/', { window = PHONE_WINDOW, services, ...options } = {}) {
  services ??= createServices(options)
  Dimensions.set({ window, screen: window })
  const store = createLearnerStore(services)
  const onRender = jest.fn()
  const wrapper = ({ children }) => (
    <ApplicationRoot services={services} store={store}>
      <Profiler id="app" onRender={onRender}>
        {children}
      </Profiler>
    </ApplicationRoot>
  )
  const view = await renderRouter('./app', { initialUrl, wrapper })
  const stopStore = await act(() => startLearnerStore(store, services))
  await advanceTime()

  return {
    services,
    onRender,
    getState: store.getState,
    getPathname: view.getPathname,
    getStat: (letterId) => store.getState().progress.letterStats[letterId],
    /** Closes the app and opens it again on the same storage. */
    async restartApp(url = '/') {
      await advanceTime()
      await view.unmount()
      stopStore()
      return renderApp(url, { window, services })
    },
  }
}
