import { interpolatePoint, type Point } from '@/domain/geometry'
import type { Stroke } from '@/domain/letters'
import { getJoinedStrokeIndex, type Finding } from '@/domain/scoring/finding'
import type { Tone } from '@/theme/tokens'
import { getResultTone, isPraised, type ExerciseResult } from './exerciseResult'

export type OverlayMarker = { kind: 'lift' | 'continue' | 'remove'; position: Point }

export type Overlay = {
  reference: Stroke[]
  /** One tone per drawn stroke. */
  drawnTones: Tone[]
  /** The reference strokes that the main hint is about. They are numbered and replayed. */
  focusStrokes: Stroke[]
  markers: OverlayMarker[]
}

function alignStrokes({ letter, referenceTransform: { scale, offset } }: ExerciseResult): Stroke[] {
  const alignPoint = ({ x, y }: Point) => ({ x: x * scale + offset.x, y: y * scale + offset.y })
  return letter.strokes.map(({ index, points, arrowAt, labelAt }) => ({
    index,
    points: points.map(alignPoint),
    arrowAt: { ...alignPoint(arrowAt), angle: arrowAt.angle },
    // The number keeps its size, so it keeps its distance from the stroke.
    labelAt: alignPoint(interpolatePoint(points[0], labelAt, 1 / scale)),
  }))
}

/** Returns the reference stroke indexes that `finding` concerns. */
function getReferenceIndexes(finding: Finding, { letter, strokeMatches }: ExerciseResult): number[] {
  switch (finding.kind) {
    case 'wrongLetter':
    case 'unrecognized':
      return letter.strokes.map(({ index }) => index)
    case 'joined':
      return [finding.strokeIndex, getJoinedStrokeIndex(finding)]
    case 'order':
      return [finding.expectedStrokeIndex, strokeMatches[finding.strokeIndex][0]]
    case 'extra':
      return []
    default:
      return [finding.strokeIndex]
  }
}

function getMarkers(
  finding: Finding,
  { strokes, strokeMatches }: ExerciseResult,
  reference: Stroke[],
): OverlayMarker[] {
  const getEnd = (points: Point[]) => points[points.length - 1]
  switch (finding.kind) {
    case 'joined':
      return [{ kind: 'lift', position: getEnd(reference[finding.strokeIndex].points) }]
    case 'split': {
      const pieces = strokes.filter((_, index) => strokeMatches[index].includes(finding.strokeIndex))
      return pieces.slice(0, -1).map((piece) => ({ kind: 'continue', position: getEnd(piece) }))
    }
    case 'extra': {
      const points = strokes[finding.strokeIndex]
      return [{ kind: 'remove', position: points[Math.floor(points.length / 2)] }]
    }
    default:
      return []
  }
}

/** `isAligned` lays the reference over the drawing, for a pad that showed no guide. */
export function getOverlay(result: ExerciseResult, isAligned: boolean): Overlay {
  const reference = isAligned ? alignStrokes(result) : result.letter.strokes
  const findings = isPraised(result) ? [] : result.findings
  const mainFindings = findings.filter(
    ({ kind }, index) => index === 0 || (kind === 'extra' && kind === findings[0].kind),
  )
  const markedIndexes = findings.flatMap((finding) => getReferenceIndexes(finding, result))
  const focusIndexes = mainFindings.flatMap((finding) => getReferenceIndexes(finding, result))
  const isCorrect = (matches: number[]) =>
    matches.length > 0 && !matches.some((index) => markedIndexes.includes(index))

  return {
    reference,
    drawnTones: result.strokeMatches.map((matches) => (isCorrect(matches) ? 'green' : getResultTone(result))),
    focusStrokes: reference.filter(({ index }) => focusIndexes.includes(index)),
    markers: mainFindings.flatMap((finding) => getMarkers(finding, result, reference)),
  }
}
