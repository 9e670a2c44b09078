import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { IconTile } from '@/components/IconTile'
import { OptionCard } from '@/components/OptionCard'
import { ThemedText } from '@/components/ThemedText'
import { LANGUAGES, THEME_SETTINGS } from '@/domain/settings'
import { getTranslator } from '@/i18n/translations'
import { useLearnerActions, useLearnerStore } from '@/providers/contexts'

const THEME_ICONS = { system: 'circle-half-stroke', light: 'sun', dark: 'moon' } as const

type OptionsProps = { onSelected?(): void }

/** Each language is named in itself. */
export function LanguageOptions({ onSelected }: OptionsProps) {
  const { updateSettings } = useLearnerActions()
  const selectedLanguage = useLearnerStore((state) => state.settings.language)
  return (
    <View role="radiogroup" className="gap-3">
      {LANGUAGES.map((language) => (
        <OptionCard
          key={language}
          title={getTranslator(language)('languageName')}
          leading={
            <View className="h-11 w-11 items-center justify-center rounded-[14px] bg-inset">
              <ThemedText weight="black" color="blue" maxScale={1}>
                {getTranslator(language)('languageCode')}
              </ThemedText>
            </View>
          }
          isSelected={language === selectedLanguage}
          onSelect={() => {
            updateSettings({ language })
            onSelected?.()
          }}
        />
      ))}
    </View>
  )
}

export function ThemeOptions({ onSelected }: OptionsProps) {
  const { t } = useTranslation()
  const { updateSettings } = useLearnerActions()
  const selectedTheme = useLearnerStore((state) => state.settings.theme)
  return (
    <View role="radiogroup" className="gap-3">
      {THEME_SETTINGS.map((theme) => (
        <OptionCard
          key={theme}
          title={t(`settings.themes.${theme}`)}
          leading={<IconTile icon={THEME_ICONS[theme]} tone="purple" />}
          isSelected={theme === selectedTheme}
          onSelect={() => {
            updateSettings({ theme })
            onSelected?.()
          }}
        />
      ))}
    </View>
  )
}
