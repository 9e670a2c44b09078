import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { ProgressBar } from '@/components/ProgressBar'
import { ThemedText } from '@/components/ThemedText'
import { GoalIndicator } from '@/features/goal/GoalIndicator'
import { CloseButton } from '@/features/navigation/BackButton'
import { FIXED_SHAPE_MAX_SCALE } from '@/theme/useLayout'

type RoundHeaderProps = { index: number; completedCount: number; total: number }

export function RoundHeader({ index, completedCount, total }: RoundHeaderProps) {
  const { t } = useTranslation()
  return (
    <>
      <CloseButton />
      <View
        accessible
        role="progressbar"
        aria-label={t('round.position', { number: index + 1, total })}
        className="flex-1 flex-row items-center gap-3"
      >
        <ProgressBar fraction={completedCount / total} className="flex-1" />
        <ThemedText weight="black" maxScale={FIXED_SHAPE_MAX_SCALE}>
          {index + 1}/{total}
        </ThemedText>
      </View>
      <GoalIndicator isCompact />
    </>
  )
}
