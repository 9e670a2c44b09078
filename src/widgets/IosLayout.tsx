import { Gauge, HStack, Image, Text, VStack, ZStack } from '@expo/ui/swift-ui'
import {
  accessibilityElement,
  accessibilityLabel,
  background,
  clipShape,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  gaugeStyle,
  lineLimit,
  minimumScaleFactor,
  padding,
  scaleEffect,
  tint,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers'
import type { WidgetEnvironment } from 'expo-widgets'
import type { WidgetSnapshot } from '@/domain/widgetSnapshot'
import type { SharedProps } from './widgetProps'

export type IosLayoutProps = SharedProps & { snapshot: WidgetSnapshot }

/**
 * The 'widget' directive turns this function into a string that the widget extension evaluates. It can
 * use its parameters and the @expo/ui names, but nothing else from outside its body.
 */
export function IosLayout(props: IosLayoutProps, environment: WidgetEnvironment) {
  'widget'
  const { snapshot, palettes, homeUrl } = props
  const { labels } = snapshot
  const family = environment.widgetFamily
  const isLockScreen = family === 'accessoryCircular' || family === 'accessoryRectangular'
  // The Lock Screen derives opacity from brightness, so it needs light text in both schemes.
  const palette = isLockScreen || environment.colorScheme === 'dark' ? palettes.dark : palettes.light
  // A tinted Home Screen gives every opaque view one colour, which would hide the text on the paper.
  const paperColor = environment.widgetRenderingMode === 'fullColor' ? palette.paper : 'clear'

  const renderText = (text: string, size: number, weight: 'medium' | 'bold' | 'heavy', color: string) => (
    <Text
      modifiers={[
        font({ size, weight, design: 'rounded' }),
        foregroundStyle(color),
        lineLimit(1),
        minimumScaleFactor(0.7),
      ]}
    >
      {text}
    </Text>
  )

  const renderRing = (color: string, scale: number) => (
    <Gauge
      value={snapshot.goalFraction}
      modifiers={[gaugeStyle('circularCapacity'), tint(color), scaleEffect(scale)]}
    />
  )

  const renderStreak = (text: string, flameColor: string, textColor: string) => (
    <HStack spacing={4}>
      <Image systemName="flame.fill" size={13} color={flameColor} />
      {renderText(text, 15, 'heavy', textColor)}
    </HStack>
  )

  const createSpokenModifiers = (text: string) => [accessibilityElement('ignore'), accessibilityLabel(text)]

  const renderCircular = () => (
    <ZStack modifiers={createSpokenModifiers(labels.spokenProgress)}>
      {renderRing(palette.primary, 1)}
      <ZStack modifiers={[frame({ width: 40 })]}>
        {renderText(`${snapshot.todayCount}/${snapshot.goal}`, 14, 'heavy', palette.primary)}
      </ZStack>
    </ZStack>
  )

  const renderRectangular = () => (
    <HStack spacing={8} modifiers={createSpokenModifiers(`${labels.spokenLetter}. ${labels.streakLong}`)}>
      {renderText(snapshot.glyph, 40, 'medium', palette.primary)}
      <VStack alignment="leading" spacing={1}>
        {renderText(snapshot.reading, 15, 'heavy', palette.primary)}
        {renderStreak(labels.streakLong, palette.primary, palette.primary)}
      </VStack>
    </HStack>
  )

  const renderProgress = () => (
    <VStack
      spacing={8}
      modifiers={[frame({ maxWidth: Infinity, maxHeight: Infinity })].concat(
        createSpokenModifiers(`${labels.spokenProgress}. ${labels.streakLong}`),
      )}
    >
      <ZStack modifiers={[frame({ width: 90, height: 90 })]}>
        {renderRing(snapshot.goalMet ? palette.ringGoalMet : palette.ring, 1.5)}
        <VStack spacing={0}>
          {renderText(`${snapshot.todayCount}`, 24, 'heavy', palette.primary)}
          {renderText(labels.goal, 12, 'bold', palette.secondary)}
        </VStack>
      </ZStack>
      {renderStreak(labels.streakShort, palette.flame, palette.streakText)}
    </VStack>
  )

  const renderLetter = () => (
    <VStack
      spacing={0}
      modifiers={[
        padding({ all: 6 }),
        frame({ maxWidth: Infinity, maxHeight: Infinity }),
        background(paperColor),
        clipShape('roundedRectangle', 16),
      ].concat(createSpokenModifiers(labels.spokenLetter))}
    >
      {renderText(labels.letterTitle, 12, 'bold', palette.secondary)}
      {renderText(snapshot.glyph, 64, 'medium', palette.ink)}
      {renderText(snapshot.reading, 16, 'heavy', palette.primary)}
    </VStack>
  )

  if (isLockScreen) {
    return (
      <ZStack modifiers={[containerBackground('clear', 'widget'), widgetURL(homeUrl)]}>
        {family === 'accessoryCircular' ? renderCircular() : renderRectangular()}
      </ZStack>
    )
  }
  return (
    <HStack
      spacing={8}
      modifiers={[padding({ all: 12 }), containerBackground(palette.card, 'widget'), widgetURL(homeUrl)]}
    >
      {family === 'systemMedium' ? [renderProgress(), renderLetter()] : renderProgress()}
    </HStack>
  )
}
