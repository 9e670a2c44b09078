import { lookAlikes } from './lookAlikes'
import { reminder } from './reminder'
import { widget } from './widget'

export const en = { lookAlikes, reminder, widget }
