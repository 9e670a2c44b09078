import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Chip } from '@/components/Chip'
import { EmptyState } from '@/components/EmptyState'
import { Icon } from '@/components/Icon'
import { IconTile } from '@/components/IconTile'
import { PaperTile } from '@/components/PaperTile'
import { PressableSurface } from '@/components/PressableSurface'
import { ScreenLayout } from '@/components/ScreenLayout'
import { ThemedText } from '@/components/ThemedText'
import { LETTERS_BY_SCRIPT, SCRIPTS, type Script } from '@/domain/letters'
import { getDrawnLetters } from '@/domain/letterStats'
import { POINT_SOURCE_STYLES } from '@/features/goal/pointSources'
import { CloseButton } from '@/features/navigation/BackButton'
import { useFocusedState } from '@/providers/contexts'
import { useLayout } from '@/theme/useLayout'
import { GameRound } from './GameRound'

function ScriptPicker({ onSelect }: { onSelect(script: Script): void }) {
  const { t } = useTranslation()
  const { isShort, isStacked } = useLayout()
  const { progress, settings } = useFocusedState()
  return (
    <ScreenLayout header={<CloseButton />}>
      <EmptyState
        picture={<IconTile {...POINT_SOURCE_STYLES.listening} size={isShort ? 64 : 120} />}
        title={t('modes.listening')}
        message={t('listening.intro')}
      />
      {!settings.soundOn && <Chip icon="volume-xmark" tone="orange" label={t('listening.soundOff')} />}
      {SCRIPTS.map((script) => {
        const letters = LETTERS_BY_SCRIPT[script]
        const title = t(`scripts.${script}`)
        const detail = t('listening.drawn', {
          drawnCount: getDrawnLetters(progress.letterStats, letters).length,
        })
        return (
          <PressableSurface
            key={script}
            label={`${title}, ${detail}`}
            onPress={() => onSelect(script)}
            contentClassName="flex-row items-center gap-4 p-3 pr-4"
          >
            {!isStacked && <PaperTile letter={letters[0]} size={64} />}
            <View className="flex-1">
              <ThemedText size={20} weight="black">
                {title}
              </ThemedText>
              <ThemedText size={14} color="secondary">
                {detail}
              </ThemedText>
            </View>
            <Icon name="chevron-right" size={14} color="secondary" />
          </PressableSurface>
        )
      })}
    </ScreenLayout>
  )
}

export function ListeningScreen() {
  const [script, setScript] = useState<Script>()
  return script ? (
    <GameRound game="listening" letters={LETTERS_BY_SCRIPT[script]} />
  ) : (
    <ScriptPicker onSelect={setScript} />
  )
}
