import { Stack } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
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
import { PANEL_HEIGHTS } from '@/features/writing/WritingExercise'
import { getLetterSummary } from '@/i18n/letterLabels'
import { MAX_WIDTHS, useLayout } from '@/theme/useLayout'
import { openTracePad, useRouteLetter } from './letterNavigation'
import { LetterStatsCard } from './LetterStatsCard'
import { LookAlikeCards } from './LookAlikeCards'
import { StrokeDiagram } from './StrokeDiagram'
import { TraceExercise } from './TraceExercise'

/** The header, the demo button and the footer, which stay in view with the diagram. */
const PHONE_RESERVED_HEIGHT = 240
const HEADER_HEIGHT = 64
/** Keeps Check and the result near the pad on a tall screen. */
const MAX_CONTROLS_HEIGHT = 320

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

function LetterGuide({ letter, size }: { letter: Letter; size: number }) {
  return (
    <>
      <StrokeDiagram letter={letter} size={size} />
      <LetterStatsCard letter={letter} />
      <LookAlikeCards letter={letter} />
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
      <LetterGuide letter={letter} size={size} />
      <DueGoalCelebration />
    </ScreenLayout>
  )
}

function TabletLetterDetail({ letter }: { letter: Letter }) {
  const layout = useLayout()
  const paddingBottom = useBottomPadding()
  const maxWidth = MAX_WIDTHS.twoColumns
  // The diagram gets the size of the pad beside it.
  const reservedHeight = useSafeAreaInsets().top + HEADER_HEIGHT + PANEL_HEIGHTS.regular + paddingBottom
  const size = getPadSize({ ...layout, width: Math.min(layout.width, maxWidth) / 2, reservedHeight })
  return (
    <ScreenFrame header={<LetterHeader letter={letter} />} maxWidth={maxWidth}>
      <Stack.Screen options={{ gestureEnabled: false }} />
      <View className="w-full flex-1 flex-row self-center" style={{ maxWidth }}>
        <View className="flex-1">
          <ScrollView contentContainerStyle={{ gap: 12, paddingHorizontal: 16, paddingBottom }}>
            <LetterGuide key={letter.id} letter={letter} size={size} />
          </ScrollView>
        </View>
        <View className="flex-1" style={{ maxHeight: size + MAX_CONTROLS_HEIGHT }}>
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
  return isTablet ? (
    <TabletLetterDetail letter={letter} />
  ) : (
    <PhoneLetterDetail key={letter.id} letter={letter} />
  )
}
