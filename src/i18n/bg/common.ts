export const common = {
  languageName: 'Български',
  languageCode: 'БГ',
  common: {
    back: 'Назад',
    cancel: 'Отказ',
    close: 'Затвори',
    continue: 'Продължи',
    done: 'Готово',
    tryAgain: 'Опитай пак',
    aboutMinutes: 'Около {{count}} мин',
  },
  tabs: { index: 'Начало', alphabets: 'Азбуки', stats: 'Статистика', settings: 'Настройки' },
  scripts: { all: 'Всички', hiragana: 'Хирагана', katakana: 'Катакана' },
  modes: {
    trace: 'Упражнение',
    memory: 'Памет',
    listening: 'Слушане',
    review: 'Преговор',
    flashcards: 'Карти',
  },
  toasts: {
    achievement: { message: 'Ново постижение' },
    writeFailed: { title: 'Записът не успя', message: 'Не затваряй Nazori – ще опита пак.' },
    resetDone: { title: 'Напредъкът е нулиран', message: 'Чист лист. Настройките са запазени.' },
    resetFailed: { title: 'Нулирането не успя', message: 'Напредъкът ти е тук. Опитай пак.' },
    weekdayRequired: { title: 'Остави поне един ден', message: 'Без избран ден няма напомняне.' },
  },
  readProblem: {
    title: 'Част от данните не се заредиха',
    unavailable:
      'Устройството не успя да ги прочете. Нищо не е изтрито. Продължи да се упражняваш – Nazori ще ги върне веднага щом станат достъпни.',
    corrupt:
      'Част от записаното е повредена. Nazori запази нейно копие и зареди всичко останало, така че можеш да продължиш.',
    newerFormat:
      'Записани са от по-нова версия на Nazori и остават непокътнати. Обнови приложението, за да ги видиш отново.',
  },
  notFound: {
    title: 'Тук няма нищо',
    message: 'Тази връзка не води до буква или екран.',
    action: 'Към началото',
  },
  crash: { title: 'Нещо се обърка', message: 'Този екран спря да работи. Напредъкът ти е запазен.' },
}
