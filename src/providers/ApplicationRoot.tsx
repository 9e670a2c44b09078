import { Nunito_700Bold } from '@expo-google-fonts/nunito/700Bold'
import { Nunito_900Black } from '@expo-google-fonts/nunito/900Black'
import { useFonts } from 'expo-font'
import * as SplashScreen from 'expo-splash-screen'
import { StatusBar } from 'expo-status-bar'
import { colorScheme } from 'nativewind'
import { useEffect, useMemo, type PropsWithChildren } from 'react'
import { I18nextProvider } from 'react-i18next'
import { useColorScheme, View } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { useStore } from 'zustand'
import { SolidIcon } from '@/components/Icon'
import { PaperTile } from '@/components/PaperTile'
import { getLetter } from '@/domain/letters'
import { I18N_INSTANCES } from '@/i18n/translations'
import type { Services } from '@/services/services'
import type { LearnerStore } from '@/stores/learnerState'
import { ThemeProvider } from '@/theme/ThemeProvider'
import { THEMES } from '@/theme/tokens'
import { ApplicationContext } from './contexts'

const FONT_SOURCES = { Nunito_700Bold, Nunito_900Black, ...SolidIcon.font }

type ApplicationRootProps = PropsWithChildren<{ services: Services; store: LearnerStore }>

export function ApplicationRoot({ services, store, children }: ApplicationRootProps) {
  const application = useMemo(() => ({ services, store }), [services, store])
  const isLoaded = useStore(store, (state) => state.isLoaded)
  const language = useStore(store, (state) => state.settings.language)
  const themeSetting = useStore(store, (state) => state.settings.theme)
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light'
  const theme = THEMES[themeSetting === 'system' ? systemScheme : themeSetting]
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES)
  const isReady = isLoaded && (areFontsLoaded || fontError !== null)

  // Native controls, such as the time picker, follow the app's theme through this call.
  useEffect(() => colorScheme.set(themeSetting), [themeSetting])

  useEffect(() => {
    if (isReady) SplashScreen.hide()
  }, [isReady])

  return (
    <ApplicationContext value={application}>
      <I18nextProvider i18n={I18N_INSTANCES[language]}>
        <GestureHandlerRootView style={{ flex: 1 }}>
          <ThemeProvider theme={theme}>
            <StatusBar style={theme.scheme === 'dark' ? 'light' : 'dark'} />
            {isReady ? (
              children
            ) : (
              <View testID="loading" className="flex-1 items-center justify-center bg-page">
                <PaperTile letter={getLetter('hira_na')} size={128} />
              </View>
            )}
          </ThemeProvider>
        </GestureHandlerRootView>
      </I18nextProvider>
    </ApplicationContext>
  )
}
