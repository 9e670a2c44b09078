import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Button } from '@/components/Button'
import { Icon } from '@/components/Icon'
import { ThemedText } from '@/components/ThemedText'
import { useLearnerStore, useServices } from '@/providers/contexts'
import { useTheme } from '@/theme/ThemeProvider'

/** Shows while reminders are on and the system would not deliver them. */
export function PermissionBanner() {
  const { t } = useTranslation()
  const { system, logger } = useServices()
  const backgroundColor = useTheme().tones.orange.tint
  const isBlocked = useLearnerStore(
    (state) => state.settings.reminderOn && state.notificationPermission === 'denied',
  )
  if (!isBlocked) return null

  const openSettings = () =>
    system.openSettings().catch((error: unknown) => logger.logError('System settings failed to open', error))
  return (
    <View className="gap-3 rounded-3xl p-3.5" style={{ backgroundColor }}>
      <View className="flex-row items-center gap-3">
        <Icon name="bell-slash" size={18} color="orange" />
        <ThemedText role="alert" size={14} className="flex-1">
          {t('settings.permissionDenied')}
        </ThemedText>
      </View>
      <Button label={t('settings.openSystemSettings')} tone="neutral" onPress={openSettings} />
    </View>
  )
}
