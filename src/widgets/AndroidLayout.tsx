import { Box, CircularProgressIndicator, Column, Row, Spacer, Text } from '@expo/ui/jetpack-compose'
import {
  background,
  cornerRadius,
  fillMaxHeight,
  fillMaxSize,
  height,
  openURL,
  paddingAll,
  size,
  width,
} from '@expo/ui/jetpack-compose/modifiers'
import type { WidgetEnvironment } from 'expo-widgets'
import type { WidgetSnapshot } from '@/domain/widgetSnapshot'
import type { SharedProps } from './widgetProps'

export type AndroidLayoutProps = SharedProps & { snapshots: WidgetSnapshot[]; showsLetter: boolean }

/**
 * The 'widget' directive turns this function into a string that the widget host evaluates. It can use
 * its parameters and the @expo/ui names, but nothing else from outside its body.
 */
export function AndroidLayout(props: AndroidLayoutProps, environment: WidgetEnvironment) {
  'widget'
  const { snapshots, showsLetter, palettes, homeUrl } = props
  const palette = environment.colorScheme === 'dark' ? palettes.dark : palettes.light

  // Android has no timeline, so each periodic update selects the snapshot of the device's date.
  // eslint-disable-next-line no-restricted-syntax -- The Clock service does not exist in the widget host.
  const now = new Date()
  const today = new Date(now.getTime() - now.getTimezoneOffset() * 60_000).toISOString().slice(0, 10)
  const snapshot = snapshots.filter(({ localDate }) => localDate <= today).pop() ?? snapshots[0]
  const { labels } = snapshot

  const renderText = (text: string, fontSize: number, fontWeight: 'normal' | 'bold', color: string) => (
    <Text color={color} maxLines={1} style={{ fontSize, fontWeight }}>
      {text}
    </Text>
  )

  const progress = (
    <Column
      horizontalAlignment="center"
      verticalArrangement="center"
      modifiers={showsLetter ? [width(124), fillMaxHeight()] : [fillMaxSize()]}
    >
      <Box contentAlignment="center" modifiers={[size(84, 84)]}>
        <CircularProgressIndicator
          progress={snapshot.goalFraction}
          color={snapshot.goalMet ? palette.ringGoalMet : palette.ring}
          trackColor={palette.track}
          modifiers={[size(84, 84)]}
        />
        <Column horizontalAlignment="center">
          {renderText(`${snapshot.todayCount}`, 24, 'bold', palette.primary)}
          {renderText(labels.goal, 12, 'bold', palette.secondary)}
        </Column>
      </Box>
      <Spacer modifiers={[height(6)]} />
      {renderText(`🔥 ${labels.streakShort}`, 14, 'bold', palette.streakText)}
    </Column>
  )

  const letter = (
    <Column
      horizontalAlignment="center"
      verticalArrangement="center"
      modifiers={[fillMaxSize(), background(palette.paper), cornerRadius(16)]}
    >
      {renderText(labels.letterTitle, 12, 'bold', palette.secondary)}
      {renderText(snapshot.glyph, 52, 'normal', palette.ink)}
      {renderText(snapshot.reading, 16, 'bold', palette.primary)}
    </Column>
  )

  return (
    <Row
      modifiers={[
        fillMaxSize(),
        background(palette.card),
        cornerRadius(24),
        paddingAll(10),
        openURL(homeUrl),
      ]}
    >
      {showsLetter ? [progress, letter] : progress}
    </Row>
  )
}
