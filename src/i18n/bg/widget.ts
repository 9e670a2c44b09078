export const widget = {
  goal: 'от {{goal}}',
  streakShort_one: '{{count}} ден',
  streakShort_other: '{{count}} дни',
  streakLong_one: 'Серия от {{count}} ден',
  streakLong_other: 'Серия от {{count}} дни',
  letterTitle: 'Буква на деня',
  spokenProgress: 'Дневна цел: {{todayCount}} от {{goal}}',
  spokenLetter: {
    hiragana: 'Буква на деня: {{reading}}, хирагана',
    katakana: 'Буква на деня: {{reading}}, катакана',
  },
}
