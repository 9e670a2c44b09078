import type { LocalDate } from './localDate'

export const ATTEMPT_MODES = ['trace', 'memory', 'listening', 'review'] as const
export type AttemptMode = (typeof ATTEMPT_MODES)[number]

export type Attempt = {
  id: string
  letterId: string
  mode: AttemptMode
  score: number
  strokeCountDrawn: number
  /** ISO instant. */
  createdAt: string
  localDate: LocalDate
}
