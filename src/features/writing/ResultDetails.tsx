import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Glyph } from '@/components/Glyph'
import { Icon } from '@/components/Icon'
import { ThemedText } from '@/components/ThemedText'
import { getLetter, type Letter } from '@/domain/letters'
import type { Finding } from '@/domain/scoring/finding'
import { getLetterLabel } from '@/i18n/letterLabels'
import { FIXED_SHAPE_MAX_SCALE, useLayout } from '@/theme/useLayout'
import type { ExerciseResult } from './exerciseResult'

const CHECKS: { name: 'strokes' | 'order' | 'direction'; kinds: Finding['kind'][] }[] = [
  { name: 'strokes', kinds: ['missing', 'joined', 'split', 'extra'] },
  { name: 'order', kinds: ['order'] },
  { name: 'direction', kinds: ['reversed'] },
]

function CheckPill({ label, isPassed }: { label: string; isPassed: boolean }) {
  const { t } = useTranslation()
  const { isShort } = useLayout()
  return (
    <View
      accessible
      role="group"
      aria-label={t(isPassed ? 'result.checkPassed' : 'result.checkFailed', { label })}
      className="grow flex-row items-center justify-center gap-1.5 rounded-full bg-card px-2 py-1.5"
    >
      <Icon name={isPassed ? 'circle-check' : 'circle-xmark'} size={14} color={isPassed ? 'green' : 'red'} />
      <ThemedText size={isShort ? 12 : 14} weight="black" maxScale={FIXED_SHAPE_MAX_SCALE}>
        {label}
      </ThemedText>
    </View>
  )
}

function ComparedLetter({ label, letter }: { label: string; letter: Letter }) {
  const { t } = useTranslation()
  const { isShort } = useLayout()
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${getLetterLabel(t, letter)}`}
      className="grow flex-row items-center gap-2 rounded-2xl bg-card px-2 py-1"
    >
      <Glyph letter={letter} size={isShort ? 34 : 44} />
      <View className="shrink">
        <ThemedText size={12} color="secondary" maxScale={FIXED_SHAPE_MAX_SCALE}>
          {label}
        </ThemedText>
        <ThemedText weight="black" maxScale={FIXED_SHAPE_MAX_SCALE}>
          {letter.reading}
        </ThemedText>
      </View>
    </View>
  )
}

/** The three checks or, for another letter, both letters side by side. */
export function ResultDetails({ result: { findings, letter } }: { result: ExerciseResult }) {
  const { t } = useTranslation()
  const finding: Finding | undefined = findings[0]
  if (finding?.kind === 'unrecognized') return null
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {finding?.kind === 'wrongLetter' ? (
        <>
          <ComparedLetter label={t('result.written')} letter={getLetter(finding.letterId)} />
          <ComparedLetter label={t('result.expected')} letter={letter} />
        </>
      ) : (
        CHECKS.map(({ name, kinds }) => (
          <CheckPill
            key={name}
            label={t(`result.checks.${name}`)}
            isPassed={!findings.some(({ kind }) => kinds.includes(kind))}
          />
        ))
      )}
    </View>
  )
}
