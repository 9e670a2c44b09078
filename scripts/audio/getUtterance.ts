import type { Letter } from '@/domain/letters'

export type Utterance = {
  text: string
  /** In Open JTalk's notation, where an upper-case vowel is devoiced and `N` is the moraic nasal. */
  expectedPhonemes: string[]
  durationSeconds: number
  /** How far below its loudest part the clip may start. */
  onsetRangeDb: number
}

const DURATION_SECONDS = 0.28
/** Frication takes a large part of these syllables, so their vowels need the extra time. */
const FRICATIVE_DURATION_SECONDS = 0.36
const FRICATIVE_PATTERN = /^(s|ts|ch)/

const CONSONANT_ONSET_RANGE_DB = 38
/** Cuts the aspiration noise before a bare vowel, which resembles /h/ once stretched. */
const VOWEL_ONSET_RANGE_DB = 10

/** Takes a katakana letter: Open JTalk reads hiragana は and へ as the particles "wa" and "e". */
export function getUtterance({ glyph, reading }: Letter): Utterance {
  // A single ン is too short to reach a steady nasal sound.
  if (reading === 'n') {
    return {
      text: 'ンー',
      expectedPhonemes: ['N', 'N'],
      durationSeconds: DURATION_SECONDS,
      onsetRangeDb: CONSONANT_ONSET_RANGE_DB,
    }
  }

  // Standard Japanese pronounces ヲ as "o".
  const consonant = reading === 'wo' ? '' : reading.slice(0, -1)
  const vowel = reading.slice(-1)
  return {
    text: glyph,
    expectedPhonemes: consonant ? [consonant, vowel] : [vowel],
    durationSeconds: FRICATIVE_PATTERN.test(reading) ? FRICATIVE_DURATION_SECONDS : DURATION_SECONDS,
    onsetRangeDb: consonant ? CONSONANT_ONSET_RANGE_DB : VOWEL_ONSET_RANGE_DB,
  }
}
