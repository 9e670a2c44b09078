export const reminder = {
  channelName: 'Daily reminder',
  title: 'Letter of the day: {{glyph}} ({{reading}})',
  body: 'Got a minute? Write it by hand and get closer to today’s goal.',
}
