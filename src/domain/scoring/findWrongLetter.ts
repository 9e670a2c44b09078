import { LETTERS_BY_SCRIPT, type Letter } from '../letters'
import { findLookAlikePair } from '../lookAlikes'
import { getPairSums, sumPairs, type PathPair } from './alignment'
import { estimateFitCost, getFitCost } from './fitCost'
import { lacksBend } from './lacksBend'
import { getStrokeForms } from './letterTemplate'
import type { PreparedDrawing } from './preparedDrawing'

/** Only this many letters, those with the best estimates, get the exact fit. */
const MAX_LETTER_FIT_COUNT = 3
/** A drawing that fits the expected letter this well is not clearly another letter. */
const MIN_EXPECTED_COST = 0.05
/** A usual look-alike is named when its cost is below `maxCost` and below `maxRatio` of the expected one. */
const LOOK_ALIKE_LIMITS = { maxCost: 0.18, maxRatio: 0.9 }
/** Any other letter is a less likely mistake, so it needs clearer evidence. */
const UNRELATED_LIMITS = { maxCost: 0.14, maxRatio: 0.6 }

type LetterFit = { letter: Letter; cost: number }

function pairInOrder(drawing: PreparedDrawing, letter: Letter): PathPair[] {
  return getStrokeForms(letter).map((forms, index) => {
    const { path, weight } = drawing.strokes[index]
    return forms
      .map((reference) => ({ drawn: path, reference, sums: getPairSums(path, reference, weight) }))
      .reduce((best, pair) => (pair.sums.directionProducts > best.sums.directionProducts ? pair : best))
  })
}

/** Returns the other letters of the script that `drawing` fits best, stroke for stroke, the best first. */
function fitOtherLetters(drawing: PreparedDrawing, expected: Letter): LetterFit[] {
  return LETTERS_BY_SCRIPT[expected.script]
    .filter(({ id, strokes }) => id !== expected.id && strokes.length === expected.strokes.length)
    .map((letter) => {
      const pairs = pairInOrder(drawing, letter)
      return { letter, pairs, estimatedCost: estimateFitCost(sumPairs(pairs), drawing.size) }
    })
    .filter(({ letter, pairs }) => !lacksBend(pairs, letter))
    .sort((a, b) => a.estimatedCost - b.estimatedCost)
    .slice(0, MAX_LETTER_FIT_COUNT)
    .map(({ letter, pairs }) => ({ letter, cost: getFitCost(pairs, drawing.size) }))
    .sort((a, b) => a.cost - b.cost)
}

/** `expectedCost` is the cost of the best explanation of `drawing` as `expected`, faults included. */
export function findWrongLetter(
  drawing: PreparedDrawing,
  expected: Letter,
  expectedCost: number,
): Letter | undefined {
  if (drawing.strokes.length !== expected.strokes.length || expectedCost < MIN_EXPECTED_COST) return undefined
  const clearFit = fitOtherLetters(drawing, expected).find(({ letter, cost }) => {
    const { maxCost, maxRatio } = findLookAlikePair(expected, letter) ? LOOK_ALIKE_LIMITS : UNRELATED_LIMITS
    return cost < maxCost && cost < maxRatio * expectedCost
  })
  return clearFit?.letter
}
