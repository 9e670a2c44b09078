export const common = {
  languageName: 'English',
  languageCode: 'EN',
  common: {
    back: 'Back',
    cancel: 'Cancel',
    close: 'Close',
    continue: 'Continue',
    done: 'Done',
    tryAgain: 'Try again',
    aboutMinutes: 'About {{count}} min',
  },
  tabs: { index: 'Home', alphabets: 'Alphabets', stats: 'Stats', settings: 'Settings' },
  scripts: { all: 'All', hiragana: 'Hiragana', katakana: 'Katakana' },
  modes: {
    trace: 'Practice',
    memory: 'Memory',
    listening: 'Listening',
    review: 'Review',
    flashcards: 'Flashcards',
  },
  toasts: {
    achievement: { message: 'Achievement unlocked' },
    writeFailed: { title: 'Couldn’t save just now', message: 'Keep Nazori open and it will try again.' },
    resetDone: { title: 'Progress reset', message: 'A fresh page. Your settings are kept.' },
    resetFailed: { title: 'Couldn’t reset', message: 'Your progress is still here. Try again.' },
    weekdayRequired: { title: 'Keep at least one day', message: 'Choose another day before removing it.' },
  },
  readProblem: {
    title: 'Some saved data didn’t load',
    unavailable:
      'Your device couldn’t read it just now. Nothing was erased. You can keep practicing, and Nazori will add the rest back as soon as it can be read.',
    corrupt:
      'Part of it is damaged. Nazori kept a copy of that part and loaded everything else, so you can keep practicing.',
    newerFormat:
      'It was saved by a newer version of Nazori and has been left untouched. Update the app to see it again.',
  },
  notFound: {
    title: 'Nothing on this page',
    message: 'That link leads to no letter or screen.',
    action: 'Go to Home',
  },
  crash: { title: 'Something went wrong', message: 'This screen stopped working. Your progress is safe.' },
}
