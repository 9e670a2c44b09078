import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Icon } from '@/components/Icon'
import { ThemedText } from '@/components/ThemedText'
import type { OverlayMarker } from './getOverlay'
import { PaperMarker } from './PaperMarker'

const MARKER_ICONS = { lift: 'hand', continue: 'link', remove: 'xmark' } as const
const LABEL_GAP = 0.05

/** Shows where to lift the finger, where to keep it down and what to leave out. Each kind is named once. */
export function OverlayMarkers({ markers, size }: { markers: OverlayMarker[]; size: number }) {
  const { t } = useTranslation()
  if (markers.length === 0) return null

  const [{ kind, position }] = markers
  // The label extends towards the middle of the paper, so it never leaves it.
  const side =
    position.x < 0.5
      ? { left: (position.x + LABEL_GAP) * size }
      : { right: (1 - position.x + LABEL_GAP) * size }
  const top = Math.min(size - 28, Math.max(4, position.y * size - 12))
  return (
    <>
      {markers.map((marker, index) => (
        <PaperMarker key={index} position={marker.position} size={size} tone="red">
          <Icon name={MARKER_ICONS[marker.kind]} size={size < 300 ? 10 : 13} color="onFill" />
        </PaperMarker>
      ))}
      <View aria-hidden className="absolute rounded-full bg-primary px-2.5 py-1" style={[side, { top }]}>
        <ThemedText size={12} weight="black" color="page" maxScale={1}>
          {t(`pad.markers.${kind}`)}
        </ThemedText>
      </View>
    </>
  )
}
