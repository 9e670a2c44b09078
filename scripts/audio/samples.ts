// Operations on mono samples in the range -1 to 1.

export const SAMPLE_RATE = 48000

const WINDOW_LENGTH = SAMPLE_RATE * 0.005
/** Trailing windows further below the loudest one count as silence. */
const DECAY_RANGE_DB = 38
/** Only windows this near to the loudest one count towards the level, so a quiet consonant does not. */
const LEVEL_RANGE_DB = 15

const convertToAmplitude = (decibels: number) => 10 ** (decibels / 20)
const convertToDecibels = (amplitude: number) => 20 * Math.log10(amplitude)
const getRms = (values: number[]) => Math.hypot(...values) / Math.sqrt(values.length)

function getWindowRmsValues(samples: number[]): number[] {
  return Array.from({ length: Math.floor(samples.length / WINDOW_LENGTH) }, (_, index) =>
    getRms(samples.slice(index * WINDOW_LENGTH, (index + 1) * WINDOW_LENGTH)),
  )
}

export function getDurationSeconds(samples: number[]): number {
  return samples.length / SAMPLE_RATE
}

export function getPeakDb(samples: number[]): number {
  return convertToDecibels(samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0))
}

/** The result starts at the first window within `onsetRangeDb` of the loudest one. */
export function trimSilence(samples: number[], onsetRangeDb: number): number[] {
  const rmsValues = getWindowRmsValues(samples)
  const maxRms = Math.max(...rmsValues)
  const startIndex = rmsValues.findIndex((rms) => rms >= maxRms * convertToAmplitude(-onsetRangeDb))
  const endIndex = rmsValues.findLastIndex((rms) => rms >= maxRms * convertToAmplitude(-DECAY_RANGE_DB)) + 1
  return samples.slice(startIndex * WINDOW_LENGTH, endIndex * WINDOW_LENGTH)
}

/** Applies the constant gain that brings the RMS level to `levelDb` dBFS. */
export function normalizeLevel(samples: number[], levelDb: number): number[] {
  const rmsValues = getWindowRmsValues(samples)
  const threshold = Math.max(...rmsValues) * convertToAmplitude(-LEVEL_RANGE_DB)
  const gain = convertToAmplitude(levelDb) / getRms(rmsValues.filter((rms) => rms >= threshold))
  return samples.map((sample) => sample * gain)
}

export function applyFades(samples: number[], fadeInSeconds: number, fadeOutSeconds: number): number[] {
  return samples.map((sample, index) => {
    const fadeInGain = index / (fadeInSeconds * SAMPLE_RATE)
    const fadeOutGain = (samples.length - 1 - index) / (fadeOutSeconds * SAMPLE_RATE)
    return sample * Math.min(1, fadeInGain, fadeOutGain)
  })
}

export function padWithSilence(samples: number[], leadingSeconds: number, trailingSeconds: number): number[] {
  const createSilence = (seconds: number) => new Array<number>(Math.round(seconds * SAMPLE_RATE)).fill(0)
  return [...createSilence(leadingSeconds), ...samples, ...createSilence(trailingSeconds)]
}
