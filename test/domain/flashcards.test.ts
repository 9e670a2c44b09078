import { createFlashcardQuestions } from '@/domain/flashcards'
import { LETTERS } from '@/domain/letters'
import { addAttemptToStat } from '@/domain/letterStats'
import { getLookAlikes } from '@/domain/lookAlikes'
import { createSeededRandom } from '../../dev/createSeededRandom'

const TODAY = '2027-05-19'
const ROUND_COUNT = 10_000

/** A learner who has drawn a random share of the letters, from none to all. */
function createRound(seed) {
  const random = createSeededRandom(seed)
  const drawnShare = random() * 1.2 - 0.1
  const letterStats = {}
  for (const { id } of LETTERS.filter(() => random() < drawnShare)) {
    letterStats[id] = addAttemptToStat(undefined, {
      letterId: id,
      score: Math.floor(random() * 101),
      localDate: TODAY,
    })
  }
  return createFlashcardQuestions(letterStats, TODAY, random)
}

const rounds = Array.from({ length: ROUND_COUNT }, (_, seed) => createRound(seed))
const questions = rounds.flat()

test('every question has exactly one right answer among four distinct readings', () => {
  const isValid = ({ letter, choices }) =>
    choices.includes(letter) &&
    choices.length === 4 &&
    new Set(choices.map(({ reading }) => reading)).size === 4
  expect(questions.find((question) => !isValid(question))).toBeUndefined()
})

test('no question mixes scripts', () => {
  expect(
    questions.find(({ letter, choices }) => choices.some(({ script }) => script !== letter.script)),
  ).toBeUndefined()
})

test('every round asks for ten different letters', () => {
  expect(rounds.find((round) => new Set(round.map(({ letter }) => letter)).size !== 10)).toBeUndefined()
})

test('every round has five questions in each direction', () => {
  const countGlyphQuestions = (round) =>
    round.filter(({ direction }) => direction === 'glyphToReading').length
  expect(new Set(rounds.map(countGlyphQuestions))).toEqual(new Set([5]))
})

test('look-alikes come before other distractors', () => {
  const hasLookAlikes = ({ letter, choices }) => {
    const lookAlikes = getLookAlikes(letter)
    return choices.filter((choice) => lookAlikes.includes(choice)).length === Math.min(3, lookAlikes.length)
  }
  expect(questions.find((question) => !hasLookAlikes(question))).toBeUndefined()
})

test.each([0, 1, 2, 3])('the right answer is at index %d a quarter of the time', (index) => {
  const share = questions.filter(({ letter, choices }) => choices[index] === letter).length / questions.length
  expect(share).toBeCloseTo(0.25, 1)
})
