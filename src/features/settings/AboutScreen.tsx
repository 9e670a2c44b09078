import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import type { IconName } from '@/components/Icon'
import { IconTile } from '@/components/IconTile'
import { ListSection } from '@/components/ListSection'
import { PaperTile } from '@/components/PaperTile'
import { ScreenLayout } from '@/components/ScreenLayout'
import { ThemedText } from '@/components/ThemedText'
import { getLetter } from '@/domain/letters'
import { BackHeader } from '@/features/navigation/BackButton'
import { useServices } from '@/providers/contexts'
import type { Tone } from '@/theme/tokens'
import { useLayout } from '@/theme/useLayout'

const CREDITS = [
  { key: 'strokes', icon: 'pen-nib' },
  { key: 'voice', icon: 'volume-high' },
  { key: 'font', icon: 'font' },
  { key: 'icons', icon: 'icons' },
] as const

function Paragraph({ icon, tone, title, text }: { icon: IconName; tone: Tone; title: string; text: string }) {
  const { isStacked } = useLayout()
  return (
    <View className="flex-row gap-3 py-3">
      {!isStacked && <IconTile icon={icon} tone={tone} size={36} />}
      <View className="flex-1">
        <ThemedText weight="black">{title}</ThemedText>
        <ThemedText selectable size={14} color="secondary">
          {text}
        </ThemedText>
      </View>
    </View>
  )
}

export function AboutScreen() {
  const { t } = useTranslation()
  const version = useServices().system.getAppVersion()
  return (
    <ScreenLayout header={<BackHeader title={t('about.title')} />}>
      <View className="items-center gap-0.5 py-2">
        <PaperTile letter={getLetter('hira_na')} size={96} />
        <ThemedText size={24} weight="black" className="mt-2">
          Nazori
        </ThemedText>
        <ThemedText size={14} color="secondary" className="text-center">
          {t('about.version', { version })}
        </ThemedText>
      </View>
      <ListSection>
        <Paragraph
          icon="shield-halved"
          tone="green"
          title={t('about.privacyTitle')}
          text={t('about.privacy')}
        />
      </ListSection>
      <ListSection>
        {CREDITS.map(({ key, icon }) => (
          <Paragraph
            key={key}
            icon={icon}
            tone="blue"
            title={t(`about.creditTitles.${key}`)}
            text={t(`about.credits.${key}`)}
          />
        ))}
      </ListSection>
    </ScreenLayout>
  )
}
