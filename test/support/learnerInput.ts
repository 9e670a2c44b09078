import { act, screen } from '@testing-library/react-native'
import { State } from 'react-native-gesture-handler'
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils'
import { getLetter, getReferenceStrokes, LETTERS } from '@/domain/letters'
import { advanceTime, pressControl } from './renderApp'

/** The values of react-native-gesture-handler's TouchEventType. */
const TOUCH_EVENT_TYPES = { down: 1, move: 2, up: 3, cancel: 4 }

export const getStrokes = (letterId) => getReferenceStrokes(getLetter(letterId))

export const getPadSide = () => screen.getByTestId('writing-pad').props.style.width

/** Sends one event per point, in pad fractions, as the native gesture handler would. */
export async function sendTouches(type, points, touchId = 0) {
  const side = getPadSide()
  const { handlerTag, config, detectorCallbacks } = getByGestureTestId('writing-pad')
  if (config.enabled === false) return
  await act(async () => {
    for (const { x, y } of points) {
      const touches = [{ id: touchId, x: x * side, y: y * side }]
      const eventType = TOUCH_EVENT_TYPES[type]
      detectorCallbacks.jsEventHandler({
        handlerTag,
        state: State.ACTIVE,
        eventType,
        changedTouches: touches,
        allTouches: touches,
      })
    }
    jest.runAllTicks()
  })
}

export async function drawStrokes(strokes) {
  for (const points of strokes) {
    await sendTouches('down', points.slice(0, 1))
    await sendTouches('move', points.slice(1))
    await sendTouches('up', points.slice(-1))
  }
  await advanceTime()
}

export async function checkDrawing(strokes) {
  await drawStrokes(strokes)
  await pressControl('Check')
}

export const getPromptedReading = () => screen.getByTestId('prompt-reading').props.children

/** Writes the hiragana that each prompt names, and continues. Returns their readings. */
export async function writeLetters(letterCount) {
  const readings = []
  for (let index = 0; index < letterCount; index++) {
    readings.push(getPromptedReading())
    await checkDrawing(getStrokes(`hira_${readings[index]}`))
    await pressControl('Continue')
  }
  return readings
}

export function findChoice(isCorrect) {
  const glyphTestId = screen.queryByTestId(/^question-/)?.props.testID
  const answerTestIds = LETTERS.filter(({ id, reading }) =>
    glyphTestId ? glyphTestId === `question-${id}` : screen.queryByText(`Which one is “${reading}”?`),
  ).map(({ id }) => `choice-${id}`)
  return screen
    .getAllByTestId(/^choice-/)
    .find(({ props }) => answerTestIds.includes(props.testID) === isCorrect)
}

export const pickChoice = (isCorrect) => pressControl(findChoice(isCorrect).props.accessibilityLabel)

export async function answerFlashcards(answerCount, correctCount = answerCount) {
  for (let index = 0; index < answerCount; index++) {
    await pickChoice(index < correctCount)
    await pressControl('Continue')
  }
}
