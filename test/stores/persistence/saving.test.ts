import { FLASHCARD_QUESTION_COUNT } from '@/domain/flashcardRound'
import { listDates } from '@/domain/localDate'
import { isWriteCall } from '../../../dev/fakes/createFailingStorage'
import { createFixture, createStorageEntries } from '../../../dev/fixtures/createFixture'
import { replayDays } from '../../../dev/fixtures/replayDays'
import { flushTasks, launchApp, TODAY } from '../support/launchApp'

const listWrites = (app) => app.storageCalls.filter(isWriteCall)

describe('launch', () => {
  test('a first launch has the defaults, in the language of the device', async () => {
    const app = await launchApp({ languageCode: 'bg' })
    expect(app.state).toMatchObject({
      isLoaded: true,
      readProblem: null,
      settings: { onboarded: false, language: 'bg', dailyGoal: 10 },
    })
  })

  test('progress survives a restart', async () => {
    const app = await launchApp({ goal: 2 })
    app.drawLetter({ score: 70 })
    app.playFlashcards()
    app.actions.completeWritingRound('listening')
    const expected = app.state.progress
    await app.restart()
    expect(app.state.progress).toEqual(expected)
  })

  test('settings survive a restart', async () => {
    const app = await launchApp({ goal: 25 })
    app.actions.updateSettings({ theme: 'dark', language: 'bg', soundOn: false, reminderTime: '07:05' })
    app.actions.toggleReminderDay(0)
    await app.actions.setReminderOn(true)
    const expected = app.state.settings
    await app.restart()
    expect(app.state.settings).toEqual(expected)
  })

  test('it reads no log except those of the current month', async () => {
    const app = await launchApp({ entries: createFixture('month', TODAY) })
    const logKeys = app.storageCalls.flatMap(({ keys }) => keys).filter((key) => /\d{4}-\d\d$/.test(key))
    expect(logKeys).toEqual(['nazori:attempts:2027-05', 'nazori:flashcardRounds:2027-05'])
  })

  test('it writes nothing', async () => {
    const app = await launchApp({ entries: createFixture('month', TODAY) })
    expect(listWrites(app)).toEqual([])
  })
})

describe('writing', () => {
  test('Check is one multiSet of the changed keys, even with ten years of history', async () => {
    const app = await launchApp({ entries: createFixture('decade', TODAY) })
    app.storageCalls.length = 0
    app.drawLetter()
    await flushTasks()
    expect(app.storageCalls).toEqual([
      {
        method: 'multiSet',
        keys: ['nazori:dailyProgress:2027', 'nazori:letterStats', 'nazori:attempts:2027-05'],
      },
    ])
  })

  test('a change to state that is not stored makes no storage call', async () => {
    const app = await launchApp({ entries: createFixture('month', TODAY) })
    app.storageCalls.length = 0
    app.actions.dismissToast()
    await app.resume({ now: '2027-05-20T09:00:00Z' })
    expect(app.storageCalls).toEqual([])
  })

  test('a write starts only after the previous one has finished', async () => {
    const app = await launchApp({ goal: 10 })
    const firstWrite = jest.fn(() => new Promise((resolve) => setTimeout(resolve, 1000)))
    const multiSet = jest.spyOn(app.storage, 'multiSet').mockImplementationOnce(firstWrite)
    app.drawLetter()
    await flushTasks()
    app.drawLetter()
    await jest.advanceTimersByTimeAsync(999)
    expect(multiSet).toHaveBeenCalledTimes(1)
    await jest.advanceTimersByTimeAsync(1)
    expect(app.readData('nazori:attempts:2027-05')).toHaveLength(2)
  })

  test('a date that moves back into an earlier month appends to the log of that month', async () => {
    const app = await launchApp({ entries: createFixture('month', TODAY) })
    const earlierAttempts = app.readData('nazori:attempts:2027-04')
    app.services.clock.setNow('2027-04-30T09:00:00Z')
    const { attempt } = app.drawLetter()
    await flushTasks()
    expect(app.readData('nazori:attempts:2027-04')).toEqual([...earlierAttempts, attempt])
  })

  test('a session that crosses New Year writes each record to the key of its own date', async () => {
    const app = await launchApp({ goal: 10, now: '2027-12-31T09:00:00Z' })
    app.drawLetter()
    app.services.clock.setNow('2028-01-01T09:00:00Z')
    app.drawLetter()
    await flushTasks()
    const keys = ['attempts:2027-12', 'dailyProgress:2027', 'attempts:2028-01', 'dailyProgress:2028']
    expect(keys.map((key) => app.readData(`nazori:${key}`).map(({ localDate }) => localDate))).toEqual([
      ['2027-12-31'],
      ['2027-12-31'],
      ['2028-01-01'],
      ['2028-01-01'],
    ])
  })

  test('a month of 50 flashcard rounds a day stays under 1 MB a value', () => {
    const flashcardScores = Array(50).fill(FLASHCARD_QUESTION_COUNT / 2)
    const days = listDates('2027-05-01', 31).map((localDate) => ({
      localDate,
      goal: 50,
      attempts: [],
      flashcardScores,
    }))
    const sizes = createStorageEntries(replayDays(days)).map(([, value]) => Buffer.byteLength(value))
    expect(Math.max(...sizes)).toBeLessThan(1_000_000)
  })
})

describe('a failed write', () => {
  async function failWrite() {
    const app = await launchApp({ entries: createFixture('month', TODAY), shouldFail: isWriteCall })
    app.drawLetter({ score: 70 })
    await flushTasks()
    return app
  }

  test('keeps the state in memory', async () => {
    const app = await failWrite()
    expect(app.getTodayRow().attemptsCount).toBe(8)
  })

  test('is logged', async () => {
    const app = await failWrite()
    expect(app.services.logger.loggedErrors).toMatchObject([
      { message: expect.stringContaining('letterStats') },
    ])
  })

  test('queues one toast however often it repeats', async () => {
    const app = await failWrite()
    app.drawLetter({ score: 70 })
    await flushTasks()
    expect(app.getToastKinds()).toEqual(['writeFailed'])
  })

  test('is retried with the next write, even one of another key', async () => {
    const app = await failWrite()
    app.shouldFail = () => false
    app.actions.updateSettings({ theme: 'dark' })
    await app.restart()
    expect(app.getTodayRow().attemptsCount).toBe(8)
  })

  test('is retried on return to the foreground', async () => {
    const app = await failWrite()
    app.shouldFail = () => false
    await app.resume()
    await app.restart()
    expect(app.getTodayRow().attemptsCount).toBe(8)
  })
})
