import { ExpoRoot } from 'expo-router'
import * as SplashScreen from 'expo-splash-screen'
import type { Services } from '@/services/services'
import { createLearnerStore } from '@/stores/createLearnerStore'
import { startLearnerStore } from '@/stores/startLearnerStore'
import '../../global.css'
import { ApplicationRoot } from './ApplicationRoot'

const routeContext = require.context('../../app', true, /\.tsx$/)

/** Starts loading at once and returns the root component. The store lives as long as the process. */
export function createApp(services: Services, store = createLearnerStore(services)) {
  void SplashScreen.preventAutoHideAsync()
  void startLearnerStore(store, services)

  return function App() {
    return (
      <ApplicationRoot services={services} store={store}>
        <ExpoRoot context={routeContext} />
      </ApplicationRoot>
    )
  }
}
