import {
  FLASHCARD_DIRECTIONS,
  FLASHCARD_QUESTION_COUNT,
  type FlashcardAnswer,
  type FlashcardDirection,
} from './flashcardRound'
import { getUndrawnLetters, pickGameLetters } from './letterQueues'
import { LETTERS_BY_SCRIPT, type Letter } from './letters'
import type { LetterStats } from './letterStats'
import type { LocalDate } from './localDate'
import { getLookAlikes } from './lookAlikes'
import { shuffleItems, type Random } from './random'

const CHOICE_COUNT = 4

export type FlashcardQuestion = { letter: Letter; direction: FlashcardDirection; choices: Letter[] }

/** Distractors come from the letter's own script: look-alikes, then drawn letters, then the next undrawn ones. */
function pickChoices(letter: Letter, letterStats: LetterStats, random: Random): Letter[] {
  const scriptLetters = LETTERS_BY_SCRIPT[letter.script]
  const drawnLetters = scriptLetters.filter(({ id }) => letterStats[id])
  const candidates = new Set([
    letter,
    ...shuffleItems(getLookAlikes(letter), random),
    ...shuffleItems(drawnLetters, random),
    ...getUndrawnLetters(letterStats, scriptLetters),
  ])
  return shuffleItems([...candidates].slice(0, CHOICE_COUNT), random)
}

export function createFlashcardQuestions(letterStats: LetterStats, today: LocalDate, random: Random) {
  const letters = shuffleItems(pickGameLetters(letterStats, today, FLASHCARD_QUESTION_COUNT), random)
  const questions = letters.map((letter, index): FlashcardQuestion => ({
    letter,
    direction: FLASHCARD_DIRECTIONS[index % FLASHCARD_DIRECTIONS.length],
    choices: pickChoices(letter, letterStats, random),
  }))
  return shuffleItems(questions, random)
}

export function answerQuestion({ letter, direction }: FlashcardQuestion, choice: Letter): FlashcardAnswer {
  return { letterId: letter.id, direction, chosenId: choice.id, correct: choice.id === letter.id }
}
