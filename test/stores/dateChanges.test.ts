import { launchApp } from './support/launchApp'

const listCounts = (app) => app.state.progress.dailyHistory.map((row) => [row.localDate, row.attemptsCount])

function drawAt(app, instant) {
  app.services.clock.setNow(instant)
  return app.drawLetter({ score: 55 })
}

test('an attempt started at 23:59 and checked at 00:01 belongs to the new day everywhere', async () => {
  const app = await launchApp({ goal: 10, now: '2027-05-19T23:59:00+03:00' })
  const { attempt } = drawAt(app, '2027-05-20T00:01:00+03:00')
  expect({
    today: app.state.today,
    attemptDate: attempt.localDate,
    badgeDate: app.state.progress.achievements.firstLetter.localDate,
    nextReviewDate: app.state.progress.letterStats.hira_a.nextReviewDate,
    counts: listCounts(app),
  }).toEqual({
    today: '2027-05-20',
    attemptDate: '2027-05-20',
    badgeDate: '2027-05-20',
    nextReviewDate: '2027-05-21',
    counts: [
      ['2027-05-19', 0],
      ['2027-05-20', 1],
    ],
  })
})

test('a flashcard round completed at 00:01 belongs to the new day', async () => {
  const app = await launchApp({ goal: 10, now: '2027-05-19T23:59:00+03:00' })
  app.services.clock.setNow('2027-05-20T00:01:00+03:00')
  app.playFlashcards()
  expect(app.getTodayRow()).toMatchObject({ localDate: '2027-05-20', attemptsCount: 1 })
})

test.each([
  ['Europe/Sofia', '+03:00'],
  ['America/Los_Angeles', '-07:00'],
])('practice at 23:50 and 00:10 makes a streak of 2 in %s', async (timeZone, offset) => {
  const app = await launchApp({ goal: 10, timeZone, now: `2027-05-19T23:50:00${offset}` })
  app.drawLetter()
  drawAt(app, `2027-05-20T00:10:00${offset}`)
  expect(app.getStreak().current).toBe(2)
})

test('30 October to 1 November 2027 in Sofia, with its 25-hour day, is three rows', async () => {
  const app = await launchApp({ goal: 10, now: '2027-10-30T23:30:00+03:00' })
  app.drawLetter()
  drawAt(app, '2027-10-31T00:10:00+03:00')
  drawAt(app, '2027-10-31T23:50:00+02:00')
  drawAt(app, '2027-11-01T00:10:00+02:00')
  expect(listCounts(app)).toEqual([
    ['2027-10-30', 1],
    ['2027-10-31', 2],
    ['2027-11-01', 1],
  ])
})

test('a review set early on a 25-hour day falls on the next calendar day', async () => {
  const app = await launchApp({ goal: 10 })
  drawAt(app, '2027-10-31T00:10:00+03:00')
  expect(app.state.progress.letterStats.hira_a.nextReviewDate).toBe('2027-11-01')
})

test('flying from Sofia to New York on one date keeps 6/10', async () => {
  const app = await launchApp({ goal: 10, now: '2027-05-19T08:00:00+03:00' })
  app.drawLetters(6)
  await app.resume({ now: '2027-05-19T18:00:00-04:00', timeZone: 'America/New_York' })
  expect(app.getTodayRow()).toMatchObject({ localDate: '2027-05-19', attemptsCount: 6, goalAtThatDay: 10 })
})

test('flying from Tokyo to Honolulu, back onto the previous date, keeps the streak', async () => {
  const app = await launchApp({ goal: 10, timeZone: 'Asia/Tokyo', now: '2027-05-19T12:00:00+09:00' })
  app.drawLetter()
  drawAt(app, '2027-05-20T08:00:00+09:00')
  await app.resume({ now: '2027-05-19T21:00:00-10:00', timeZone: 'Pacific/Honolulu' })
  app.drawLetter()
  expect([app.state.today, app.getStreak().current]).toEqual(['2027-05-19', 2])
})

test('correcting a clock that ran a year ahead restores the streak', async () => {
  const app = await launchApp({ goal: 10, now: '2027-05-18T09:00:00Z' })
  app.drawLetter()
  drawAt(app, '2028-05-19T09:00:00Z')
  drawAt(app, '2027-05-19T09:00:00Z')
  expect(app.getStreak().current).toBe(2)
})

test('the streak is 0 at a launch two days after the last practice', async () => {
  const app = await launchApp({ goal: 10 })
  app.drawLetter()
  app.services.clock.setNow('2027-05-21T09:00:00Z')
  await app.restart()
  expect(app.getStreak()).toMatchObject({ current: 0, longest: 1 })
})

test('a row with a count of 0 does not start a streak', async () => {
  const app = await launchApp({ goal: 10 })
  expect(app.getStreak().current).toBe(0)
})

test('a flashcard round alone starts a streak', async () => {
  const app = await launchApp({ goal: 10 })
  app.playFlashcards()
  expect(app.getStreak().current).toBe(1)
})
