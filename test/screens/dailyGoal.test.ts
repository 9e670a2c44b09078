import { act, screen } from '@testing-library/react-native'
import { checkDrawing, getStrokes, writeLetters } from '../support/learnerInput'
import { advanceTime, pressControl, renderApp } from '../support/renderApp'

async function changeGoal(buttonLabel, stepCount) {
  await pressControl(/^Daily goal/)
  for (let index = 0; index < stepCount; index++) await pressControl(buttonLabel)
  await pressControl('Back')
}

const queryCelebration = () => screen.queryByText(/good work earns this flower/)

describe('Home', () => {
  test.each([
    ['empty', 'Let’s begin', 'Write 10 letters'],
    ['beginner', 'Ready for today?', 'Write 10 letters'],
    ['month', 'Almost there', 'Write 3 more'],
  ])('the %s learner reads "%s" and "%s"', async (fixture, title, buttonLabel) => {
    await renderApp('/', { fixture })
    expect(screen.getByText(title)).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: buttonLabel })).toBeOnTheScreen()
  })

  test('a lost streak shows "Welcome back"', async () => {
    await renderApp('/', { fixture: 'month', now: '2027-05-22T09:00:00Z' })
    expect(screen.getByText('Welcome back')).toBeOnTheScreen()
  })

  test('the count splits into letters and flashcard rounds', async () => {
    await renderApp('/', { fixture: 'month' })
    expect(screen.getByRole('button', { name: /6 letters written, 1 flashcard round$/ })).toBeOnTheScreen()
  })

  test('midnight empties the ring while the app is open', async () => {
    const { services } = await renderApp('/', { fixture: 'month', now: '2027-05-19T20:59:30Z' })
    services.clock.setNow('2027-05-19T21:00:00Z')
    await advanceTime(30_000)
    expect(screen.getByRole('button', { name: /^Daily goal: 0 of 10/ })).toBeOnTheScreen()
  })
})

describe('the session', () => {
  test('starts a beginner at あ, in gojūon order', async () => {
    await renderApp('/')
    await pressControl('Write 10 letters')
    expect(await writeLetters(3)).toEqual(['a', 'i', 'u'])
  })

  test('lets a faulty new letter be tried again, as one of its turns', async () => {
    await renderApp('/session')
    await checkDrawing(getStrokes('hira_a').slice(0, 1))
    await pressControl('Try again')
    expect(screen.getByLabelText('2 of 10')).toBeOnTheScreen()
    expect(await writeLetters(2)).toEqual(['a', 'i'])
  })

  test('that crosses midnight credits the new day with its own letters only', async () => {
    const { services } = await renderApp('/session', { fixture: 'month', now: '2027-05-19T20:59:00Z' })
    await writeLetters(2)
    services.clock.setNow('2027-05-19T21:01:00Z')
    await writeLetters(1)
    expect(screen.getByText('1 of 10 today')).toBeOnTheScreen()
    expect(screen.getByText('+1 from this round')).toBeOnTheScreen()
  })

  test('ends in a celebration when exactly the remaining count is written', async () => {
    await renderApp('/', { fixture: 'month' })
    await pressControl('Write 3 more')
    await writeLetters(3)
    expect(screen.getByText('Goal reached!')).toBeOnTheScreen()
    expect(screen.getByText('+3 from this round')).toBeOnTheScreen()
  })

  test('leaves Home offering five more, with no second celebration', async () => {
    await renderApp('/', { fixture: 'month' })
    await pressControl('Write 3 more')
    await writeLetters(3)
    await pressControl('Done')
    expect(screen.getByRole('button', { name: 'Write 5 more' })).toBeOnTheScreen()
    expect(queryCelebration()).toBeNull()
  })
})

describe('the celebration', () => {
  test('follows a goal that was lowered to the count', async () => {
    await renderApp('/', { fixture: 'month' })
    await changeGoal('Lower the goal', 3)
    expect(queryCelebration()).toBeOnTheScreen()
  })

  test('is not repeated when the same date meets a raised goal', async () => {
    await renderApp('/', { fixture: 'month' })
    await changeGoal('Lower the goal', 3)
    await pressControl('Continue')
    await changeGoal('Raise the goal', 1)
    await changeGoal('Lower the goal', 1)
    expect(queryCelebration()).toBeNull()
  })

  test('comes before leaving the Trace Pad after the last letter', async () => {
    const app = await renderApp('/trace/hira_n')
    await act(async () => app.getState().actions.setDailyGoal(1))
    await checkDrawing(getStrokes('hira_n'))
    await pressControl('Next letter')
    await pressControl('Continue')
    expect(app.getPathname()).toBe('/alphabets')
  })

  test('waits on the Trace Pad until the result has been read', async () => {
    const app = await renderApp('/trace/hira_ka')
    await act(async () => app.getState().actions.setDailyGoal(1))
    await checkDrawing(getStrokes('hira_ka'))
    expect(queryCelebration()).toBeNull()

    await pressControl('Try again')
    expect(queryCelebration()).toBeOnTheScreen()
  })
})

describe('the history', () => {
  test('a selected day shows its own goal and its split', async () => {
    await renderApp('/goal', { fixture: 'beginner' })
    await pressControl('Raise the goal')
    await pressControl('Monday, 17 May, 6 of 10')
    expect(screen.getByTestId('day-detail')).toHaveTextContent(/Monday, 17 May6 of 10.*6 traced/)
  })

  test('the goal control says what a change does to today', async () => {
    await renderApp('/goal', { fixture: 'month' })
    await pressControl('Raise the goal')
    expect(screen.getByText('Today: 7 of 11, 4 to go')).toBeOnTheScreen()
  })

  test('paging stops at the first month', async () => {
    await renderApp('/goal', { fixture: 'month' })
    await pressControl('Previous month')
    expect(screen.getByText('April 2027')).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: 'Previous month' })).toBeDisabled()
  })
})
