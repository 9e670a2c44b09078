import { lookAlikes } from './lookAlikes'
import { reminder } from './reminder'
import { widget } from './widget'

export const bg = { lookAlikes, reminder, widget }
