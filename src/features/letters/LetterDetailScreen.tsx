import { Stack } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'
import { Button } from '@/components/Button'
import { IconButton } from '@/components/IconButton'
import { ScreenFrame, ScreenLayout, useBottomPadding } from '@/components/ScreenLayout'
import { ThemedText } from '@/components/ThemedText'
import type { Letter } from '@/domain/letters'
import { DueGoalCelebration } from '@/features/goal/GoalCelebration'
import { GoalIndicator } from '@/features/goal/GoalIndicator'
import { BackButton } from '@/features/navigation/BackButton'
import { NotFoundScreen } from '@/features/navigation/ErrorScreens'
import { getPadSize } from '@/features/writing/getPadSize'
import { Subtitle } from '@/features/writing/Subtitle'
import { usePronunciation } from '@/features/writing/usePronunciation'
import { getLetterSummary } from '@/i18n/letterLabels'
import { MAX_WIDTHS, useLayout } from '@/theme/useLayout'
import { openTracePad, useRouteLetter } from './letterNavigation'
import { LetterStatsCard } from './LetterStatsCard'
import { StrokeDiagram } from './StrokeDiagram'
import { TraceExercise } from './TraceExercise'

/** The header, the demo button and the footer, which stay in view with the diagram. */
const PHONE_RESERVED_HEIGHT = 240

function LetterHeader({ letter }: { letter: Letter }) {
  const { t } = useTranslation()
  const { isTablet } = useLayout()
  const { playSound, caption } = usePronunciation(letter)
  return (
    <>
      <BackButton />
      <View className="flex-1 flex-row items-center gap-2">
        <ThemedText role="heading" size={24} weight="black">
          {letter.reading}
        </ThemedText>
        <Subtitle text={getLetterSummary(t, letter)} caption={caption} />
      </View>
      {isTablet && <GoalIndicator />}
      <IconButton icon="volume-high" tone="blue" label={t('sound.play')} onPress={playSound} />
    </>
  )
}

function PhoneLetterDetail({ letter }: { letter: Letter }) {
  const { t } = useTranslation()
  const size = getPadSize({ ...useLayout(), reservedHeight: PHONE_RESERVED_HEIGHT })
  return (
    <ScreenLayout
      header={<LetterHeader letter={letter} />}
      footer={<Button label={t('letter.practice')} onPress={() => openTracePad(letter)} />}
    >
      <StrokeDiagram letter={letter} size={size} />
      <LetterStatsCard letter={letter} />
      <DueGoalCelebration />
    </ScreenLayout>
  )
}

function TabletLetterDetail({ letter }: { letter: Letter }) {
  const layout = useLayout()
  const paddingBottom = useBottomPadding()
  const maxWidth = MAX_WIDTHS.twoColumns
  const size = getPadSize({ ...layout, width: Math.min(layout.width, maxWidth) / 2, reservedHeight: 0 })
  return (
    <ScreenFrame header={<LetterHeader letter={letter} />} maxWidth={maxWidth}>
      <Stack.Screen options={{ gestureEnabled: false }} />
      <View className="w-full flex-1 flex-row self-center pt-1" style={{ maxWidth }}>
        <View className="flex-1">
          <ScrollView contentContainerStyle={{ gap: 12, paddingHorizontal: 16, paddingBottom }}>
            <StrokeDiagram key={letter.id} letter={letter} size={size} />
            <LetterStatsCard letter={letter} />
          </ScrollView>
        </View>
        <View className="flex-1">
          <TraceExercise letter={letter} isEmbedded />
        </View>
      </View>
    </ScreenFrame>
  )
}

export function LetterDetailScreen() {
  const letter = useRouteLetter()
  const { isTablet } = useLayout()
  if (!letter) return <NotFoundScreen />
  return isTablet ? <TabletLetterDetail letter={letter} /> : <PhoneLetterDetail letter={letter} />
}
