import type { Attempt } from '@/domain/attempt'
import type { Point } from '@/domain/geometry'
import type { Letter } from '@/domain/letters'
import { MASTERY_SCORE } from '@/domain/letterStats'
import type { DrawingAnalysis } from '@/domain/scoring/diagnoseDrawing'
import { isFault } from '@/domain/scoring/finding'
import { getScoreTone } from '@/theme/getScoreTone'
import type { Tone } from '@/theme/tokens'

export type ExerciseResult = DrawingAnalysis & {
  letter: Letter
  strokes: Point[][]
  attempt: Attempt
  isNewBest: boolean
}

export function hasFault({ findings }: ExerciseResult): boolean {
  return findings.some(isFault)
}

/** A fault forfeits the praise and the stamp, whatever the score. */
export function isPraised(result: ExerciseResult): boolean {
  return result.attempt.score >= MASTERY_SCORE && !hasFault(result)
}

export function getResultTone(result: ExerciseResult): Tone {
  if (result.findings.some(({ kind }) => kind === 'wrongLetter' || kind === 'unrecognized')) return 'red'
  return hasFault(result) ? 'orange' : getScoreTone(result.attempt.score)
}
