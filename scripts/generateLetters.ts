// Writes assets/letters.json from the KanjiVG stroke paths. Usage: npm run generate:letters
import { readFileSync, writeFileSync } from 'node:fs'
import { svgPathProperties } from 'svg-path-properties'
import { getArcLength, getDistance, type Point } from '@/domain/geometry'
import { GOJUON_ROWS } from '@/domain/gojuon'
import type { Letter, Script, Stroke } from '@/domain/letters'

const KANJIVG_SIDE = 109
const GLYPHS: Record<Script, string> = {
  hiragana: 'あいうえおかきくけこさしすせそたちつてとなにぬねのはひふへほまみむめもやゆよらりるれろわをん',
  katakana: 'アイウエオカキクケコサシスセソタチツテトナニヌネノハヒフヘホマミムメモヤユヨラリルレロワヲン',
}
const READINGS = GOJUON_ROWS.flat().filter((reading) => reading !== null)

const MIN_ARROW_POINT_COUNT = 6

// Lengths are fractions of the pad's side.
const POINT_SPACING = 0.015
const MAX_ARROW_LENGTH = 0.17
const MAX_ARROW_FRACTION = 0.75
const ARROW_CLEARANCE = 0.06
const LABEL_OFFSETS = [0.072, 0.085, 0.1]
/** The distance from a label's centre to a stroke's centre line at which they stop touching. */
const LABEL_STROKE_CLEARANCE = 0.07
const LABEL_LABEL_CLEARANCE = 0.085
const LABEL_MARGIN = 0.05
const LABEL_ANGLE_COUNT = 36

const roundValue = (value: number) => Number(value.toFixed(4))
const roundPoint = ({ x, y }: Point) => ({ x: roundValue(x), y: roundValue(y) })
const getHeading = (from: Point, to: Point) => Math.atan2(to.y - from.y, to.x - from.x)

function readStrokePaths(glyph: string): string[] {
  const fileName = `${glyph.charCodeAt(0).toString(16).padStart(5, '0')}.svg`
  const svg = readFileSync(require.resolve(`@madcat/kanjivg/dist/main/${fileName}`), 'utf8')
  return [...svg.matchAll(/<path [^>]*\bd="([^"]+)"/g)].map((match) => match[1])
}

function samplePath(pathData: string): Point[] {
  const path = new svgPathProperties(pathData)
  const length = path.getTotalLength()
  const segmentCount = Math.ceil(length / KANJIVG_SIDE / POINT_SPACING)
  return Array.from({ length: segmentCount + 1 }, (_, index) => {
    const { x, y } = path.getPointAtLength((length * index) / segmentCount)
    return roundPoint({ x: x / KANJIVG_SIDE, y: y / KANJIVG_SIDE })
  })
}

/** Shortens the arrow where it would run into an earlier one, as in ね. */
function getArrowTip(points: Point[], earlierTips: Point[]): Stroke['arrowAt'] {
  const fraction = Math.min(MAX_ARROW_FRACTION, MAX_ARROW_LENGTH / getArcLength(points))
  let index = Math.round(fraction * (points.length - 1))
  const isCrowded = (point: Point) => earlierTips.some((tip) => getDistance(tip, point) < ARROW_CLEARANCE)
  while (index > MIN_ARROW_POINT_COUNT && isCrowded(points[index])) index--
  return { ...points[index], angle: roundValue(getHeading(points[index - 2], points[index])) }
}

/** Picks the free position nearest to the point just behind the stroke's start. */
function getLabelPosition(points: Point[], allStrokes: Point[][], earlierLabels: Point[]): Point {
  const [start] = points
  const getOffsetPoint = (angle: number, offset: number) => ({
    x: start.x + Math.cos(angle) * offset,
    y: start.y + Math.sin(angle) * offset,
  })
  const ideal = getOffsetPoint(getHeading(points[4], start), LABEL_OFFSETS[0])
  const inkPoints = allStrokes.flat()
  const otherStarts = allStrokes.filter((stroke) => stroke !== points).map((stroke) => stroke[0])

  function getCost(position: Point): number {
    const inkDistance = Math.min(...inkPoints.map((point) => getDistance(position, point)))
    const inkOverlap = Math.max(0, LABEL_STROKE_CLEARANCE - inkDistance)
    return getDistance(position, ideal) + 4 * getDistance(position, start) + 20 * inkOverlap
  }

  const candidates = LABEL_OFFSETS.flatMap((offset) =>
    Array.from({ length: LABEL_ANGLE_COUNT }, (_, index) =>
      getOffsetPoint((2 * Math.PI * index) / LABEL_ANGLE_COUNT, offset),
    ),
  )
    .filter(({ x, y }) => Math.min(x, y, 1 - x, 1 - y) >= LABEL_MARGIN)
    .filter((position) =>
      earlierLabels.every((label) => getDistance(position, label) >= LABEL_LABEL_CLEARANCE),
    )
    .filter((position) =>
      otherStarts.every((other) => getDistance(position, other) > getDistance(position, start)),
    )
  return roundPoint(candidates.sort((a, b) => getCost(a) - getCost(b))[0])
}

function createLetter(script: Script, glyph: string, order: number): Letter {
  const allStrokes = readStrokePaths(glyph).map(samplePath)
  const strokes: Stroke[] = []
  allStrokes.forEach((points, index) => {
    const earlierLabels = strokes.map((stroke) => stroke.labelAt)
    const labelAt = getLabelPosition(points, allStrokes, earlierLabels)
    strokes.push({
      index,
      points,
      arrowAt: getArrowTip(
        points,
        strokes.map((stroke) => stroke.arrowAt),
      ),
      labelAt,
    })
  })
  const reading = READINGS[order]
  return {
    id: `${script.slice(0, 4)}_${reading}`,
    script,
    glyph,
    reading,
    order,
    strokes,
    audioFile: `${reading}.m4a`,
  }
}

const letters = (['hiragana', 'katakana'] as const).flatMap((script) =>
  [...GLYPHS[script]].map((glyph, order) => createLetter(script, glyph, order)),
)
writeFileSync('assets/letters.json', `[\n${letters.map((letter) => JSON.stringify(letter)).join(',\n')}\n]\n`)
console.log(`Wrote ${letters.length} letters to assets/letters.json`)
