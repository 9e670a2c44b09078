import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { IconTile } from '@/components/IconTile'
import { PressableSurface } from '@/components/PressableSurface'
import { ThemedText } from '@/components/ThemedText'
import { POINT_SOURCE_STYLES } from '@/features/goal/pointSources'
import { useLayout } from '@/theme/useLayout'

const GAMES = ['memory', 'listening', 'flashcards'] as const

export function GameTiles() {
  const { t } = useTranslation()
  const { isStacked } = useLayout()
  return (
    <View className={isStacked ? 'gap-3' : 'flex-row gap-2.5'}>
      {GAMES.map((game) => (
        <PressableSurface
          key={game}
          label={t(`modes.${game}`)}
          onPress={() => router.navigate(`/${game}`)}
          className={isStacked ? '' : 'flex-1'}
          contentClassName={`items-center py-3 ${isStacked ? 'flex-row gap-3 px-3' : 'gap-1.5'}`}
        >
          <IconTile {...POINT_SOURCE_STYLES[game]} size={48} />
          <ThemedText size={14} weight="black" className="shrink">
            {t(`modes.${game}`)}
          </ThemedText>
        </PressableSurface>
      ))}
    </View>
  )
}
