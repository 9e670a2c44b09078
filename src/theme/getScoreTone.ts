import { MASTERY_SCORE, PASSING_SCORE } from '@/domain/letterStats'
import type { Tone } from './tokens'

export function getScoreTone(score: number): Tone {
  if (score >= MASTERY_SCORE) return 'green'
  return score >= PASSING_SCORE ? 'blue' : 'orange'
}
