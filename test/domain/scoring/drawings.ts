import * as fc from 'fast-check'
import { resampleStroke, type Point } from '@/domain/geometry'
import { getLetter, getReferenceStrokes, LETTERS } from '@/domain/letters'
import type { Random } from '@/domain/random'

export const PROPERTY_OPTIONS = { seed: 92, numRuns: 300 }

const coordinateArbitrary = fc.integer({ min: 0, max: 1000 }).map((value) => value / 1000)
export const pointArbitrary = fc.record({ x: coordinateArbitrary, y: coordinateArbitrary })
export const strokeArbitrary = fc.array(pointArbitrary, { minLength: 1, maxLength: 8 })
export const drawingArbitrary = fc.array(strokeArbitrary, { minLength: 1, maxLength: 7 })
export const letterArbitrary = fc.constantFrom(...LETTERS)

export function getStrokes(letterId: string): Point[][] {
  return getReferenceStrokes(getLetter(letterId))
}

export function createStroke(...coordinates: [number, number][]): Point[] {
  return coordinates.map(([x, y]) => ({ x, y }))
}

export function reverseStroke(points: Point[]): Point[] {
  return [...points].reverse()
}

/** Cuts the stroke at `fraction` of its length. */
export function splitStroke(points: Point[], fraction = 0.5): Point[][] {
  const samples = resampleStroke(points, 61)
  const cutIndex = Math.round(60 * fraction)
  return [samples.slice(0, cutIndex + 1), samples.slice(cutIndex)]
}

export function transformStroke(points: Point[], scale: number, offsetX: number, offsetY: number): Point[] {
  return points.map(({ x, y }) => ({ x: x * scale + offsetX, y: y * scale + offsetY }))
}

export function transformDrawing(strokes: Point[][], scale: number, offsetX: number, offsetY: number) {
  return strokes.map((points) => transformStroke(points, scale, offsetX, offsetY))
}

/** Imitates a finger: each stroke lands up to 2% off, drifts by 1.5% and jitters by 0.5% of the pad. */
export function addWobble(strokes: Point[][], random: Random): Point[][] {
  const getNoise = (amplitude: number) => (2 * random() - 1) * amplitude
  return strokes.map((points) => {
    const [offsetX, offsetY] = [getNoise(0.02), getNoise(0.02)]
    const [phaseX, phaseY] = [getNoise(Math.PI), getNoise(Math.PI)]
    return points.map(({ x, y }, index) => ({
      x: x + offsetX + 0.015 * Math.sin(phaseX + index / 4) + getNoise(0.005),
      y: y + offsetY + 0.015 * Math.sin(phaseY + index / 5) + getNoise(0.005),
    }))
  })
}
