import { LETTERS_BY_SCRIPT, type Letter } from '../letters'
import { getPairSums } from './alignment'
import { estimateFitCost, getFitCost, sumPairs, type PathPair } from './fitCost'
import { getReferencePaths } from './letterTemplate'
import type { PreparedDrawing } from './preparedDrawing'

/** Only this many letters, those with the best estimates, get the exact fit. */
const MAX_LETTER_FIT_COUNT = 3

function pairInOrder(drawing: PreparedDrawing, letter: Letter): PathPair[] {
  return getReferencePaths(letter).map((reference, index) => {
    const { path, weight } = drawing.strokes[index]
    return { drawn: path, reference, sums: getPairSums(path, reference, weight) }
  })
}

/** Returns the other letter of the script that `drawing` fits best, stroke for stroke, with its fit cost. */
export function findOtherLetter(
  drawing: PreparedDrawing,
  expected: Letter,
): { letter: Letter; fitCost: number } | undefined {
  return LETTERS_BY_SCRIPT[expected.script]
    .filter(({ id, strokes }) => id !== expected.id && strokes.length === drawing.strokes.length)
    .map((letter) => {
      const pairs = pairInOrder(drawing, letter)
      return { letter, pairs, estimatedCost: estimateFitCost(sumPairs(pairs), drawing.size) }
    })
    .sort((a, b) => a.estimatedCost - b.estimatedCost)
    .slice(0, MAX_LETTER_FIT_COUNT)
    .map(({ letter, pairs }) => ({ letter, fitCost: getFitCost(pairs, drawing.size) }))
    .sort((a, b) => a.fitCost - b.fitCost)[0]
}
