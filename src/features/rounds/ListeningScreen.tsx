import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Chip } from '@/components/Chip'
import { EmptyState } from '@/components/EmptyState'
import { IconTile } from '@/components/IconTile'
import { LinkCard } from '@/components/LinkCard'
import { PaperTile } from '@/components/PaperTile'
import { ScreenLayout } from '@/components/ScreenLayout'
import { LETTERS_BY_SCRIPT, SCRIPTS, type Script } from '@/domain/letters'
import { getDrawnLetters } from '@/domain/letterStats'
import { POINT_SOURCE_STYLES } from '@/features/goal/pointSources'
import { CloseButton } from '@/features/navigation/BackButton'
import { useFocusedState } from '@/providers/contexts'
import { useLayout } from '@/theme/useLayout'
import { GameRound } from './GameRound'

function ScriptPicker({ onSelect }: { onSelect(script: Script): void }) {
  const { t } = useTranslation()
  const { isShort } = useLayout()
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
        const drawnCount = getDrawnLetters(progress.letterStats, letters).length
        return (
          <LinkCard
            key={script}
            picture={<PaperTile letter={letters[0]} size={64} />}
            title={t(`scripts.${script}`)}
            detail={t('listening.drawn', { drawnCount })}
            onPress={() => onSelect(script)}
          />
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
