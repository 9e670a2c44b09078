import { View } from 'react-native'
import Svg, { Circle, Polygon } from 'react-native-svg'
import { Glyph } from '@/components/Glyph'
import { Icon, type IconName } from '@/components/Icon'
import { ProgressRing } from '@/components/ProgressRing'
import type { AchievementId } from '@/domain/achievements'
import { getLetter } from '@/domain/letters'
import { useTheme } from '@/theme/ThemeProvider'
import type { Tone } from '@/theme/tokens'

/** `rank` shapes the medal: a disc, a hexagon, then a twelve-pointed seal for the hardest. */
type BadgeStyle = { tone: Tone; rank: 1 | 2 | 3 } & ({ icon: IconName } | { letterId: string })

export const BADGE_STYLES: Record<AchievementId, BadgeStyle> = {
  firstLetter: { icon: 'pen-nib', tone: 'green', rank: 1 },
  attempts10: { icon: 'pencil', tone: 'green', rank: 1 },
  attempts100: { icon: 'paintbrush', tone: 'green', rank: 2 },
  attempts500: { icon: 'scroll', tone: 'green', rank: 3 },
  perfectScore: { icon: 'gem', tone: 'purple', rank: 3 },
  firstReview: { icon: 'rotate', tone: 'blue', rank: 1 },
  firstGoal: { icon: 'flag', tone: 'blue', rank: 1 },
  goals7: { icon: 'bullseye', tone: 'blue', rank: 2 },
  goals30: { icon: 'mountain-sun', tone: 'blue', rank: 3 },
  streak3: { icon: 'fire-flame-simple', tone: 'orange', rank: 1 },
  streak7: { icon: 'fire', tone: 'orange', rank: 2 },
  streak30: { icon: 'meteor', tone: 'orange', rank: 2 },
  streak100: { icon: 'dragon', tone: 'red', rank: 3 },
  memoryPlayed: { icon: 'brain', tone: 'purple', rank: 1 },
  listeningPlayed: { icon: 'headphones', tone: 'blue', rank: 1 },
  flashcardsPlayed: { icon: 'clone', tone: 'orange', rank: 1 },
  flashcardsPerfect: { icon: 'bolt', tone: 'orange', rank: 2 },
  hiraganaMastered10: { icon: 'seedling', tone: 'green', rank: 1 },
  hiraganaDrawn: { letterId: 'hira_a', tone: 'green', rank: 2 },
  hiraganaMastered46: { icon: 'torii-gate', tone: 'red', rank: 3 },
  katakanaMastered10: { icon: 'star', tone: 'purple', rank: 1 },
  katakanaDrawn: { letterId: 'kata_a', tone: 'purple', rank: 2 },
  katakanaMastered46: { icon: 'vihara', tone: 'purple', rank: 3 },
  allMastered: { icon: 'crown', tone: 'orange', rank: 3 },
}

const CORNER_RADII = { 2: [42], 3: [44, 38] }
const CORNER_COUNTS = { 2: 6, 3: 24 }

/** Draws in a 100-unit view box, centred at (50, `centerY`). */
function MedalShape({ rank, color, centerY }: { rank: BadgeStyle['rank']; color: string; centerY: number }) {
  if (rank === 1) return <Circle cx={50} cy={centerY} r={43} fill={color} />
  const corners = Array.from({ length: CORNER_COUNTS[rank] }, (_, index) => {
    const angle = (2 * Math.PI * index) / CORNER_COUNTS[rank]
    const radius = CORNER_RADII[rank][index % CORNER_RADII[rank].length]
    return `${50 + radius * Math.sin(angle)},${centerY - radius * Math.cos(angle)}`
  })
  return (
    <Polygon
      points={corners.join(' ')}
      fill={color}
      stroke={color}
      strokeWidth={rank === 2 ? 10 : 6}
      strokeLinejoin="round"
    />
  )
}

type AchievementBadgeProps = {
  achievementId: AchievementId
  size: number
  /** The share of the condition reached. It makes the badge a locked one. */
  lockedFraction?: number
}

export function AchievementBadge({ achievementId, size, lockedFraction }: AchievementBadgeProps) {
  const style = BADGE_STYLES[achievementId]
  const { fill, edge } = useTheme().tones[style.tone]
  const color = lockedFraction === undefined ? 'onFill' : 'muted'
  const face =
    'icon' in style ? (
      <Icon name={style.icon} size={size * 0.36} color={color} />
    ) : (
      <Glyph letter={getLetter(style.letterId)} size={size * 0.56} color={color} />
    )

  if (lockedFraction !== undefined) {
    return (
      <ProgressRing fraction={lockedFraction} size={size} thickness={size / 14} tone="blue">
        {face}
      </ProgressRing>
    )
  }
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <MedalShape rank={style.rank} color={edge} centerY={53} />
        <MedalShape rank={style.rank} color={fill} centerY={47} />
        <Circle cx={50} cy={47} r={32} fill="white" opacity={0.3} />
      </Svg>
      <View className="absolute inset-0 items-center justify-center" style={{ paddingBottom: size * 0.06 }}>
        {face}
      </View>
    </View>
  )
}
