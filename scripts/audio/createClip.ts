import type { Utterance } from './getUtterance'
import {
  applyFades,
  getDurationSeconds,
  getPeakDb,
  normalizeLevel,
  padWithSilence,
  trimSilence,
} from './samples'
import { synthesizeSpeech, type Voice } from './synthesizeSpeech'

const LEVEL_DB = -18
const MAX_PEAK_DB = -1
const MIN_DURATION_SECONDS = 0.3
const MAX_DURATION_SECONDS = 0.5
const FADE_IN_SECONDS = 0.005
const FADE_OUT_SECONDS = 0.03
const LEADING_SILENCE_SECONDS = 0.015
const TRAILING_SILENCE_SECONDS = 0.045

function assertPhonemes({ text, expectedPhonemes }: Utterance, phonemes: string[]): void {
  if (phonemes.join() !== expectedPhonemes.join()) {
    throw new Error(`${text} has phonemes [${phonemes}], expected [${expectedPhonemes}]`)
  }
}

function assertNoClipping(text: string, samples: number[]): void {
  const peakDb = getPeakDb(samples)
  if (peakDb > MAX_PEAK_DB)
    throw new Error(`${text} peaks at ${peakDb} dBFS, expected at most ${MAX_PEAK_DB}`)
}

function assertDuration(text: string, samples: number[]): void {
  const seconds = getDurationSeconds(samples)
  if (seconds < MIN_DURATION_SECONDS || seconds > MAX_DURATION_SECONDS) {
    throw new Error(`${text} lasts ${seconds} s, expected ${MIN_DURATION_SECONDS} to ${MAX_DURATION_SECONDS}`)
  }
}

/** Synthesizes twice: the first pass measures how far the second has to stretch the syllable. */
function synthesizeUtterance(utterance: Utterance, voice: Voice): number[] {
  const { text, durationSeconds, onsetRangeDb } = utterance
  const unstretchedSamples = trimSilence(synthesizeSpeech(text, voice).samples, onsetRangeDb)
  const stretchFactor = durationSeconds / getDurationSeconds(unstretchedSamples)
  const { samples, phonemes } = synthesizeSpeech(text, voice, stretchFactor)
  assertPhonemes(utterance, phonemes)
  assertNoClipping(text, samples)
  return trimSilence(samples, onsetRangeDb)
}

export function createClip(utterance: Utterance, voice: Voice): number[] {
  const speech = applyFades(synthesizeUtterance(utterance, voice), FADE_IN_SECONDS, FADE_OUT_SECONDS)
  const clip = padWithSilence(
    normalizeLevel(speech, LEVEL_DB),
    LEADING_SILENCE_SECONDS,
    TRAILING_SILENCE_SECONDS,
  )
  assertNoClipping(utterance.text, clip)
  assertDuration(utterance.text, clip)
  return clip
}
