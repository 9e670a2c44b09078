import { useCallback, useEffect, useRef, useState } from 'react'
import { useSharedValue } from 'react-native-reanimated'
import type { AttemptMode } from '@/domain/attempt'
import type { Point } from '@/domain/geometry'
import type { Exercise, ExerciseKind } from '@/domain/practiceSession'
import { analyzeDrawing } from '@/domain/scoring/diagnoseDrawing'
import { prepareTemplates } from '@/domain/scoring/letterTemplate'
import { useLearnerActions, useServices } from '@/providers/contexts'
import type { ExerciseResult } from './exerciseResult'
import { useDemo } from './useDemo'

type PadState = {
  exercise: Exercise | null
  strokes: Point[][]
  result: ExerciseResult | null
  isRevealed: boolean
}

const EMPTY_PAD: PadState = { exercise: null, strokes: [], result: null, isRevealed: false }

/** Anything written over the guide is a trace, also after "Show me". */
function getAttemptMode(kind: ExerciseKind, isRevealed: boolean): AttemptMode {
  return kind === 'new' || isRevealed ? 'trace' : kind
}

/** The state of one letter on the pad. It starts afresh whenever `exercise` is a new object. */
export function useExercise(exercise: Exercise, onScored?: (result: ExerciseResult) => void) {
  const { letter, kind } = exercise
  const { haptics } = useServices()
  const { submitAttempt } = useLearnerActions()
  const { demoKey, playDemo, stopDemo } = useDemo(letter)
  const [pad, setPad] = useState(EMPTY_PAD)
  const activeTouchId = useSharedValue<number | null>(null)
  // Two taps can arrive before React renders the result, so the saved drawing is remembered outside state.
  const submittedStrokes = useRef<Point[][] | null>(null)

  // Resetting here, not with a key, keeps the pad's GPU surface from one letter to the next.
  if (pad.exercise !== exercise) {
    setPad({ ...EMPTY_PAD, exercise })
    if (kind === 'new') playDemo()
    else stopDemo()
  }

  useEffect(() => prepareTemplates(letter), [letter])

  const { strokes, result, isRevealed } = pad
  const mode = getAttemptMode(kind, isRevealed)

  const addStroke = useCallback((points: Point[]) => {
    setPad((current) => (current.result ? current : { ...current, strokes: [...current.strokes, points] }))
  }, [])

  /** Makes a button ignore a second finger while the first is drawing. */
  const runBetweenStrokes = (action: () => void) => () => {
    if (activeTouchId.get() === null) action()
  }

  function checkDrawing() {
    if (activeTouchId.get() !== null || submittedStrokes.current === strokes) return
    submittedStrokes.current = strokes
    const outcome = submitAttempt(letter, mode, strokes)
    const nextResult = { ...analyzeDrawing(strokes, letter), ...outcome, letter, strokes }
    setPad({ ...pad, result: nextResult })
    stopDemo()
    haptics.playTap()
    onScored?.(nextResult)
  }

  return {
    letter,
    kind,
    strokes,
    result,
    isGuided: mode === 'trace',
    demoKey,
    activeTouchId,
    addStroke,
    playDemo,
    checkDrawing,
    undoStroke: runBetweenStrokes(() => setPad({ ...pad, strokes: strokes.slice(0, -1) })),
    clearPad: runBetweenStrokes(() => setPad({ ...pad, strokes: [], result: null })),
    revealLetter: runBetweenStrokes(() => {
      setPad({ ...pad, strokes: [], isRevealed: true })
      playDemo()
    }),
  }
}

export type ExerciseState = ReturnType<typeof useExercise>
