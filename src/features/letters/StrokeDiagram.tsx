import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Button } from '@/components/Button'
import { LineDrawing, toSvgPath } from '@/components/Glyph'
import type { Letter } from '@/domain/letters'
import { getStrokeDirection } from '@/domain/strokeDirection'
import { Paper } from '@/features/writing/Paper'
import { StrokeNumber } from '@/features/writing/PaperMarker'
import { StrokeDemo } from '@/features/writing/StrokeDemo'
import { LINE_WIDTHS, StrokeArrow, StrokePath } from '@/features/writing/StrokePath'
import { useDemo } from '@/features/writing/useDemo'
import { getLetterLabel } from '@/i18n/letterLabels'
import { useTheme } from '@/theme/ThemeProvider'

/** The letter as it stands after the stroke at `stepIndex`. */
function StrokeStep({ letter, stepIndex }: { letter: Letter; stepIndex: number }) {
  const { colors, tones } = useTheme()
  const getPath = (index: number, color: string) => ({ data: toSvgPath(letter.strokes[index].points), color })
  const paths = letter.strokes.map(({ index }) =>
    getPath(index, index < stepIndex ? colors.ink : colors.track),
  )
  return (
    <View className="h-[54px] w-[46px] items-center justify-center rounded-2xl border-2 border-border bg-card">
      <LineDrawing size={40} lineWidth={0.075} paths={[...paths, getPath(stepIndex, tones.blue.fill)]} />
    </View>
  )
}

/** The numbered letter, its steps and its demo. */
export function StrokeDiagram({ letter, size }: { letter: Letter; size: number }) {
  const { t } = useTranslation()
  const { colors, tones } = useTheme()
  const { demoKey, playDemo } = useDemo(letter)
  const { strokes } = letter
  const isPlaying = demoKey !== null
  const line = { size, width: LINE_WIDTHS.model }
  const instructions = strokes.map(
    ({ index, points }) => `${index + 1}: ${t(`hints.instruction.${getStrokeDirection(points)}`)}`,
  )

  const drawing = (
    <>
      {strokes.map(({ index, points }) => (
        <StrokePath key={index} points={points} color={isPlaying ? colors.guide : colors.ink} {...line} />
      ))}
      {isPlaying ? (
        <StrokeDemo key={demoKey} strokes={strokes} color={colors.ink} {...line} />
      ) : (
        strokes.map((stroke) => (
          <StrokeArrow key={stroke.index} stroke={stroke} size={size} color={tones.blue.fill} />
        ))
      )}
    </>
  )

  return (
    <>
      <View accessible role="img" aria-label={`${getLetterLabel(t, letter)}. ${instructions.join(' ')}`}>
        <Paper size={size} drawing={drawing}>
          {strokes.map((stroke) => (
            <StrokeNumber key={stroke.index} stroke={stroke} size={size} tone="blue" />
          ))}
        </Paper>
      </View>
      <View className="flex-row flex-wrap justify-center gap-x-1.5 gap-y-2">
        {strokes.map(({ index }) => (
          <StrokeStep key={index} letter={letter} stepIndex={index} />
        ))}
        <Button
          label={t(isPlaying ? 'letter.replayDemo' : 'letter.playDemo')}
          icon={isPlaying ? 'rotate-left' : 'play'}
          tone="neutral"
          onPress={playDemo}
          className="min-w-36 max-w-full grow"
        />
      </View>
    </>
  )
}
