import { countGoalsMet } from '@/domain/dailyProgress'
import { getDueLetters } from '@/domain/letterQueues'
import { LETTERS } from '@/domain/letters'
import { countMastered, getDrawnLetters } from '@/domain/letterStats'
import { createFixture, FIXTURE_NAMES } from '../../dev/fixtures/createFixture'
import { launchApp, TODAY } from './support/launchApp'

const launchFixture = (name) => launchApp({ entries: createFixture(name, TODAY) })
const sumValues = (values) => values.reduce((sum, value) => sum + value, 0)

test.each([
  ['empty', { today: '0/10', streak: 0, goalsMet: 0, drawn: 0, mastered: 0, due: 0 }],
  ['beginner', { today: '0/10', streak: 2, goalsMet: 1, drawn: 5, mastered: 1, due: 2 }],
  ['month', { today: '7/10', streak: 12, goalsMet: 21, drawn: 30, mastered: 9, due: 4 }],
  ['decade', { today: '32/50', streak: 3653, goalsMet: 3652, drawn: 92, mastered: 92, due: 3 }],
])('%s opens with its documented totals', async (name, expected) => {
  const app = await launchFixture(name)
  const { letterStats, dailyHistory } = app.state.progress
  expect({
    today: `${app.getTodayRow().attemptsCount}/${app.getTodayRow().goalAtThatDay}`,
    streak: app.getStreak().current,
    goalsMet: countGoalsMet(dailyHistory),
    drawn: getDrawnLetters(letterStats).length,
    mastered: countMastered(letterStats, LETTERS),
    due: getDueLetters(letterStats, TODAY).length,
  }).toEqual(expected)
})

test.each(FIXTURE_NAMES)('the points of %s equal its times drawn plus its rounds', async (name) => {
  const { letterStats, dailyHistory, gameStats } = (await launchFixture(name)).state.progress
  const timesDrawn = sumValues(getDrawnLetters(letterStats).map(({ stat }) => stat.timesDrawn))
  expect(sumValues(dailyHistory.map((row) => row.attemptsCount))).toBe(
    timesDrawn + gameStats.completedRounds.flashcards,
  )
})
