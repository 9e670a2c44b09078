import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { FeedbackPanel } from '@/components/FeedbackPanel'
import { ProgressRing } from '@/components/ProgressRing'
import { ThemedText } from '@/components/ThemedText'
import { useAnimatedNumber } from '@/components/useAnimatedNumber'
import { useAnnouncement } from '@/providers/contexts'
import type { Tone } from '@/theme/tokens'
import { useLayout } from '@/theme/useLayout'
import { getResultTone, type ExerciseResult } from './exerciseResult'
import { getHint } from './getHint'
import { ResultDetails } from './ResultDetails'

/** The panel may not cover the pad, so larger text would push the hint out of view. */
const MAX_SCALES = { short: 1.3, regular: 1.7 }

function ScoreRing({ score, tone, size }: { score: number; tone: Tone; size: number }) {
  const { t } = useTranslation()
  const shownScore = useAnimatedNumber(score, 0)
  return (
    <View
      accessible
      role="img"
      aria-label={t('result.score', { score })}
      className="self-start rounded-full bg-card"
    >
      <ProgressRing fraction={shownScore / 100} size={size} thickness={size / 9} tone={tone}>
        <ThemedText size={size < 64 ? 20 : 24} weight="black" maxScale={1}>
          {Math.round(shownScore)}
        </ThemedText>
      </ProgressRing>
    </View>
  )
}

export function ResultPanel({ result, actions }: { result: ExerciseResult; actions: ReactNode }) {
  const { t } = useTranslation()
  const { isShort, isStacked } = useLayout()
  const isCompact = isShort || isStacked
  const { score } = result.attempt
  const tone = getResultTone(result)
  const { title, message } = getHint(t, result)
  useAnnouncement(`${t('result.score', { score })}. ${title}. ${message}`)

  const maxScale = MAX_SCALES[isShort ? 'short' : 'regular']
  const messageText = (
    <ThemedText size={14} maxScale={maxScale}>
      {message}
    </ThemedText>
  )
  return (
    <FeedbackPanel tone={tone} actions={actions}>
      <View className="flex-row items-center gap-3">
        <ScoreRing score={score} tone={tone} size={isCompact ? 58 : 72} />
        <View className="flex-1">
          <ThemedText size={isCompact ? 16 : 20} weight="black" color={tone} maxScale={maxScale}>
            {title}
          </ThemedText>
          {!isStacked && messageText}
        </View>
      </View>
      {isStacked && messageText}
      <ResultDetails result={result} />
    </FeedbackPanel>
  )
}
