import type { Point } from '../geometry'
import type { Letter } from '../letters'
import { getAlignment, type Transform } from './alignment'
import type { Finding } from './finding'
import { findShapeHint } from './findShapeHint'
import { findWrongLetter } from './findWrongLetter'
import { listFaults } from './listFaults'
import { isRecognizable, matchStrokes } from './matchStrokes'
import { prepareDrawing } from './preparedDrawing'
import { alignBoundingBoxes, clampToPad, IDENTITY_TRANSFORM } from './referenceTransform'
import { scoreDrawing } from './scoreDrawing'
import { getStrokeMatches } from './strokeMatches'

export type DrawingAnalysis = {
  findings: Finding[]
  /** For each drawn stroke, the reference strokes it stands for: none if extra, several if joined. */
  strokeMatches: number[][]
  /** Maps the reference onto the drawing: `point * scale + offset`. The result lies inside the pad. */
  referenceTransform: Transform
}

/** `wrongLetter` and `unrecognized` are reported alone, and no drawn stroke then stands for any other. */
function createUnmatchedAnalysis(strokes: Point[][], finding: Finding, referenceTransform: Transform) {
  return { findings: [finding], strokeMatches: strokes.map(() => []), referenceTransform }
}

/** Explains a drawing, independently of the score's pairing. docs/scoring.md describes the method. */
export function analyzeDrawing(strokes: Point[][], letter: Letter): DrawingAnalysis {
  const drawing = prepareDrawing(strokes)
  if (!drawing) return createUnmatchedAnalysis(strokes, { kind: 'unrecognized' }, IDENTITY_TRANSFORM)

  const matching = matchStrokes(drawing, letter)
  const wrongLetter = findWrongLetter(drawing, letter, matching?.cost ?? Infinity)
  if (wrongLetter || !matching || !isRecognizable(matching)) {
    const finding: Finding = wrongLetter
      ? { kind: 'wrongLetter', letterId: wrongLetter.id }
      : { kind: 'unrecognized' }
    return createUnmatchedAnalysis(
      strokes,
      finding,
      clampToPad(alignBoundingBoxes(drawing.box, letter), letter),
    )
  }

  const alignment = getAlignment(matching.sums)
  const strokeMatches = getStrokeMatches(matching.pairings, strokes.length)
  const findings = listFaults(matching.pairings, strokeMatches, letter)
  if (findings.length === 0) {
    const { similarities } = scoreDrawing(strokes, letter)
    const shapeHint = findShapeHint(matching.pairings, similarities, alignment, drawing.size)
    if (shapeHint) findings.push(shapeHint)
  }
  return { findings, strokeMatches, referenceTransform: clampToPad(alignment, letter) }
}

export function diagnoseDrawing(strokes: Point[][], letter: Letter): Finding[] {
  return analyzeDrawing(strokes, letter).findings
}
