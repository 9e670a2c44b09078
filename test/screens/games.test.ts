import { act, screen } from '@testing-library/react-native'
import { getLetter, LETTERS } from '@/domain/letters'
import { selectTodayProgress } from '@/stores/selectors'
import {
  answerFlashcards,
  checkDrawing,
  findChoice,
  getPromptedReading,
  getStrokes,
  pickChoice,
  writeLetters,
} from '../support/learnerInput'
import { createServices, pressControl, renderApp } from '../support/renderApp'

const getTodayCounts = (app) => selectTodayProgress(app.getState()).counts

describe('Memory', () => {
  test('quitting after three letters keeps three points and completes no round', async () => {
    const app = await renderApp('/memory', { fixture: 'beginner' })
    await writeLetters(3)
    await pressControl('Close')
    expect(screen.getByRole('button', { name: /^Daily goal: 3 of 10/ })).toBeOnTheScreen()
    expect(app.getState().progress.achievements.memoryPlayed).toBeUndefined()
  })

  test('a whole round earns five points and its badge', async () => {
    const app = await renderApp('/memory', { fixture: 'beginner' })
    await writeLetters(5)
    expect(screen.getByText('+5 from this round')).toBeOnTheScreen()
    expect(app.getState().progress.achievements.memoryPlayed).toBeDefined()
  })

  test('"Show me" saves one trace attempt in place of the memory attempt', async () => {
    const app = await renderApp('/memory', { fixture: 'beginner' })
    await pressControl('Show me')
    await writeLetters(1)
    expect(getTodayCounts(app)).toMatchObject({ trace: 1, memory: 0 })
  })

  test('a fault offers Continue and no second try', async () => {
    await renderApp('/memory')
    await checkDrawing(getStrokes('hira_a').slice(0, 1))
    expect(screen.getByRole('button', { name: 'Continue' })).toBeOnTheScreen()
    expect(screen.queryByRole('button', { name: 'Try again' })).toBeNull()
  })

  test('a letter in the summary opens for practice', async () => {
    const app = await renderApp('/memory', { fixture: 'beginner' })
    await writeLetters(5)
    await pressControl('e, Hiragana, Score 100 of 100')
    expect(app.getPathname()).toBe('/letter/hira_e')
  })
})

describe('Listening', () => {
  test('plays the clip and hides the reading', async () => {
    const { services } = await renderApp('/listening', { fixture: 'beginner' })
    await pressControl(/^Hiragana/)
    expect(services.audio.playedClips).toHaveLength(1)
    expect(getPromptedReading()).toBe('?')
  })

  test('with sound off, shows the caption and still counts', async () => {
    const app = await renderApp('/listening', { fixture: 'beginner' })
    await act(async () => app.getState().actions.updateSettings({ soundOn: false }))
    await pressControl(/^Hiragana/)
    await writeLetters(1)
    expect(screen.getByText(/^Sound off: “\w”$/)).toBeOnTheScreen()
    expect([getTodayCounts(app).listening, app.services.audio.playedClips]).toEqual([1, []])
  })

  test('shows a cue for お alone among あ to お', async () => {
    const { services } = await renderApp('/listening', { fixture: 'beginner' })
    await pressControl(/^Hiragana/)
    const cuedReadings = []
    for (let index = 0; index < 5; index++) {
      const reading = services.audio.playedClips[index].replace('.m4a', '')
      if (screen.queryByText(/The plain vowel/)) cuedReadings.push(reading)
      await checkDrawing(getStrokes(`hira_${reading}`))
      await pressControl('Continue')
    }
    expect(cuedReadings).toEqual(['o'])
  })

  test('shows a cue for を', async () => {
    const app = await renderApp('/listening')
    await act(async () => {
      app.getState().actions.submitAttempt(getLetter('hira_wo'), 'trace', getStrokes('hira_wo'))
    })
    // A constant just below 1 makes the shuffle keep its order, with the drawn letter first.
    app.services.random = () => 0.99
    await pressControl(/^Hiragana/)
    expect(screen.getByText(/is written “wo”/)).toBeOnTheScreen()
  })
})

describe('Review', () => {
  test('plays the sound of each letter', async () => {
    const { services } = await renderApp('/review', { fixture: 'beginner' })
    await writeLetters(1)
    expect(services.audio.playedClips).toEqual(['e.m4a', 'o.m4a'])
  })

  test('withholds the summary’s praise after a fault, even at 85', async () => {
    await renderApp('/review', { fixture: 'beginner' })
    await checkDrawing([
      ...getStrokes('hira_e'),
      [
        { x: 0.9, y: 0.1 },
        { x: 0.97, y: 0.2 },
      ],
    ])
    await pressControl('Continue')
    await writeLetters(1)
    expect(screen.getByText('Review · average 93')).toBeOnTheScreen()
    expect(screen.getByText('Round complete')).toBeOnTheScreen()
  })

  test('tells a new learner that nothing has been drawn', async () => {
    await renderApp('/review')
    expect(screen.getByText('Nothing to review yet')).toBeOnTheScreen()
  })

  test('names the next date when nothing is due', async () => {
    const app = await renderApp('/trace/hira_ka')
    await checkDrawing(getStrokes('hira_ka'))
    await app.restartApp('/review')
    expect(screen.getByText('Your next review is on 26 May.')).toBeOnTheScreen()
  })

  test('stops at 20 letters and offers the rest', async () => {
    const app = await renderApp('/')
    await act(async () => {
      for (const letter of LETTERS.slice(0, 22))
        app.getState().actions.submitAttempt(letter, 'trace', getStrokes(letter.id))
    })
    app.services.clock.setNow('2027-05-26T09:00:00Z')
    await app.restartApp('/review')
    await writeLetters(20)
    await pressControl('Review 2 more')
    expect(screen.getByLabelText('1 of 2')).toBeOnTheScreen()
  })
})

describe('Flashcards', () => {
  test('a wrong choice is marked at once, with the right one', async () => {
    await renderApp('/flashcards')
    await pickChoice(false)
    expect(screen.getByRole('button', { name: /your answer, wrong$/ })).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: /the right answer$/ })).toBeOnTheScreen()
  })

  test('no spoken label names the reading of a glyph before the answer', async () => {
    await renderApp('/flashcards')
    for (let index = 0; index < 10; index++) {
      const glyph = screen.queryByTestId(/^question-/) ?? findChoice(true)
      expect(glyph.props['aria-label'] ?? glyph.props.accessibilityLabel).toMatch(
        /^(Choice \d, )?\d strokes?: [a-z, ]+$/,
      )
      await answerFlashcards(1)
    }
  })

  test('leaving after nine answers asks first and counts nothing', async () => {
    const app = await renderApp('/')
    await pressControl('Flashcards')
    await answerFlashcards(9)
    await pressControl('Close')
    await pressControl('Leave round')
    expect([app.getPathname(), getTodayCounts(app).flashcards]).toEqual(['/', 0])
  })

  test('"Keep playing" stays in the round', async () => {
    await renderApp('/')
    await pressControl('Flashcards')
    await answerFlashcards(1)
    await pressControl('Close')
    await pressControl('Keep playing')
    expect(screen.getByLabelText('2 of 10')).toBeOnTheScreen()
  })

  test('the summary lists the missed letters', async () => {
    await renderApp('/flashcards')
    await answerFlashcards(10, 7)
    expect(screen.getAllByRole('button', { name: /you picked/ })).toHaveLength(3)
  })
})

describe('pronunciation', () => {
  test('one tap plays the clip', async () => {
    const { services } = await renderApp('/letter/kata_shi')
    await pressControl('Play sound')
    expect(services.audio.playedClips).toEqual(['shi.m4a'])
  })

  test('a failed playback shows the caption', async () => {
    const audio = { playClip: () => Promise.reject(new Error('Decoder failure')) }
    await renderApp('/letter/kata_shi', { services: { ...createServices(), audio } })
    await pressControl('Play sound')
    expect(screen.getByText('No sound: “shi”')).toBeOnTheScreen()
  })
})
