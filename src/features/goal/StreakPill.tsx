import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Icon } from '@/components/Icon'
import { ThemedText } from '@/components/ThemedText'
import { useTheme } from '@/theme/ThemeProvider'
import { FIXED_SHAPE_MAX_SCALE } from '@/theme/useLayout'

/** `hasPracticeToday` says that today already counts. */
export function StreakPill({ dayCount, hasPracticeToday }: { dayCount: number; hasPracticeToday: boolean }) {
  const { t } = useTranslation()
  const { colors, tones } = useTheme()
  return (
    <View
      accessible
      role="img"
      aria-label={t('goal.streakLabel', { count: dayCount })}
      className="min-h-9 flex-row items-center gap-1.5 rounded-full px-3"
      style={{ backgroundColor: hasPracticeToday ? tones.orange.tint : colors.inset }}
    >
      <Icon name="fire" size={17} color="muted" fill={hasPracticeToday ? 'orange' : undefined} />
      <ThemedText
        weight="black"
        color={hasPracticeToday ? 'orange' : 'secondary'}
        maxScale={FIXED_SHAPE_MAX_SCALE}
      >
        {dayCount}
      </ThemedText>
    </View>
  )
}
