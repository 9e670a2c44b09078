export const reminder = {
  channelName: 'Ежедневно напомняне',
  title: 'Буква на деня: {{glyph}} ({{reading}})',
  body: 'Имаш ли минутка? Напиши я на ръка и се доближи до днешната цел.',
}
