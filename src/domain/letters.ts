import letterData from '../../assets/letters.json'
import type { Point } from './geometry'

export const SCRIPTS = ['hiragana', 'katakana'] as const
export type Script = (typeof SCRIPTS)[number]

export type Stroke = {
  index: number
  points: Point[]
  /** The tip of the direction arrow: one of `points`, with the heading there in radians. */
  arrowAt: Point & { angle: number }
  /** The centre of the stroke number. */
  labelAt: Point
}

export type Letter = {
  id: string
  script: Script
  glyph: string
  reading: string
  /** Zero-based gojūon index within the script. */
  order: number
  strokes: Stroke[]
  audioFile: string
}

/** Hiragana, then katakana, each in gojūon order. */
export const LETTERS = letterData as Letter[]

export const LETTERS_BY_SCRIPT: Record<Script, Letter[]> = {
  hiragana: LETTERS.filter((letter) => letter.script === 'hiragana'),
  katakana: LETTERS.filter((letter) => letter.script === 'katakana'),
}

const LETTERS_BY_ID = new Map(LETTERS.map((letter) => [letter.id, letter]))

export function findLetter(letterId: string): Letter | undefined {
  return LETTERS_BY_ID.get(letterId)
}

export function getLetter(letterId: string): Letter {
  const letter = findLetter(letterId)
  if (!letter) throw new Error(`Unknown letterId "${letterId}"`)
  return letter
}

/** Returns undefined after the last letter of the script. */
export function getNextLetter(letter: Letter): Letter | undefined {
  return LETTERS_BY_SCRIPT[letter.script][letter.order + 1]
}

export function getReferenceStrokes(letter: Letter): Point[][] {
  return letter.strokes.map((stroke) => stroke.points)
}
