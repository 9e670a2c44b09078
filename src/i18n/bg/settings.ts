export const settings = {
  onboarding: {
    welcome: {
      title: 'Това е Nazori',
      message: 'Научи се да пишеш на ръка японските азбуки хирагана и катакана, черта по черта.',
    },
    goal: {
      title: 'По колко на ден?',
      message: 'Всяка написана буква и всеки рунд с карти носят по една точка.',
    },
    presets: { easy: 'Леко начало', steady: 'Умерено', serious: 'Сериозно' },
    perDay: '{{goal}} на ден',
    customGoal: 'Моя цел',
    reminder: {
      title: 'Да ти напомняме ли?',
      message: 'Напомнянето носи буквата на деня и не идва, ако целта вече е постигната.',
      accept: 'Напомняй ми',
      skip: 'Не сега',
    },
  },
  settings: {
    reminder: 'Напомняне',
    time: 'Час',
    timeTitle: 'Час на напомнянето',
    permissionDenied: 'Известията за Nazori са изключени и напомнянията не стигат до теб.',
    openSystemSettings: 'Към системните настройки',
    theme: 'Тема',
    themes: { system: 'Системна', light: 'Светла', dark: 'Тъмна' },
    language: 'Език',
    sound: 'Звук',
    reset: {
      label: 'Нулирай напредъка',
      title: 'Да нулираме ли напредъка?',
      message:
        'Резултатите, преговорите, историята на целта, серията и постиженията се изтриват завинаги. Настройките остават.',
      confirm: 'Изтрий напредъка',
      cancel: 'Отказ',
    },
  },
  about: {
    title: 'За Nazori',
    version: '„Писане по образец“ на японски · Версия {{version}}',
    privacyTitle: 'Поверителност',
    privacy:
      'Без профил, реклами и проследяване. Nazori не използва интернет и упражненията ти остават на това устройство.',
    creditTitles: { strokes: 'Ред на чертите', voice: 'Глас', font: 'Шрифт', icons: 'Икони' },
    credits: {
      strokes: 'По данни от KanjiVG, © Ulrich Apel, CC BY-SA 3.0 (creativecommons.org/licenses/by-sa/3.0).',
      voice:
        'Синтезиран с Open JTalk и HTS Voice „Mei“ (MMDAgent Project Team), © 2009–2013 Nagoya Institute of Technology, CC BY 3.0 (creativecommons.org/licenses/by/3.0).',
      font: 'Nunito, © 2014 The Nunito Project Authors, SIL OFL 1.1.',
      icons: 'Font Awesome Free, © 2024 Fonticons, Inc., SIL OFL 1.1.',
    },
  },
}
