import { View } from 'react-native'
import type { Letter } from '@/domain/letters'
import type { Tone } from '@/theme/tokens'
import { Glyph } from './Glyph'
import { Icon, type IconName } from './Icon'
import { Surface } from './Surface'

type PaperTileProps = { letter: Letter; size: number; badge?: { icon: IconName; tone: Tone } }

/** A letter on a small sheet of paper: the picture of onboarding and empty states. */
export function PaperTile({ letter, size, badge }: PaperTileProps) {
  return (
    <View>
      <Surface
        variant="paper"
        radius={size * 0.24}
        className="items-center justify-center"
        style={{ width: size, height: size + 3 }}
      >
        <Glyph letter={letter} size={size * 0.8} />
      </Surface>
      {badge && (
        <Surface
          variant="filled"
          tone={badge.tone}
          edgeWidth={4}
          className="absolute -bottom-3 -right-4 h-12 w-12 items-center justify-center"
        >
          <Icon name={badge.icon} size={20} color="onFill" />
        </Surface>
      )}
    </View>
  )
}
