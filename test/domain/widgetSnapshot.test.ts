import * as fc from 'fast-check'
import { createDailyProgress, setDayGoal } from '@/domain/dailyProgress'
import { getLetterOfDay } from '@/domain/letterOfDay'
import { addDays, listDates } from '@/domain/localDate'
import * as streakModule from '@/domain/streak'
import { createWidgetSnapshots, type WidgetLabels } from '@/domain/widgetSnapshot'

const TODAY = '2027-05-19'
const NOW = new Date('2027-05-19T09:00:00Z')

function createSnapshots(practiceDates: string[], attemptsCount = 7) {
  return createWidgetSnapshots({
    dailyHistory: practiceDates.map((date) =>
      setDayGoal({ ...createDailyProgress(date, 10), attemptsCount }, 10),
    ),
    dailyGoal: 10,
    today: TODAY,
    now: NOW,
    createLabels: () => ({}) as WidgetLabels,
  })
}

const listFirstStreaks = (practiceDates: string[]) =>
  createSnapshots(practiceDates)
    .slice(0, 3)
    .map(({ streak }) => streak)

afterEach(() => jest.restoreAllMocks())

test('covers today and the next 13 dates', () => {
  expect(createSnapshots([]).map(({ localDate }) => localDate)).toEqual(listDates(TODAY, 14))
})

test('the first snapshot has the progress of today', () => {
  expect(createSnapshots([TODAY])[0]).toMatchObject({
    todayCount: 7,
    goal: 10,
    goalFraction: 0.7,
    goalMet: false,
    updatedAt: NOW.toISOString(),
  })
})

test('past the goal the count continues and the ring stays full', () => {
  expect(createSnapshots([TODAY], 14)[0]).toMatchObject({ todayCount: 14, goalFraction: 1, goalMet: true })
})

test('nothing carries over to tomorrow', () => {
  expect(createSnapshots([TODAY], 14)[1]).toMatchObject({ todayCount: 0, goal: 10, goalMet: false })
})

test('each snapshot has the letter of its date', () => {
  for (const snapshot of createSnapshots([])) {
    const { id, glyph, reading } = getLetterOfDay(snapshot.localDate)
    expect(snapshot).toMatchObject({ letterOfDayId: id, glyph, reading })
  }
})

test('a streak that includes today lasts through tomorrow', () => {
  expect(listFirstStreaks(['2027-05-18', TODAY])).toEqual([2, 2, 0])
})

test('a streak that ended yesterday lasts through today', () => {
  expect(listFirstStreaks(['2027-05-17', '2027-05-18'])).toEqual([2, 0, 0])
})

test('a row with a count of 0 starts no streak', () => {
  expect(createSnapshots([TODAY], 0)[0].streak).toBe(0)
})

test('every streak equals getStreak, also with practice dates after today', () => {
  fc.assert(
    fc.property(fc.subarray(listDates(addDays(TODAY, -6), 22)), (practiceDates) => {
      expect(createSnapshots(practiceDates).map(({ streak }) => streak)).toEqual(
        listDates(TODAY, 14).map((date) => streakModule.getStreak(practiceDates, date).current),
      )
    }),
    { seed: 1 },
  )
})

test('derives the streak of ten years of history once', () => {
  const getStreak = jest.spyOn(streakModule, 'getStreak')
  createSnapshots(listDates(addDays(TODAY, -3649), 3650))
  expect(getStreak).toHaveBeenCalledTimes(1)
})
