import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { LinkCard } from '@/components/LinkCard'
import { PaperTile } from '@/components/PaperTile'
import type { Letter } from '@/domain/letters'
import { findLookAlikePair, getLookAlikes } from '@/domain/lookAlikes'

/** The letters that beginners confuse with this one, each with a line on how they differ. */
export function LookAlikeCards({ letter }: { letter: Letter }) {
  const { t } = useTranslation()
  return getLookAlikes(letter).map((lookAlike) => (
    <LinkCard
      key={lookAlike.id}
      picture={<PaperTile letter={lookAlike} size={52} />}
      title={t('letter.lookAlike', { reading: lookAlike.reading })}
      detail={t(`lookAlikes.${findLookAlikePair(letter, lookAlike)!}`)}
      onPress={() => router.setParams({ letterId: lookAlike.id })}
    />
  ))
}
