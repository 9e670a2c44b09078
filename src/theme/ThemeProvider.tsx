import { vars } from 'nativewind'
import { createContext, use, useMemo, type PropsWithChildren } from 'react'
import { View } from 'react-native'
import { THEMES, type Colors, type Theme, type Tone } from './tokens'

/** A colour token, or a tone, which stands for its readable text colour. */
export type ColorName = keyof Colors | Tone

const ThemeContext = createContext(THEMES.light)

/** Gives `theme` to hooks and, as CSS variables, to class names. */
export function ThemeProvider({ theme, children }: PropsWithChildren<{ theme: Theme }>) {
  const variables = useMemo(
    () => vars(Object.fromEntries(Object.entries(theme.colors).map(([name, value]) => [`--${name}`, value]))),
    [theme],
  )
  return (
    <ThemeContext value={theme}>
      <View className="flex-1" style={variables}>
        {children}
      </View>
    </ThemeContext>
  )
}

export function useTheme(): Theme {
  return use(ThemeContext)
}

export function useColor(name: ColorName): string {
  const { colors, tones } = useTheme()
  return name in tones ? tones[name as Tone].text : colors[name as keyof Colors]
}
