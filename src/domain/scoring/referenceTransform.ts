import { getBoundingBox, getLongerSide, type BoundingBox } from '../geometry'
import { getReferenceStrokes, type Letter } from '../letters'
import type { Transform } from './alignment'

/** A smaller reference is too small to read. */
const MIN_SCALE = 0.35
/** Room at the pad's edges for the width of the line, in pad sides. */
const PAD_MARGIN = 0.03

export const IDENTITY_TRANSFORM: Transform = { scale: 1, offset: { x: 0, y: 0 } }

function clamp(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value))
}

/** Gives the reference the centre and longer side of `drawnBox`, for a drawing with no stroke to align. */
export function alignBoundingBoxes(drawnBox: BoundingBox, letter: Letter): Transform {
  const box = getBoundingBox(getReferenceStrokes(letter))
  const scale = getLongerSide(drawnBox) / getLongerSide(box)
  const offset = {
    x: (drawnBox.left + drawnBox.right - scale * (box.left + box.right)) / 2,
    y: (drawnBox.top + drawnBox.bottom - scale * (box.top + box.bottom)) / 2,
  }
  return { scale, offset }
}

/** Returns the transform nearest to `transform` that leaves the reference readable and inside the pad. */
export function clampToPad(transform: Transform, letter: Letter): Transform {
  const box = getBoundingBox(getReferenceStrokes(letter))
  const scale = clamp(transform.scale, MIN_SCALE, (1 - 2 * PAD_MARGIN) / getLongerSide(box))
  const clampOffset = (offset: number, low: number, high: number) => {
    const centeredOffset = offset + ((transform.scale - scale) * (low + high)) / 2
    return clamp(centeredOffset, PAD_MARGIN - low * scale, 1 - PAD_MARGIN - high * scale)
  }
  const offset = {
    x: clampOffset(transform.offset.x, box.left, box.right),
    y: clampOffset(transform.offset.y, box.top, box.bottom),
  }
  return { scale, offset }
}
