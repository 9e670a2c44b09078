import { execFileSync } from 'node:child_process'
import { mkdtempSync, readFileSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { readSamples } from './ffmpeg'

export type Voice = { voicePath: string; dictionaryDirectory: string }
export type Speech = { samples: number[]; phonemes: string[] }

/** The voice's own frame period, in samples. */
const FRAME_PERIOD = 240
/** Unvoiced frames carry low-frequency noise. The voice's pitch stays above this cutoff. */
const HIGH_PASS_HZ = 150

const SYNTHESIS_OPTIONS = [
  // The default gain clips.
  ['-g', '-10'],
  // A lower speed lengthens vowels more than it lengthens the audible part of consonants.
  ['-r', '0.6'],
  // The default weights force a sentence's pitch and spectral variance into one syllable.
  ['-jf', '0.2'],
  ['-jm', '0.85'],
  // An isolated syllable is pitched high; two semitones lower, its harmonics define the vowel better.
  ['-fm', '-2'],
].flat()

/** Reads labels such as `0 3050000 xx^sil-k+a=sil/A:...`, whose current phoneme is `k`. */
function parsePhonemes(trace: string): string[] {
  return [...trace.matchAll(/^\d+ \d+ \w+\^\w+-(\w+)\+/gm)]
    .map((match) => match[1])
    .filter((phoneme) => phoneme !== 'sil')
}

/** `stretchFactor` multiplies the duration and leaves the pitch unchanged. */
export function synthesizeSpeech(text: string, voice: Voice, stretchFactor = 1): Speech {
  const temporaryDirectory = mkdtempSync(join(tmpdir(), 'nazori-audio-'))
  const wavePath = join(temporaryDirectory, 'speech.wav')
  const tracePath = join(temporaryDirectory, 'trace.txt')
  const options = [
    ['-m', voice.voicePath],
    ['-x', voice.dictionaryDirectory],
    ['-p', String(Math.round(FRAME_PERIOD * stretchFactor))],
    ['-ow', wavePath],
    ['-ot', tracePath],
  ].flat()
  try {
    execFileSync('open_jtalk', [...SYNTHESIS_OPTIONS, ...options], { input: text })
    return {
      samples: readSamples(wavePath, HIGH_PASS_HZ),
      phonemes: parsePhonemes(readFileSync(tracePath, 'utf8')),
    }
  } finally {
    rmSync(temporaryDirectory, { recursive: true })
  }
}
