import { getRecoveryKey, listCurrentKeys } from '@/stores/persistence/storageKeys'
import { createSeededRandom } from '../../../dev/createSeededRandom'
import { createFixture } from '../../../dev/fixtures/createFixture'
import { flushTasks, launchApp, TODAY } from '../support/launchApp'

const storedValues = new Map(createFixture('month', TODAY))
const random = createSeededRandom(7)

const CORRUPTIONS = {
  'an empty string': () => '',
  'truncated JSON': (text) => text.slice(0, 1 + Math.floor(random() * (text.length - 1))),
  'JSON null': () => 'null',
  'a missing version': (text) => JSON.stringify(JSON.parse(text).data),
  'data of another type': () => '{"version":1,"data":7}',
  'a field of another type': (text) => text.replace(/("data":.*?":)("[^"]*"|\d+)/, '$1[]'),
}

const launchWithValue = (key, text, options = {}) =>
  launchApp({ entries: new Map(storedValues).set(key, text), ...options })

async function changeEveryKey(app) {
  app.drawLetter()
  app.playFlashcards()
  app.actions.updateSettings({ theme: 'dark' })
  await flushTasks()
}

describe.each(listCurrentKeys(TODAY))('%s', (key) => {
  describe.each(Object.entries(CORRUPTIONS))('with %s', (_name, corruptText) => {
    const corruptValue = corruptText(storedValues.get(key))

    test('the app opens past onboarding with a message', async () => {
      const app = await launchWithValue(key, corruptValue)
      expect(app.state).toMatchObject({
        isLoaded: true,
        readProblem: 'corrupt',
        settings: { onboarded: true },
      })
    })

    test('the value is copied to a recovery key', async () => {
      const app = await launchWithValue(key, corruptValue)
      await changeEveryKey(app)
      expect(app.storage.values.get(getRecoveryKey(key, 0))).toBe(corruptValue)
    })

    test('the other keys keep their values', async () => {
      const app = await launchWithValue(key, corruptValue)
      const otherEntries = [...storedValues].filter(([otherKey]) => otherKey !== key)
      expect([...app.storage.values]).toEqual(expect.arrayContaining(otherEntries))
    })

    test('the next launch has no message', async () => {
      const app = await launchWithValue(key, corruptValue)
      await app.restart()
      expect(app.state.readProblem).toBeNull()
    })
  })

  test('a corrupt value is not overwritten while its recovery copy cannot be written', async () => {
    const app = await launchWithValue(key, '{', {
      shouldFail: ({ method, keys }) => method === 'multiSet' && keys.includes(getRecoveryKey(key, 0)),
    })
    await changeEveryKey(app)
    expect(app.storage.values.get(key)).toBe('{')
  })

  describe('with a newer format version', () => {
    const newerValue = '{"version":2,"records":{"unknown":true}}'

    test('the app opens past onboarding with a message', async () => {
      const app = await launchWithValue(key, newerValue)
      expect(app.state).toMatchObject({
        isLoaded: true,
        readProblem: 'newerFormat',
        settings: { onboarded: true },
      })
    })

    test('the value is never overwritten, and the learner is told that a change is unsaved', async () => {
      const app = await launchWithValue(key, newerValue)
      await changeEveryKey(app)
      expect(app.storage.values.get(key)).toBe(newerValue)
      expect(app.getToastKinds()).toContain('writeFailed')
    })
  })
})

test('a second corrupt value does not replace the first recovery copy', async () => {
  const app = await launchWithValue('nazori:letterStats', 'first')
  app.storage.values.set('nazori:letterStats', 'second')
  await app.restart()
  const copies = [0, 1].map((index) => app.storage.values.get(getRecoveryKey('nazori:letterStats', index)))
  expect(copies).toEqual(['first', 'second'])
})

test('the corrupt log of an earlier month is copied when the date moves back into it', async () => {
  const app = await launchWithValue('nazori:attempts:2027-04', '{')
  app.services.clock.setNow('2027-04-30T09:00:00Z')
  await changeEveryKey(app)
  expect(app.storage.values.get('nazori:recovery:attempts:2027-04:0')).toBe('{')
})

test('corrupt achievements are earned again from the totals, without toasts', async () => {
  const expectedIds = Object.keys(JSON.parse(storedValues.get('nazori:achievements')).data).sort()
  const app = await launchWithValue('nazori:achievements', '{')
  expect(Object.keys(app.state.progress.achievements).sort()).toEqual(expectedIds)
  expect(app.state.toasts).toEqual([])
})

test.each([
  ['rows out of order', (rows) => [...rows].reverse()],
  ['a repeated date', ([row]) => [row, row]],
  ['an impossible date', ([row]) => [{ ...row, localDate: '2027-02-30' }]],
  ['a goal of 0', ([row]) => [{ ...row, goalAtThatDay: 0 }]],
  ['a count that is not the sum of its parts', ([row]) => [{ ...row, attemptsCount: 999 }]],
])('daily progress with %s is corrupt', async (_name, corruptRows) => {
  const key = 'nazori:dailyProgress:2027'
  const data = corruptRows(JSON.parse(storedValues.get(key)).data)
  const app = await launchWithValue(key, JSON.stringify({ version: 1, data }))
  expect(app.state.readProblem).toBe('corrupt')
})
