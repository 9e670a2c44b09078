import { execFileSync } from 'node:child_process'
import { SAMPLE_RATE } from './samples'

const COMMON_OPTIONS = ['-v', 'error', '-y']
const RAW_FORMAT_OPTIONS = ['-f', 'f32le', '-ar', String(SAMPLE_RATE), '-ac', '1']
const AAC_OPTIONS = ['-c:a', 'aac', '-b:a', '96k', '-movflags', '+faststart']
/** Omits the encoder version, so that equal samples give equal files. */
const BITEXACT_OPTIONS = ['-fflags', '+bitexact', '-flags:a', '+bitexact']

/** Decodes `inputPath` and removes the frequencies below `highPassHz`. */
export function readSamples(inputPath: string, highPassHz: number): number[] {
  const filterOptions = ['-af', `highpass=f=${highPassHz}`]
  const output = execFileSync('ffmpeg', [
    ...COMMON_OPTIONS,
    '-i',
    inputPath,
    ...filterOptions,
    ...RAW_FORMAT_OPTIONS,
    '-',
  ])
  return Array.from(new Float32Array(Uint8Array.from(output).buffer))
}

export function writeAacFile(outputPath: string, samples: number[]): void {
  execFileSync(
    'ffmpeg',
    [...COMMON_OPTIONS, ...RAW_FORMAT_OPTIONS, '-i', '-', ...AAC_OPTIONS, ...BITEXACT_OPTIONS, outputPath],
    { input: Float32Array.from(samples) },
  )
}
