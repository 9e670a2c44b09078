import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { IconTile } from '@/components/IconTile'
import { LinkCard } from '@/components/LinkCard'
import { ACHIEVEMENTS } from '@/domain/achievements'

export function AchievementsLink({ unlockedCount }: { unlockedCount: number }) {
  const { t } = useTranslation()
  return (
    <LinkCard
      picture={<IconTile icon="medal" tone="purple" />}
      title={t('achievements.title')}
      detail={t('achievements.unlockedCount', { unlockedCount, total: ACHIEVEMENTS.length })}
      onPress={() => router.navigate('/achievements')}
    />
  )
}
