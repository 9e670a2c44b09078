import { Path } from '@shopify/react-native-skia'
import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'
import type { Stroke } from '@/domain/letters'
import { useTheme } from '@/theme/ThemeProvider'
import { isPraised } from './exerciseResult'
import { getOverlay, type Overlay } from './getOverlay'
import { OverlayMarkers } from './OverlayMarkers'
import { Paper } from './Paper'
import { StrokeNumber } from './PaperMarker'
import { ResultStamp } from './ResultStamp'
import { StrokeDemo, StrokeReplay } from './StrokeDemo'
import { LINE_WIDTHS, ROUND_LINE, StrokeArrow, StrokePath } from './StrokePath'
import { useInk } from './useInk'
import type { ExerciseState } from './useExercise'

const REPLAY_LINE_WIDTH = 0.02
/** Hexadecimal alpha of the highlight on the strokes that the hint is about. */
const HIGHLIGHT_ALPHA = '4d'

/** The strokes that show a number and an arrow: the subject of the hint, the demo, or the next one due. */
function getCueStrokes(
  { letter, strokes, isGuided, demoKey }: ExerciseState,
  overlay: Overlay | null,
): Stroke[] {
  if (overlay) return overlay.focusStrokes
  if (demoKey !== null) return letter.strokes
  return isGuided ? letter.strokes.slice(strokes.length, strokes.length + 1) : []
}

export function WritingPad({ state, size }: { state: ExerciseState; size: number }) {
  const { t } = useTranslation()
  const { colors, tones } = useTheme()
  const { letter, strokes, result, isGuided, demoKey, activeTouchId } = state
  const ink = useInk({
    size,
    strokes,
    activeTouchId,
    isLocked: result !== null,
    onStrokeEnd: state.addStroke,
  })
  const overlay = useMemo(() => result && getOverlay(result, !isGuided), [result, isGuided])
  const guideStrokes = overlay?.reference ?? (isGuided ? letter.strokes : [])
  const cueStrokes = getCueStrokes(state, overlay)
  const inkStyle = { color: colors.ink, strokeWidth: LINE_WIDTHS.ink * size, ...ROUND_LINE }

  const drawing = (
    <>
      {guideStrokes
        .filter((stroke) => !overlay?.focusStrokes.includes(stroke))
        .map(({ index, points }) => (
          <StrokePath
            key={index}
            points={points}
            size={size}
            color={colors.guide}
            width={LINE_WIDTHS.guide}
          />
        ))}
      {overlay?.focusStrokes.map(({ index, points }) => (
        <StrokePath
          key={index}
          points={points}
          size={size}
          color={tones.blue.fill + HIGHLIGHT_ALPHA}
          width={LINE_WIDTHS.guide}
        />
      ))}
      {overlay?.drawnTones.map((tone, index) => (
        <StrokePath
          key={index}
          points={strokes[index]}
          size={size}
          color={tone === 'green' ? tones.green.edge : tones[tone].fill}
          width={LINE_WIDTHS.ink}
        />
      ))}
      {demoKey !== null && (
        <StrokeDemo
          key={demoKey}
          strokes={guideStrokes}
          size={size}
          color={tones.blue.fill}
          width={LINE_WIDTHS.ink}
        />
      )}
      {overlay && demoKey === null && (
        <StrokeReplay strokes={cueStrokes} size={size} color={colors.ink} width={REPLAY_LINE_WIDTH} />
      )}
      {demoKey === null &&
        cueStrokes.map((stroke) => (
          <StrokeArrow
            key={stroke.index}
            stroke={stroke}
            size={size}
            color={overlay ? colors.ink : tones.blue.fill}
          />
        ))}
      {!overlay && <Path path={ink.finishedPath} {...inkStyle} />}
      {!overlay && <Path path={ink.activePath} {...inkStyle} />}
    </>
  )

  return (
    <Paper size={size} drawing={drawing}>
      {cueStrokes.map((stroke) => (
        <StrokeNumber key={stroke.index} stroke={stroke} size={size} tone="blue" />
      ))}
      {overlay && <OverlayMarkers markers={overlay.markers} size={size} />}
      {result && isPraised(result) && <ResultStamp strokes={strokes} size={size} />}
      <View className="absolute inset-0">
        <GestureDetector gesture={ink.gesture}>
          <View
            testID="writing-pad"
            collapsable={false}
            accessible
            role="img"
            aria-label={t('pad.label', { count: strokes.length })}
            accessibilityHint={t('pad.screenReaderHint')}
            style={{ width: size, height: size }}
          />
        </GestureDetector>
      </View>
    </Paper>
  )
}
