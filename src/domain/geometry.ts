export type Point = { x: number; y: number }
export type BoundingBox = { left: number; top: number; right: number; bottom: number }

export function getDistance(from: Point, to: Point): number {
  'worklet'
  const deltaX = to.x - from.x
  const deltaY = to.y - from.y
  return Math.sqrt(deltaX * deltaX + deltaY * deltaY)
}

export function getArcLength(points: Point[]): number {
  'worklet'
  let length = 0
  for (let index = 1; index < points.length; index++) length += getDistance(points[index - 1], points[index])
  return length
}

export function interpolatePoint(from: Point, to: Point, fraction: number): Point {
  'worklet'
  return { x: from.x + (to.x - from.x) * fraction, y: from.y + (to.y - from.y) * fraction }
}

/** Returns `pointCount` points at equal arc-length steps. A stroke of zero length repeats its point. */
export function resampleStroke(points: Point[], pointCount: number): Point[] {
  const step = getArcLength(points) / (pointCount - 1)
  const samples = [points[0]]
  let segmentStart = 0
  for (let index = 1; index < points.length; index++) {
    const segmentLength = getDistance(points[index - 1], points[index])
    while (samples.length < pointCount - 1 && samples.length * step < segmentStart + segmentLength) {
      const fraction = (samples.length * step - segmentStart) / segmentLength
      samples.push(interpolatePoint(points[index - 1], points[index], fraction))
    }
    segmentStart += segmentLength
  }
  while (samples.length < pointCount) samples.push(points[points.length - 1])
  return samples
}

export function getBoundingBox(strokes: Point[][]): BoundingBox {
  'worklet'
  const box = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity }
  for (const stroke of strokes) {
    for (const { x, y } of stroke) {
      if (x < box.left) box.left = x
      if (x > box.right) box.right = x
      if (y < box.top) box.top = y
      if (y > box.bottom) box.bottom = y
    }
  }
  return box
}

export function getLongerSide(box: BoundingBox): number {
  'worklet'
  return Math.max(box.right - box.left, box.bottom - box.top)
}
