import type { TFunction } from 'i18next'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Icon } from '@/components/Icon'
import { Metric } from '@/components/Metric'
import { Surface } from '@/components/Surface'
import { ThemedText } from '@/components/ThemedText'
import type { Letter } from '@/domain/letters'
import { getAverageScore, isMastered, type LetterStat } from '@/domain/letterStats'
import { getDaysBetween, type LocalDate } from '@/domain/localDate'
import { useFocusedState } from '@/providers/contexts'
import { useLayout } from '@/theme/useLayout'

function getReviewStatus(t: TFunction, stat: LetterStat | undefined, today: LocalDate): string {
  if (!stat) return t('letter.firstTime')
  const dayCount = getDaysBetween(today, stat.nextReviewDate)
  const review = dayCount > 0 ? t('letter.reviewIn', { count: dayCount }) : t('letter.reviewDue')
  return isMastered(stat) ? `${t('letter.mastered')} · ${review}` : review
}

export function LetterStatsCard({ letter }: { letter: Letter }) {
  const { t } = useTranslation()
  const { isStacked } = useLayout()
  const { progress, today } = useFocusedState()
  const stat = progress.letterStats[letter.id]
  const timesDrawn = stat?.timesDrawn ?? 0
  return (
    <>
      <Surface className={`px-2 py-3 ${isStacked ? '' : 'flex-row'}`}>
        <Metric value={timesDrawn} label={t('letter.timesDrawn', { count: timesDrawn })} />
        <Metric value={stat?.bestScore ?? '–'} label={t('letter.best')} />
        <Metric value={stat ? getAverageScore(stat) : '–'} label={t('letter.average')} />
      </Surface>
      <View className="flex-row items-center justify-center gap-2">
        <Icon
          name={stat ? 'calendar-check' : 'pen-nib'}
          size={14}
          color={isMastered(stat) ? 'green' : 'blue'}
        />
        <ThemedText size={14} color="secondary" className="shrink">
          {getReviewStatus(t, stat, today)}
        </ThemedText>
      </View>
    </>
  )
}
