import { DarkTheme, DefaultTheme, Stack, ThemeProvider, useRouter, useSegments } from 'expo-router'
import { useEffect } from 'react'
import { useReducedMotion } from 'react-native-reanimated'
import { TouchBlocker } from '@/components/DoubleTapGuard'
import { useLearnerStore, useServices } from '@/providers/contexts'
import { useTheme } from '@/theme/ThemeProvider'
import { CrashScreen } from './ErrorScreens'
import { ReadProblemSheet } from './ReadProblemSheet'
import { ToastHost } from './ToastHost'

/** iOS's back swipe would take strokes that start near the edge, so these turn it off. */
const PRACTICE_ROUTES = ['trace/[letterId]', 'session', 'review', 'memory', 'listening', 'flashcards']

/** Keeps a double tap that opens or closes a screen from pressing something on the next one. */
function NavigationTouchBlocker() {
  const [rootSegment] = useSegments()
  return <TouchBlocker key={rootSegment} />
}

export function RootNavigator() {
  // Unlike the imported router, this one accepts a call during the first render, as a cold start needs.
  const router = useRouter()
  const { system } = useServices()
  const { scheme, colors } = useTheme()
  const isOnboarded = useLearnerStore((state) => state.settings.onboarded)
  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme
  const animation = useReducedMotion() ? 'fade' : 'default'

  useEffect(() => system.addReminderTapListener(() => router.dismissTo('/')), [router, system])

  return (
    <ThemeProvider value={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.page } }}>
      <Stack screenOptions={{ headerShown: false, animation }} unstable_screenErrorBoundary={CrashScreen}>
        <Stack.Protected guard={isOnboarded}>
          <Stack.Screen name="(tabs)" />
          <Stack.Screen name="letter/[letterId]" />
          <Stack.Screen name="goal" />
          <Stack.Screen name="achievements" />
          <Stack.Screen name="about" />
          {PRACTICE_ROUTES.map((name) => (
            <Stack.Screen key={name} name={name} options={{ gestureEnabled: false }} />
          ))}
        </Stack.Protected>
        <Stack.Protected guard={!isOnboarded}>
          <Stack.Screen name="onboarding" />
        </Stack.Protected>
      </Stack>
      <NavigationTouchBlocker />
      <ToastHost />
      <ReadProblemSheet />
    </ThemeProvider>
  )
}
