import { createFlashcardQuestions } from '@/domain/flashcards'
import { GAME_ROUND_LENGTH, pickGameLetters } from '@/domain/letterQueues'
import { createFixture } from '../../dev/fixtures/createFixture'
import { launchApp, TODAY } from './support/launchApp'

const launchBeginner = () => launchApp({ entries: createFixture('beginner', TODAY) })
const sortGlyphs = (letters) =>
  letters
    .map(({ glyph }) => glyph)
    .sort()
    .join('')

describe('a learner who has drawn only あ to お', () => {
  test('writes exactly those in a game round', async () => {
    const { letterStats } = (await launchBeginner()).state.progress
    expect(sortGlyphs(pickGameLetters(letterStats, TODAY, GAME_ROUND_LENGTH))).toBe('あいうえお')
  })

  test('gets flashcards of those and of the next five letters', async () => {
    const { state, services } = await launchBeginner()
    const questions = createFlashcardQuestions(state.progress.letterStats, TODAY, services.random)
    expect(sortGlyphs(questions.map(({ letter }) => letter))).toBe('あいうえおかきくけこ')
  })
})
