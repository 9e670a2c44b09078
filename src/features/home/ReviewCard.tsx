import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Button } from '@/components/Button'
import { IconTile } from '@/components/IconTile'
import { Surface } from '@/components/Surface'
import { ThemedText } from '@/components/ThemedText'
import { findNextReviewDate, getDueLetters } from '@/domain/letterQueues'
import type { LetterStats } from '@/domain/letterStats'
import { getDaysBetween, type LocalDate } from '@/domain/localDate'
import { estimateMinutes } from '@/domain/practiceTime'
import { POINT_SOURCE_STYLES } from '@/features/goal/pointSources'
import { useLayout } from '@/theme/useLayout'

export function ReviewCard({ letterStats, today }: { letterStats: LetterStats; today: LocalDate }) {
  const { t } = useTranslation()
  const { isStacked, width } = useLayout()
  const dueCount = getDueLetters(letterStats, today).length

  function getDetail(): string {
    if (dueCount > 0) return t('common.aboutMinutes', { count: estimateMinutes(dueCount) })
    const nextDate = findNextReviewDate(letterStats)
    return nextDate
      ? t('home.nextReview', { count: getDaysBetween(today, nextDate) })
      : t('home.noReviewsYet')
  }

  return (
    <Surface className={`gap-3 p-3 ${isStacked ? '' : 'flex-row items-center'}`}>
      {!isStacked && width >= 360 && <IconTile {...POINT_SOURCE_STYLES.review} />}
      <View className={isStacked ? '' : 'flex-1'}>
        <ThemedText weight="black">
          {dueCount > 0 ? t('home.due', { count: dueCount }) : t('home.noneDue')}
        </ThemedText>
        <ThemedText size={14} color="secondary">
          {getDetail()}
        </ThemedText>
      </View>
      <Button
        label={t('modes.review')}
        tone={dueCount > 0 ? 'blue' : 'neutral'}
        onPress={() => router.navigate('/review')}
      />
    </Surface>
  )
}
