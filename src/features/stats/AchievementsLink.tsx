import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Icon } from '@/components/Icon'
import { IconTile } from '@/components/IconTile'
import { PressableSurface } from '@/components/PressableSurface'
import { ThemedText } from '@/components/ThemedText'
import { ACHIEVEMENTS } from '@/domain/achievements'
import { useLayout } from '@/theme/useLayout'

export function AchievementsLink({ unlockedCount }: { unlockedCount: number }) {
  const { t } = useTranslation()
  const { isStacked } = useLayout()
  const detail = t('achievements.unlockedCount', { unlockedCount, total: ACHIEVEMENTS.length })
  return (
    <PressableSurface
      label={`${t('achievements.title')}, ${detail}`}
      onPress={() => router.navigate('/achievements')}
      contentClassName="flex-row items-center gap-3 p-3 pr-4"
    >
      {!isStacked && <IconTile icon="medal" tone="purple" />}
      <View className="flex-1">
        <ThemedText weight="black">{t('achievements.title')}</ThemedText>
        <ThemedText size={14} color="secondary">
          {detail}
        </ThemedText>
      </View>
      <Icon name="chevron-right" size={14} color="secondary" />
    </PressableSurface>
  )
}
