import { createInstance, type i18n, type TFunction } from 'i18next'
import type { Language } from '@/domain/settings'
import { bg } from './bg'
import { en } from './en'

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en }
  }
}

function createI18n(language: Language, translation: typeof en): i18n {
  const instance = createInstance()
  void instance.init({
    lng: language,
    resources: { [language]: { translation } },
    initAsync: false,
    interpolation: { escapeValue: false },
  })
  return instance
}

/** One fixed instance per language, so screens, reminders and widgets share no mutable language. */
export const I18N_INSTANCES: Record<Language, i18n> = { en: createI18n('en', en), bg: createI18n('bg', bg) }

export function getTranslator(language: Language): TFunction {
  return I18N_INSTANCES[language].t
}
