export const settings = {
  onboarding: {
    welcome: {
      title: 'Welcome to Nazori',
      message: 'Learn to write hiragana and katakana, Japan’s two sound alphabets, stroke by stroke.',
    },
    goal: {
      title: 'How much a day?',
      message: 'Every letter you write and every flashcard round counts as one.',
    },
    presets: { easy: 'Easy start', steady: 'Steady', serious: 'Serious' },
    perDay: '{{goal}} a day',
    customGoal: 'My own goal',
    reminder: {
      title: 'Want a reminder?',
      message: 'It brings the letter of the day, and stays quiet once your goal is met.',
      accept: 'Remind me',
      skip: 'Not now',
    },
  },
  settings: {
    reminder: 'Daily reminder',
    time: 'Time',
    timeTitle: 'Reminder time',
    permissionDenied: 'Notifications are off for Nazori, so reminders can’t reach you.',
    openSystemSettings: 'Open system settings',
    theme: 'Theme',
    themes: { system: 'System', light: 'Light', dark: 'Dark' },
    language: 'Language',
    sound: 'Sound',
    reset: {
      label: 'Reset progress',
      title: 'Reset all progress?',
      message:
        'This deletes your scores, reviews, goal history, streak and achievements for good. Your settings stay.',
      confirm: 'Delete my progress',
      cancel: 'Keep my progress',
    },
  },
  about: {
    title: 'About Nazori',
    version: 'Japanese for “tracing” · Version {{version}}',
    privacyTitle: 'Private by design',
    privacy:
      'No account, no ads, no tracking. Nazori never goes online, and your practice stays on this device.',
    creditTitles: { strokes: 'Stroke order', voice: 'Voice', font: 'Typeface', icons: 'Icons' },
    credits: {
      strokes: 'Adapted from KanjiVG, © Ulrich Apel, CC BY-SA 3.0 (creativecommons.org/licenses/by-sa/3.0).',
      voice:
        'Synthesized with Open JTalk and the HTS Voice “Mei” (MMDAgent Project Team), © 2009–2013 Nagoya Institute of Technology, CC BY 3.0 (creativecommons.org/licenses/by/3.0).',
      font: 'Nunito, © 2014 The Nunito Project Authors, SIL OFL 1.1.',
      icons: 'Font Awesome Free, © 2024 Fonticons, Inc., SIL OFL 1.1.',
    },
  },
}
