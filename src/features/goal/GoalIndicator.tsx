import { View } from 'react-native'
import { Icon } from '@/components/Icon'
import { ThemedText } from '@/components/ThemedText'
import { useFocusedState } from '@/providers/contexts'
import { selectTodayProgress } from '@/stores/selectors'
import { FIXED_SHAPE_MAX_SCALE } from '@/theme/useLayout'
import { GoalRing } from './GoalRing'

/** Today's goal in a practice header. `isCompact` puts the count inside the ring, beside a round's own count. */
export function GoalIndicator({ isCompact = false }: { isCompact?: boolean }) {
  const day = selectTodayProgress(useFocusedState())
  if (isCompact) {
    return (
      <GoalRing day={day} size={40}>
        <ThemedText size={12} weight="black" maxScale={1}>
          {day.attemptsCount}
        </ThemedText>
      </GoalRing>
    )
  }
  return (
    <View className="flex-row items-center gap-2">
      <GoalRing day={day} size={30}>
        {day.goalMet && <Icon name="check" size={12} color="green" />}
      </GoalRing>
      <ThemedText aria-hidden weight="black" maxScale={FIXED_SHAPE_MAX_SCALE}>
        {day.attemptsCount}/{day.goalAtThatDay}
      </ThemedText>
    </View>
  )
}
