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

/** A fault forfeits the praise and the stamp, whatever the score. */
export function isPraised({ findings, attempt }: ExerciseResult): boolean {
  return attempt.score >= MASTERY_SCORE && !findings.some(isFault)
}

export function getResultTone({ findings, attempt }: ExerciseResult): Tone {
  if (findings.some(({ kind }) => kind === 'wrongLetter' || kind === 'unrecognized')) return 'red'
  return findings.some(isFault) ? 'orange' : getScoreTone(attempt.score)
}
