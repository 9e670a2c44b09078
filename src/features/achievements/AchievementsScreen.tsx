import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Chip } from '@/components/Chip'
import { Icon } from '@/components/Icon'
import { PressableSurface } from '@/components/PressableSurface'
import { ScreenLayout } from '@/components/ScreenLayout'
import { Sheet } from '@/components/Sheet'
import { ThemedText } from '@/components/ThemedText'
import { ACHIEVEMENTS, createMetricReader, type AchievementId } from '@/domain/achievements'
import { BackHeader } from '@/features/navigation/BackButton'
import { useDateFormatter } from '@/i18n/useDateFormatter'
import { useFocusedState } from '@/providers/contexts'
import { selectStreak } from '@/stores/selectors'
import { useLayout } from '@/theme/useLayout'
import { AchievementBadge } from './AchievementBadge'

const MAX_COLUMN_COUNT = 4
const MIN_CARD_TEXT_WIDTH = 118

type BadgeEntry = {
  id: AchievementId
  title: string
  condition: string
  /** The unlock date, or the progress while locked. */
  status: string
  fullStatus: string
  lockedFraction: number | undefined
}

function useBadgeEntries(): BadgeEntry[] {
  const { t } = useTranslation()
  const formatDate = useDateFormatter()
  const state = useFocusedState()
  const { progress, today } = state
  const readMetric = createMetricReader(progress, today)

  return ACHIEVEMENTS.map(({ id, metric, threshold }) => {
    const text = {
      id,
      title: t(`achievements.items.${id}.title`),
      condition: t(`achievements.items.${id}.condition`),
    }
    const unlock = progress.achievements[id]
    if (unlock) {
      const fullStatus = t('achievements.unlockedOn', { date: formatDate(unlock.localDate, 'fullDate') })
      return {
        ...text,
        status: formatDate(unlock.localDate, 'dayAndMonth'),
        fullStatus,
        lockedFraction: undefined,
      }
    }
    // Only the current streak can still grow to the threshold.
    const value = metric === 'longestStreak' ? selectStreak(state).current : readMetric(metric)
    const completedCount = Math.min(value, threshold)
    const status = t('goal.countOfGoal', { completedCount, goal: threshold })
    return {
      ...text,
      status,
      fullStatus: t('achievements.locked', { status }),
      lockedFraction: completedCount / threshold,
    }
  })
}

function BadgeCard({ entry, onPress }: { entry: BadgeEntry; onPress(): void }) {
  const { isStacked } = useLayout()
  const { id, title, condition, status, fullStatus, lockedFraction } = entry
  return (
    <PressableSurface
      label={`${title}. ${condition} ${fullStatus}`}
      onPress={onPress}
      className="grow"
      contentClassName="items-center gap-1 px-1 py-3"
    >
      <AchievementBadge achievementId={id} size={70} lockedFraction={lockedFraction} />
      <View className="grow justify-center">
        <ThemedText size={isStacked ? 16 : 14} weight="black" className="text-center">
          {title}
        </ThemedText>
      </View>
      <View className="flex-row items-center gap-1">
        {lockedFraction !== undefined && <Icon name="lock" size={10} color="secondary" />}
        <ThemedText size={12} color="secondary">
          {status}
        </ThemedText>
      </View>
    </PressableSurface>
  )
}

export function AchievementsScreen() {
  const { t } = useTranslation()
  const { isStacked, columnTextWidth } = useLayout()
  const entries = useBadgeEntries()
  const [openedId, setOpenedId] = useState<AchievementId>()
  const openedEntry = entries.find(({ id }) => id === openedId)
  const unlocked = entries.filter(({ lockedFraction }) => lockedFraction === undefined)
  const locked = entries.filter(({ lockedFraction }) => lockedFraction !== undefined)
  const columnCount = isStacked
    ? 1
    : Math.min(MAX_COLUMN_COUNT, Math.floor(columnTextWidth / MIN_CARD_TEXT_WIDTH))

  const header = (
    <>
      <BackHeader title={t('achievements.title')} />
      {!isStacked && (
        <ThemedText weight="black" color="secondary">
          {unlocked.length}/{entries.length}
        </ThemedText>
      )}
    </>
  )

  return (
    <ScreenLayout header={header}>
      <View className="-m-[5px] flex-row flex-wrap">
        {[...unlocked, ...locked].map((entry) => (
          <View
            key={entry.id}
            className="p-[5px]"
            style={{ width: `${Math.floor(1000 / columnCount) / 10}%` }}
          >
            <BadgeCard entry={entry} onPress={() => setOpenedId(entry.id)} />
          </View>
        ))}
      </View>
      {openedEntry && (
        <Sheet title={openedEntry.title} onClose={() => setOpenedId(undefined)}>
          <View className="items-center gap-3 pb-4">
            <AchievementBadge
              achievementId={openedEntry.id}
              size={132}
              lockedFraction={openedEntry.lockedFraction}
            />
            <ThemedText className="text-center">{openedEntry.condition}</ThemedText>
            {openedEntry.lockedFraction === undefined ? (
              <Chip icon="circle-check" tone="green" label={openedEntry.fullStatus} />
            ) : (
              <Chip icon="lock" label={openedEntry.fullStatus} />
            )}
          </View>
        </Sheet>
      )}
    </ScreenLayout>
  )
}
