import { useState, type ReactNode } from 'react'
import { View } from 'react-native'
import { useBottomPadding } from '@/components/ScreenLayout'
import type { Exercise } from '@/domain/practiceSession'
import { MAX_WIDTHS, useLayout } from '@/theme/useLayout'
import { ExercisePrompt } from './ExercisePrompt'
import type { ExerciseResult } from './exerciseResult'
import { getPadSize } from './getPadSize'
import { PadControls } from './PadControls'
import { ResultPanel } from './ResultPanel'
import { useExercise } from './useExercise'
import { useSpokenPrompt } from './useSpokenPrompt'
import { WritingPad } from './WritingPad'

/** The result panel's height with a two-line hint, plus its gap to the pad. */
export const PANEL_HEIGHTS = { short: 204, regular: 232, largeText: 290 }

type WritingExerciseProps = {
  /** A new object starts a new exercise. */
  exercise: Exercise
  /** Leaves out the prompt, for a screen that already shows the letter. */
  isEmbedded?: boolean
  onScored?(result: ExerciseResult): void
  renderActions(result: ExerciseResult, clearPad: () => void): ReactNode
}

/** The prompt, pad and result that every writing mode shares. No scroll view holds the pad. */
export function WritingExercise({
  exercise,
  isEmbedded = false,
  onScored,
  renderActions,
}: WritingExerciseProps) {
  const state = useExercise(exercise, onScored)
  const { playSound, caption } = useSpokenPrompt(exercise)
  const { width, height, shorterSide, isTablet, isShort, isStacked } = useLayout()
  const bottomPadding = useBottomPadding()
  // The window stands in for the area until the first layout.
  const [area, setArea] = useState({ width, height })

  // A phone on its side has no height to share, so its controls go beside the pad.
  const isSideBySide = !isTablet && width > height
  const panelHeight = PANEL_HEIGHTS[isShort ? 'short' : isStacked ? 'largeText' : 'regular']
  const reservedHeight = bottomPadding + (isSideBySide ? 0 : panelHeight)
  const size = getPadSize({ ...area, reservedHeight, isTablet, shorterSide })
  const prompt = !isEmbedded && <ExercisePrompt state={state} caption={caption} onPlaySound={playSound} />

  return (
    <View className="w-full flex-1 self-center" style={{ maxWidth: MAX_WIDTHS.singleColumn }}>
      {!isSideBySide && prompt}
      <View
        className={`flex-1 ${isSideBySide ? 'flex-row items-start pl-4' : 'gap-3'}`}
        onLayout={({ nativeEvent }) => setArea(nativeEvent.layout)}
      >
        <WritingPad state={state} size={size} />
        <View className={`flex-1 self-stretch ${isSideBySide ? 'justify-between' : 'justify-end'}`}>
          {isSideBySide && prompt}
          {state.result ? (
            <ResultPanel result={state.result} actions={renderActions(state.result, state.clearPad)} />
          ) : (
            <PadControls state={state} />
          )}
        </View>
      </View>
    </View>
  )
}
