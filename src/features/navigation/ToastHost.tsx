import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { IconTile } from '@/components/IconTile'
import { SlideIn } from '@/components/SlideIn'
import { Surface } from '@/components/Surface'
import { ThemedText } from '@/components/ThemedText'
import { AchievementBadge } from '@/features/achievements/AchievementBadge'
import { useAnnouncement, useLearnerActions, useLearnerStore } from '@/providers/contexts'
import type { Toast } from '@/stores/learnerState'

const TOAST_DURATIONS_MS = { achievement: 3000, message: 5000 }
const MESSAGE_STYLES = {
  success: { icon: 'circle-check', tone: 'green' },
  warning: { icon: 'triangle-exclamation', tone: 'orange' },
} as const
/** A toast must stay within the header and prompt, clear of the pad. */
const TOAST_MAX_SCALE = 1.15

function ToastCard({ toast }: { toast: Toast }) {
  const { t } = useTranslation()
  const { dismissToast } = useLearnerActions()
  const isAchievement = toast.kind === 'achievement'
  const title = isAchievement
    ? t(`achievements.items.${toast.achievementId}.title`)
    : t(`toasts.${toast.kind}.title`)
  const message = t(`toasts.${toast.kind}.message`)
  const messageStyle = MESSAGE_STYLES[toast.kind === 'resetDone' ? 'success' : 'warning']
  useAnnouncement(`${title}. ${message}`)

  useEffect(() => {
    const timer = setTimeout(dismissToast, TOAST_DURATIONS_MS[isAchievement ? 'achievement' : 'message'])
    return () => clearTimeout(timer)
  }, [dismissToast, isAchievement])

  return (
    <SlideIn offset={-20} style={{ width: '100%', maxWidth: 440 }}>
      <Surface
        testID="toast"
        variant="tinted"
        tone={isAchievement ? 'purple' : messageStyle.tone}
        radius={20}
        edgeWidth={4}
        className="flex-row items-center gap-3 px-3 py-1.5"
      >
        {isAchievement ? (
          <AchievementBadge achievementId={toast.achievementId} size={42} />
        ) : (
          <IconTile {...messageStyle} size={42} />
        )}
        <View className="flex-1">
          <ThemedText weight="black" maxScale={TOAST_MAX_SCALE}>
            {title}
          </ThemedText>
          <ThemedText size={14} maxScale={TOAST_MAX_SCALE}>
            {message}
          </ThemedText>
        </View>
      </Surface>
    </SlideIn>
  )
}

/** Shows the queued toasts one at a time. Touches pass through them. */
export function ToastHost() {
  const toast = useLearnerStore((state): Toast | undefined => state.toasts[0])
  const { top } = useSafeAreaInsets()
  if (!toast) return null
  return (
    <View pointerEvents="none" className="absolute inset-x-0 items-center px-3" style={{ top: top + 2 }}>
      <ToastCard key={toast.kind === 'achievement' ? toast.achievementId : toast.kind} toast={toast} />
    </View>
  )
}
