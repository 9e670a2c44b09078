export const stats = {
  stats: {
    weakest: 'Най-трудни букви',
    weakestEmpty: 'Щом напишеш няколко букви, тук ще виждаш кои имат нужда от упражнение.',
    columns: { letter: 'Буква', timesDrawn: 'Опити', best: 'Рекорд', average: 'Средно' },
    sortBy: 'Подреди по: {{column}}',
    ascending: '{{column}}, във възходящ ред',
    descending: '{{column}}, в низходящ ред',
  },
  achievements: {
    title: 'Постижения',
    unlockedCount: '{{unlockedCount}} от {{total}} отключени',
    unlockedOn: 'Отключено на {{date}}',
    locked: 'Заключено: {{status}}',
    items: {
      firstLetter: { title: 'Първа буква', condition: 'Напиши и провери първата си буква.' },
      attempts10: { title: '10 написани букви', condition: 'Напиши и провери 10 букви.' },
      attempts100: { title: '100 написани букви', condition: 'Напиши и провери 100 букви.' },
      attempts500: { title: '500 написани букви', condition: 'Напиши и провери 500 букви.' },
      perfectScore: { title: 'Чиста стотица', condition: 'Изкарай 100 на която и да е буква.' },
      firstReview: {
        title: 'Първи преговор',
        condition: 'Преговори по памет буква, на която е дошъл редът.',
      },
      firstGoal: { title: 'Първа цел', condition: 'Постигни дневната си цел.' },
      goals7: { title: '7 успешни дни', condition: 'Постигни целта си в които и да е 7 дни.' },
      goals30: { title: '30 успешни дни', condition: 'Постигни целта си в които и да е 30 дни.' },
      streak3: { title: '3 поредни дни', condition: 'Упражнявай се 3 дни поред.' },
      streak7: { title: '7 поредни дни', condition: 'Упражнявай се 7 дни поред.' },
      streak30: { title: '30 поредни дни', condition: 'Упражнявай се 30 дни поред.' },
      streak100: { title: '100 поредни дни', condition: 'Упражнявай се 100 дни поред.' },
      memoryPlayed: { title: 'Рунд по памет', condition: 'Завърши рунд на „Памет“.' },
      listeningPlayed: { title: 'Рунд по слух', condition: 'Завърши рунд на „Слушане“.' },
      flashcardsPlayed: { title: 'Рунд с карти', condition: 'Завърши рунд с карти.' },
      flashcardsPerfect: {
        title: '10/10 на карти',
        condition: 'Отговори вярно на всичките 10 карти в рунд.',
      },
      hiraganaMastered10: {
        title: '10 усвоени от хирагана',
        condition: 'Изкарай поне 85 на 10 букви от хирагана.',
      },
      hiraganaDrawn: {
        title: 'Написана хирагана',
        condition: 'Напиши поне веднъж всяка от 46-те букви на хирагана.',
      },
      hiraganaMastered46: {
        title: 'Усвоена хирагана',
        condition: 'Изкарай поне 85 на всичките 46 букви от хирагана.',
      },
      katakanaMastered10: {
        title: '10 усвоени от катакана',
        condition: 'Изкарай поне 85 на 10 букви от катакана.',
      },
      katakanaDrawn: {
        title: 'Написана катакана',
        condition: 'Напиши поне веднъж всяка от 46-те букви на катакана.',
      },
      katakanaMastered46: {
        title: 'Усвоена катакана',
        condition: 'Изкарай поне 85 на всичките 46 букви от катакана.',
      },
      allMastered: { title: 'И двете азбуки', condition: 'Изкарай поне 85 на всичките 92 букви.' },
    },
  },
}
