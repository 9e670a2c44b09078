export const reminder = {}
