import { LETTERS, type Letter } from './letters'
import { getDayNumber, type LocalDate } from './localDate'

/** MurmurHash3's 32-bit finalizer: adjacent days get unrelated values. */
function hashDate(localDate: LocalDate): number {
  let hash = getDayNumber(localDate)
  hash = Math.imul(hash ^ (hash >>> 16), 0x85ebca6b)
  hash = Math.imul(hash ^ (hash >>> 13), 0xc2b2ae35)
  return (hash ^ (hash >>> 16)) >>> 0
}

export function getLetterOfDay(localDate: LocalDate): Letter {
  return LETTERS[hashDate(localDate) % LETTERS.length]
}
