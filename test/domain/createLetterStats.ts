import { LETTERS } from '@/domain/letters'
import { addAttemptToStat } from '@/domain/letterStats'
import { addDays } from '@/domain/localDate'

export const TODAY = '2027-05-19'

/** Each drawing is `[glyphs, score, daysAgo]`, and adds one attempt at each of the glyphs. */
export function createLetterStats(...drawings) {
  const letterStats = {}
  for (const [glyphs, score, daysAgo = 0] of drawings) {
    const localDate = addDays(TODAY, -daysAgo)
    for (const { id } of LETTERS.filter(({ glyph }) => glyphs.includes(glyph))) {
      const attempt = { letterId: id, score, localDate, createdAt: `${localDate}T09:00:00.000Z` }
      letterStats[id] = addAttemptToStat(letterStats[id], attempt)
    }
  }
  return letterStats
}

export const joinGlyphs = (letters) => letters.map(({ glyph }) => glyph).join('')
