import { router } from 'expo-router'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ConfirmSheet } from '@/components/ConfirmSheet'
import { ListItem } from '@/components/ListItem'
import { ListSection } from '@/components/ListSection'
import { ScreenLayout } from '@/components/ScreenLayout'
import { ScreenTitle } from '@/components/ScreenTitle'
import { Sheet } from '@/components/Sheet'
import { GoalControl } from '@/features/goal/GoalControl'
import { useFocusedState } from '@/providers/contexts'
import { LanguageOptions, ThemeOptions } from './AppearanceOptions'
import { PermissionBanner } from './PermissionBanner'
import { TimeField, WeekdayChips } from './ReminderSchedule'

export function SettingsScreen() {
  const { t } = useTranslation()
  const state = useFocusedState()
  const { settings, actions } = state
  const [openSheet, setOpenSheet] = useState<'goal' | 'theme' | 'language' | 'reset' | null>(null)
  const closeSheet = () => setOpenSheet(null)

  return (
    <ScreenLayout header={<ScreenTitle title={t('tabs.settings')} />}>
      <PermissionBanner />
      <ListSection>
        <ListItem
          icon="bullseye"
          tone="blue"
          label={t('goal.title')}
          value={String(settings.dailyGoal)}
          onPress={() => setOpenSheet('goal')}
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
          onPress={() => setOpenSheet('theme')}
        />
        <ListItem
          icon="language"
          tone="green"
          label={t('settings.language')}
          value={t('languageName')}
          onPress={() => setOpenSheet('language')}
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
          onPress={() => setOpenSheet('reset')}
        />
      </ListSection>

      {openSheet === 'goal' && (
        <Sheet title={t('goal.title')} onClose={closeSheet}>
          <GoalControl state={state} />
        </Sheet>
      )}
      {openSheet === 'theme' && (
        <Sheet title={t('settings.theme')} onClose={closeSheet}>
          <ThemeOptions />
        </Sheet>
      )}
      {openSheet === 'language' && (
        <Sheet title={t('settings.language')} onClose={closeSheet}>
          <LanguageOptions />
        </Sheet>
      )}
      {openSheet === 'reset' && (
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
