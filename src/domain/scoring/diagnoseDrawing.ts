import type { Point } from '../geometry'
import type { Letter } from '../letters'
import type { Finding } from './finding'

export type DrawingAnalysis = {
  findings: Finding[]
  /** For each drawn stroke, the reference strokes it stands for: none if extra, several if joined. */
  strokeMatches: number[][]
  /** Maps the reference onto the drawing: `point * scale + offset`. */
  referenceTransform: { scale: number; offset: Point }
}

export function analyzeDrawing(strokes: Point[][], letter: Letter): DrawingAnalysis {
  const findings: Finding[] = letter.strokes
    .slice(strokes.length)
    .map(({ index }) => ({ kind: 'missing', strokeIndex: index }))
  const strokeMatches = strokes.map((_, index) => (index < letter.strokes.length ? [index] : []))
  return { findings, strokeMatches, referenceTransform: { scale: 1, offset: { x: 0, y: 0 } } }
}

export function diagnoseDrawing(strokes: Point[][], letter: Letter): Finding[] {
  return analyzeDrawing(strokes, letter).findings
}
