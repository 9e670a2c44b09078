export const widget = {
  goal: 'of {{goal}}',
  streakShort_one: '{{count}} day',
  streakShort_other: '{{count}} days',
  streakLong_one: '{{count}}-day streak',
  streakLong_other: '{{count}}-day streak',
  letterTitle: 'Letter of the day',
  spokenProgress: 'Daily goal: {{todayCount}} of {{goal}}',
  spokenLetter: {
    hiragana: 'Letter of the day: {{reading}}, hiragana',
    katakana: 'Letter of the day: {{reading}}, katakana',
  },
}
