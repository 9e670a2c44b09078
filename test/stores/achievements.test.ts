import { ACHIEVEMENTS } from '@/domain/achievements'
import { LETTERS, LETTERS_BY_SCRIPT } from '@/domain/letters'
import { addDays } from '@/domain/localDate'
import { createStorageEntries } from '../../dev/fixtures/createFixture'
import { replayDays } from '../../dev/fixtures/replayDays'
import { launchApp, TODAY } from './support/launchApp'

const { hiragana, katakana } = LETTERS_BY_SCRIPT

const planAttempts = (letters, score) => letters.map((letter) => ({ letter, mode: 'trace', score }))
const repeatAttempt = (count, score = 50) => planAttempts(Array(count).fill(LETTERS[0]), score)

function planDay(daysAgo, overrides) {
  return { localDate: addDays(TODAY, -daysAgo), goal: 1, attempts: [], flashcardScores: [], ...overrides }
}

/** Plans `dayCount` days with one attempt each, `interval` days apart, the last `interval` days ago. */
function planEarlierDays(dayCount, interval) {
  return Array.from({ length: dayCount }, (_, index) =>
    planDay((dayCount - index) * interval, { attempts: repeatAttempt(1) }),
  )
}

const drawOnce = (app) => app.drawLetter()

// Each case holds a history just below the threshold and the action that reaches it.
const createTodayCase = (overrides, reachThreshold = drawOnce) => ({
  days: [planDay(0, overrides)],
  reachThreshold,
})
const createAttemptCase = (count) => createTodayCase({ attempts: repeatAttempt(count - 1) })
const createStreakCase = (length) => ({ days: planEarlierDays(length - 1, 1), reachThreshold: drawOnce })
const createGoalCase = (dayCount) => ({
  days: [...planEarlierDays(dayCount - 1, 2), planDay(0, { goal: 5, attempts: repeatAttempt(4) })],
  reachThreshold: drawOnce,
})
const createDrawnCase = ([lastLetter, ...letters]) =>
  createTodayCase({ attempts: planAttempts(letters, 0) }, (app) =>
    app.drawLetter({ letterId: lastLetter.id, score: 10 }),
  )
const createMasteryCase = ([lastLetter, ...letters]) =>
  createTodayCase({ attempts: [...planAttempts(letters, 85), ...planAttempts([lastLetter], 84)] }, (app) =>
    app.drawLetter({ letterId: lastLetter.id, score: 85 }),
  )
const createGameCase = (mode) =>
  createTodayCase({ attempts: repeatAttempt(4).map((attempt) => ({ ...attempt, mode })) }, (app) => {
    app.drawLetter({ mode })
    app.actions.completeWritingRound(mode)
  })

const CASES = {
  firstLetter: createTodayCase({ flashcardScores: [5] }),
  attempts10: createAttemptCase(10),
  attempts100: createAttemptCase(100),
  attempts500: createAttemptCase(500),
  perfectScore: createTodayCase({ attempts: repeatAttempt(1, 99) }),
  firstReview: createTodayCase({ attempts: repeatAttempt(1) }, (app) => app.drawLetter({ mode: 'review' })),
  firstGoal: createGoalCase(1),
  goals7: createGoalCase(7),
  goals30: createGoalCase(30),
  streak3: createStreakCase(3),
  streak7: createStreakCase(7),
  streak30: createStreakCase(30),
  streak100: createStreakCase(100),
  memoryPlayed: createGameCase('memory'),
  listeningPlayed: createGameCase('listening'),
  flashcardsPlayed: createTodayCase({ attempts: repeatAttempt(1) }, (app) => app.playFlashcards(0)),
  flashcardsPerfect: createTodayCase({ flashcardScores: [9] }, (app) => app.playFlashcards(10)),
  hiraganaMastered10: createMasteryCase([...hiragana.slice(0, 10), ...katakana]),
  hiraganaDrawn: createDrawnCase(LETTERS),
  hiraganaMastered46: createMasteryCase(LETTERS),
  katakanaMastered10: createMasteryCase([...katakana.slice(0, 10), ...hiragana]),
  katakanaDrawn: createDrawnCase([...katakana, ...hiragana]),
  katakanaMastered46: createMasteryCase([...katakana, ...hiragana]),
  allMastered: createMasteryCase(LETTERS),
}

const listToastIds = (app) => app.state.toasts.map(({ achievementId }) => achievementId)

test('there are 24 achievements, and each has a case here', () => {
  expect(ACHIEVEMENTS).toHaveLength(24)
  expect(ACHIEVEMENTS.map(({ id }) => id)).toEqual(Object.keys(CASES))
})

describe.each(Object.entries(CASES))('%s', (id, { days, reachThreshold }) => {
  const entries = createStorageEntries(replayDays(days))

  test('is locked just below its threshold', async () => {
    const app = await launchApp({ entries })
    expect(app.state.progress.achievements[id]).toBeUndefined()
  })

  test('unlocks at its threshold, with its date and a toast', async () => {
    const app = await launchApp({ entries })
    reachThreshold(app)
    expect(app.state.progress.achievements[id]).toEqual({
      unlockedAt: '2027-05-19T09:00:00.000Z',
      localDate: TODAY,
    })
    expect(listToastIds(app)).toContain(id)
  })

  test('keeps its date and raises no toast again after a restart', async () => {
    const app = await launchApp({ entries })
    reachThreshold(app)
    app.services.clock.setNow('2027-05-20T09:00:00Z')
    await app.restart()
    reachThreshold(app)
    expect(app.state.progress.achievements[id].localDate).toBe(TODAY)
    expect(listToastIds(app)).not.toContain(id)
  })
})

test('an unfinished Memory round does not count as played', async () => {
  const app = await launchApp({ goal: 10 })
  app.drawLetters(5, { mode: 'memory' })
  expect(app.state.progress.achievements.memoryPlayed).toBeUndefined()
})

test('days with gaps between them make no streak', async () => {
  const app = await launchApp({ entries: createStorageEntries(replayDays(planEarlierDays(5, 2))) })
  app.drawLetter()
  expect(app.state.progress.achievements.streak3).toBeUndefined()
})

test('lowering the goal unlocks a badge', async () => {
  const app = await launchApp({ goal: 10 })
  app.drawLetters(7)
  app.actions.setDailyGoal(5)
  expect(listToastIds(app)).toContain('firstGoal')
})

test('raising the goal takes no badge back', async () => {
  const app = await launchApp({ goal: 5 })
  app.drawLetters(5)
  app.actions.setDailyGoal(10)
  await app.restart()
  expect(app.state.progress.achievements.firstGoal).toBeDefined()
})

test('simultaneous unlocks queue their toasts, which are dismissed one at a time', async () => {
  const app = await launchApp({ goal: 1 })
  app.drawLetter()
  expect(listToastIds(app)).toEqual(['firstLetter', 'perfectScore', 'firstGoal'])
  app.actions.dismissToast()
  expect(listToastIds(app)).toEqual(['perfectScore', 'firstGoal'])
})
