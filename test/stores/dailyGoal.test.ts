import { ATTEMPT_MODES } from '@/domain/attempt'
import { getGoalFraction, getRemainingCount } from '@/domain/dailyProgress'
import { selectIsCelebrationDue } from '@/stores/selectors'
import { createAnswers } from '../../dev/fixtures/replayDays'
import { launchApp, TODAY } from './support/launchApp'

const MONDAY = { date: '2027-05-17', now: '2027-05-17T09:00:00Z' }
const TUESDAY = { date: '2027-05-18', now: '2027-05-18T09:00:00Z' }
const THURSDAY = { date: '2027-05-20', now: '2027-05-20T09:00:00Z' }

const formatRow = (row) => `${row.attemptsCount}/${row.goalAtThatDay} ${row.goalMet ? 'met' : 'not met'}`

describe('counting', () => {
  test.each(ATTEMPT_MODES)('a %s attempt earns one point', async (mode) => {
    const app = await launchApp({ goal: 10 })
    app.drawLetter({ mode })
    expect(app.getTodayRow()).toMatchObject({ attemptsCount: 1, counts: { [mode]: 1 } })
  })

  test('an attempt that scores 0 earns a point', async () => {
    const app = await launchApp({ goal: 10 })
    const { attempt } = app.drawLetter({ score: -5 })
    expect([attempt.score, app.getTodayRow().attemptsCount]).toEqual([0, 1])
  })

  test('a flashcard round earns one point, even at 0/10', async () => {
    const app = await launchApp({ goal: 10 })
    app.playFlashcards(0)
    expect(app.getTodayRow().attemptsCount).toBe(1)
  })

  test('a flashcard round adds nothing to times drawn', async () => {
    const app = await launchApp({ goal: 10 })
    app.playFlashcards()
    expect(app.state.progress.letterStats).toEqual({})
  })

  test('a flashcard round stores its local date and its number of correct answers', async () => {
    const app = await launchApp({ goal: 10 })
    app.playFlashcards(7)
    expect(app.state.flashcardRounds).toMatchObject([{ localDate: TODAY, correct: 7 }])
  })

  test('nine flashcard answers count nothing', async () => {
    const app = await launchApp({ goal: 10 })
    expect(() => app.actions.completeFlashcardRound(createAnswers(9).slice(0, 9))).toThrow('got 9')
    expect(app.getTodayRow().attemptsCount).toBe(0)
  })

  test('a whole Memory round earns five points', async () => {
    const app = await launchApp({ goal: 10 })
    app.drawLetters(5, { mode: 'memory' })
    app.actions.completeWritingRound('memory')
    expect(app.getTodayRow().attemptsCount).toBe(5)
  })

  test('quitting after three Memory letters keeps three attempts and three points', async () => {
    const app = await launchApp({ goal: 10 })
    app.drawLetters(3, { mode: 'memory' })
    await app.restart()
    expect(app.readData('nazori:attempts:2027-05')).toHaveLength(3)
    expect(app.getTodayRow().attemptsCount).toBe(3)
  })

  test('the row keeps the count of each mode and of rounds beside their sum', async () => {
    const app = await launchApp({ goal: 10 })
    ATTEMPT_MODES.forEach((mode, index) => app.drawLetters(index + 1, { mode }))
    app.playFlashcards()
    expect(app.getTodayRow()).toMatchObject({
      attemptsCount: 11,
      counts: { trace: 1, memory: 2, listening: 3, review: 4, flashcards: 1 },
    })
  })

  test('past the goal the count is 14/10 and the ring is full', async () => {
    const app = await launchApp({ goal: 10 })
    app.drawLetters(14)
    const row = app.getTodayRow()
    expect([formatRow(row), getGoalFraction(row), getRemainingCount(row)]).toEqual(['14/10 met', 1, 0])
  })

  test('points past the goal do not carry over', async () => {
    const app = await launchApp({ goal: 10 })
    app.drawLetters(14)
    await app.resume(THURSDAY)
    expect(formatRow(app.getTodayRow())).toBe('0/10 not met')
  })
})

describe('changing the goal', () => {
  test('choosing the goal writes the row of today at a count of 0', async () => {
    const app = await launchApp({ goal: 5 })
    expect(app.state.progress.dailyHistory).toMatchObject([
      { localDate: TODAY, attemptsCount: 0, goalAtThatDay: 5 },
    ])
  })

  test('changing the goal writes the row of today at a count of 0', async () => {
    const app = await launchApp({ goal: 5, now: MONDAY.now })
    await app.resume(TUESDAY)
    app.actions.setDailyGoal(20)
    expect(app.state.progress.dailyHistory.map(formatRow)).toEqual(['0/5 not met', '0/20 not met'])
  })

  test('5/5 on Monday stays met after the goal becomes 20 on Tuesday', async () => {
    const app = await launchApp({ goal: 5, now: MONDAY.now })
    app.drawLetters(5)
    await app.resume(TUESDAY)
    app.actions.setDailyGoal(20)
    expect(formatRow(app.getRow(MONDAY.date))).toBe('5/5 met')
  })

  test('a day with no row has the goal of the latest earlier row', async () => {
    const app = await launchApp({ goal: 5, now: MONDAY.now })
    await app.resume(THURSDAY)
    app.actions.setDailyGoal(20)
    expect(formatRow(app.getRow(TUESDAY.date))).toBe('0/5 not met')
  })

  test('a day before the first row is blank', async () => {
    const app = await launchApp({ goal: 5 })
    expect(app.getRow(TUESDAY.date)).toBeUndefined()
  })

  test('7/10 lowered to 5 is met at once', async () => {
    const app = await launchApp({ goal: 10 })
    app.drawLetters(7)
    app.actions.setDailyGoal(5)
    expect(formatRow(app.getTodayRow())).toBe('7/5 met')
  })

  test('5/5 raised to 10 is not met', async () => {
    const app = await launchApp({ goal: 5 })
    app.drawLetters(5)
    app.actions.setDailyGoal(10)
    expect(formatRow(app.getTodayRow())).toBe('5/10 not met')
  })

  test.each([1, 50])('a goal of %s is accepted', async (goal) => {
    const app = await launchApp({ goal })
    expect(app.state.settings.dailyGoal).toBe(goal)
  })

  test.each([0, 51, 2.5, NaN])('a goal of %s is refused', async (goal) => {
    const app = await launchApp({ goal: 10 })
    expect(() => app.actions.setDailyGoal(goal)).toThrow(RangeError)
    expect(app.state.settings.dailyGoal).toBe(10)
  })
})

describe('when the date moves back across a goal change', () => {
  async function revisitMonday() {
    const app = await launchApp({ goal: 5, now: MONDAY.now })
    app.drawLetters(5)
    await app.resume(TUESDAY)
    app.actions.setDailyGoal(20)
    await app.resume(MONDAY)
    return app
  }

  test('the revisited day keeps its own goal', async () => {
    const app = await revisitMonday()
    app.drawLetter()
    await app.restart()
    expect(formatRow(app.getTodayRow())).toBe('6/5 met')
  })

  test('the later goal applies again when its date returns', async () => {
    const app = await revisitMonday()
    await app.resume(TUESDAY)
    expect(formatRow(app.getTodayRow())).toBe('0/20 not met')
  })

  test('a goal chosen on the revisited day applies to it', async () => {
    const app = await revisitMonday()
    app.actions.setDailyGoal(8)
    expect(formatRow(app.getTodayRow())).toBe('5/8 not met')
  })

  test('a goal chosen on the revisited day applies when the later date returns', async () => {
    const app = await revisitMonday()
    app.actions.setDailyGoal(8)
    await app.resume(TUESDAY)
    expect(formatRow(app.getTodayRow())).toBe('0/8 not met')
  })

  test('a goal chosen on the revisited day applies at a launch on the later date', async () => {
    const app = await revisitMonday()
    app.actions.setDailyGoal(8)
    app.services.clock.setNow(TUESDAY.now)
    await app.restart()
    expect(formatRow(app.getTodayRow())).toBe('0/8 not met')
  })
})

describe('celebration', () => {
  async function celebrateGoal() {
    const app = await launchApp({ goal: 1 })
    app.drawLetter()
    app.actions.markGoalCelebrated()
    return app
  }

  test('is due at the point that meets the goal, not before', async () => {
    const app = await launchApp({ goal: 2 })
    app.drawLetter()
    expect(selectIsCelebrationDue(app.state)).toBe(false)
    app.drawLetter()
    expect(selectIsCelebrationDue(app.state)).toBe(true)
  })

  test('is not due again when a raised goal is met on the same date', async () => {
    const app = await celebrateGoal()
    app.actions.setDailyGoal(2)
    app.drawLetter()
    expect(selectIsCelebrationDue(app.state)).toBe(false)
  })

  test('is not due again after a restart', async () => {
    const app = await celebrateGoal()
    await app.restart()
    expect(selectIsCelebrationDue(app.state)).toBe(false)
  })

  test('is due again on the next date', async () => {
    const app = await celebrateGoal()
    await app.resume(THURSDAY)
    app.drawLetter()
    expect(selectIsCelebrationDue(app.state)).toBe(true)
  })
})
