import { getBoundingBox, getLongerSide, type Point } from '../geometry'
import type { Letter } from '../letters'
import { getAlignment, type Transform } from './alignment'
import type { Finding } from './finding'
import { findOtherLetter } from './findOtherLetter'
import { findShapeHint } from './findShapeHint'
import { getStrokeMatches, listFaults } from './listFaults'
import { matchStrokes, type FittedMatching } from './matchStrokes'
import { prepareDrawing, type PreparedDrawing } from './preparedDrawing'
import { clampToPad, IDENTITY_TRANSFORM } from './referenceTransform'
import { scoreDrawing } from './scoreDrawing'

/** Three times the strokes of the longest letter. A drawing with more is unrecognized without a search. */
const MAX_STROKE_COUNT = 12
/** A drawing smaller than this, in pad sides, is a dot. */
const MIN_DRAWING_SIZE = 0.01
/** Ink with a higher mean fit cost does not resemble the strokes it is paired with. */
const MAX_FIT_COST = 0.2
/** A drawing with a smaller share of paired ink is mostly something else. */
const MIN_PAIRED_WEIGHT = 0.4
/** Another letter is named only when its cost is below this fraction of the expected letter's. */
const OTHER_LETTER_COST_RATIO = 0.8
/** Another letter is named only when its fit cost is below this. */
const MAX_OTHER_LETTER_COST = 0.15

export type DrawingAnalysis = {
  findings: Finding[]
  /** For each drawn stroke, the reference strokes it stands for: none if extra, several if joined. */
  strokeMatches: number[][]
  /** Maps the reference onto the drawing: `point * scale + offset`. */
  referenceTransform: Transform
}

function isRecognizable({ fitCost, sums }: FittedMatching): boolean {
  return sums.weight >= MIN_PAIRED_WEIGHT && fitCost / sums.weight <= MAX_FIT_COST
}

function findWrongLetter(drawing: PreparedDrawing, letter: Letter, expectedCost: number): Letter | undefined {
  if (drawing.strokes.length !== letter.strokes.length) return undefined
  const other = findOtherLetter(drawing, letter)
  const maxCost = Math.min(MAX_OTHER_LETTER_COST, OTHER_LETTER_COST_RATIO * expectedCost)
  return other && other.fitCost < maxCost ? other.letter : undefined
}

export function analyzeDrawing(strokes: Point[][], letter: Letter): DrawingAnalysis {
  const createUnmatched = (finding: Finding, referenceTransform = IDENTITY_TRANSFORM) => ({
    findings: [finding],
    strokeMatches: strokes.map(() => []),
    referenceTransform,
  })
  const size = getLongerSide(getBoundingBox(strokes))
  if (strokes.length > MAX_STROKE_COUNT || !(size >= MIN_DRAWING_SIZE))
    return createUnmatched({ kind: 'unrecognized' })

  const drawing = prepareDrawing(strokes, size)
  const matching = matchStrokes(drawing, letter)
  const wrongLetter = findWrongLetter(drawing, letter, matching?.cost ?? Infinity)
  if (wrongLetter) return createUnmatched({ kind: 'wrongLetter', letterId: wrongLetter.id })
  if (!matching || !isRecognizable(matching)) return createUnmatched({ kind: 'unrecognized' })

  const alignment = getAlignment(matching.sums)
  const strokeMatches = getStrokeMatches(matching, strokes.length)
  const findings = listFaults(matching, strokeMatches, letter)
  if (findings.length === 0) {
    const hint = findShapeHint(matching.pairings, scoreDrawing(strokes, letter).similarities, alignment, size)
    if (hint) findings.push(hint)
  }
  return { findings, strokeMatches, referenceTransform: clampToPad(alignment, letter) }
}

export function diagnoseDrawing(strokes: Point[][], letter: Letter): Finding[] {
  return analyzeDrawing(strokes, letter).findings
}
