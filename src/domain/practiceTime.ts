/** A beginner's pace: watch, write and read the result. */
const SECONDS_PER_LETTER = 24

export function estimateMinutes(letterCount: number): number {
  return Math.ceil((letterCount * SECONDS_PER_LETTER) / 60)
}
