export type ShapeDeviation = 'short' | 'long' | 'high' | 'low' | 'left' | 'right'

/** One observation about a drawing. Indexes start at 0. Findings are sorted in this order of kinds. */
export type Finding =
  /** The drawing is clearly another letter of the same script. Reported alone. */
  | { kind: 'wrongLetter'; letterId: string }
  /** The drawing resembles no letter. Reported alone. */
  | { kind: 'unrecognized' }
  /** This reference stroke was left out. */
  | { kind: 'missing'; strokeIndex: number }
  /** This reference stroke and the next (or `laterStrokeIndex`, as in ヲ) were drawn without lifting. */
  | { kind: 'joined'; strokeIndex: number; laterStrokeIndex?: number }
  /** This reference stroke was drawn in several pieces. */
  | { kind: 'split'; strokeIndex: number }
  /** This drawn stroke belongs to nothing. */
  | { kind: 'extra'; strokeIndex: number }
  /** The first drawn position at which another reference stroke, `expectedStrokeIndex`, was due. */
  | { kind: 'order'; strokeIndex: number; expectedStrokeIndex: number }
  /** This reference stroke ran the wrong way. */
  | { kind: 'reversed'; strokeIndex: number }
  /** Not a fault: of the visibly deviating strokes, the one that lost the most, and how it differs. */
  | { kind: 'shape'; strokeIndex: number; deviation: ShapeDeviation }

export function isFault(finding: Finding): boolean {
  return finding.kind !== 'shape'
}

/** Returns the reference stroke into which the finding's stroke ran on. */
export function getJoinedStrokeIndex(finding: Extract<Finding, { kind: 'joined' }>): number {
  return finding.laterStrokeIndex ?? finding.strokeIndex + 1
}
