import { common } from './common'
import { games } from './games'
import { goal } from './goal'
import { lookAlikes } from './lookAlikes'
import { reminder } from './reminder'
import { settings } from './settings'
import { stats } from './stats'
import { widget } from './widget'
import { writing } from './writing'

export const en = {
  ...common,
  ...writing,
  ...goal,
  ...games,
  ...stats,
  ...settings,
  lookAlikes,
  reminder,
  widget,
}
