import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { ConfirmSheet } from '@/components/ConfirmSheet'
import { ListItem } from '@/components/ListItem'
import { ListSection } from '@/components/ListSection'
import { ScreenLayout } from '@/components/ScreenLayout'
import { ScreenTitle } from '@/components/ScreenTitle'
import { Sheet } from '@/components/Sheet'
import { GoalControl } from '@/features/goal/GoalControl'
import { useSheetState } from '@/features/navigation/useSheetState'
import { useFocusedState } from '@/providers/contexts'
import { LanguageOptions, ThemeOptions } from './AppearanceOptions'
import { PermissionBanner } from './PermissionBanner'
import { TimeField, WeekdayChips } from './ReminderSchedule'

export function SettingsScreen() {
  const { t } = useTranslation()
  const state = useFocusedState()
  const { settings, actions } = state
  const { sheetName, openSheet, closeSheet } = useSheetState<'goal' | 'theme' | 'language' | 'reset'>()

  return (
    <ScreenLayout header={<ScreenTitle title={t('tabs.settings')} />}>
      <PermissionBanner />
      <ListSection>
        <ListItem
          icon="bullseye"
          tone="blue"
          label={t('goal.title')}
          value={String(settings.dailyGoal)}
          onPress={() => openSheet('goal')}
        />
        <ListItem
          icon="bell"
          tone="orange"
          label={t('settings.reminder')}
          isOn={settings.reminderOn}
          onPress={() => actions.setReminderOn(!settings.reminderOn)}
        />
        {settings.reminderOn && <TimeField />}
        {settings.reminderOn && <WeekdayChips />}
      </ListSection>
      <ListSection>
        <ListItem
          icon="moon"
          tone="purple"
          label={t('settings.theme')}
          value={t(`settings.themes.${settings.theme}`)}
          onPress={() => openSheet('theme')}
        />
        <ListItem
          icon="language"
          tone="green"
          label={t('settings.language')}
          value={t('languageName')}
          onPress={() => openSheet('language')}
        />
        <ListItem
          icon="volume-high"
          tone="blue"
          label={t('settings.sound')}
          isOn={settings.soundOn}
          onPress={() => actions.updateSettings({ soundOn: !settings.soundOn })}
        />
      </ListSection>
      <ListSection>
        <ListItem
          icon="circle-info"
          tone="blue"
          label={t('about.title')}
          onPress={() => router.navigate('/about')}
        />
        <ListItem
          icon="trash-can"
          tone="red"
          label={t('settings.reset.label')}
          onPress={() => openSheet('reset')}
        />
      </ListSection>

      {sheetName === 'goal' && (
        <Sheet title={t('goal.title')} onClose={closeSheet}>
          <GoalControl state={state} />
        </Sheet>
      )}
      {sheetName === 'theme' && (
        <Sheet title={t('settings.theme')} onClose={closeSheet}>
          <ThemeOptions onSelected={closeSheet} />
        </Sheet>
      )}
      {sheetName === 'language' && (
        <Sheet title={t('settings.language')} onClose={closeSheet}>
          <LanguageOptions onSelected={closeSheet} />
        </Sheet>
      )}
      {sheetName === 'reset' && (
        <ConfirmSheet
          title={t('settings.reset.title')}
          message={t('settings.reset.message')}
          confirmLabel={t('settings.reset.confirm')}
          cancelLabel={t('settings.reset.cancel')}
          onConfirm={() => {
            closeSheet()
            void actions.resetProgress()
          }}
          onCancel={closeSheet}
        />
      )}
    </ScreenLayout>
  )
}
