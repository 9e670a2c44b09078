import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { BackHandler, View } from 'react-native'
import { ActionPair } from '@/components/ActionPair'
import { DoubleTapGuard } from '@/components/DoubleTapGuard'
import { IconButton } from '@/components/IconButton'
import { ListSection } from '@/components/ListSection'
import { PaperTile } from '@/components/PaperTile'
import { ProgressBar } from '@/components/ProgressBar'
import { ScreenLayout } from '@/components/ScreenLayout'
import { ThemedText } from '@/components/ThemedText'
import { getLetter } from '@/domain/letters'
import { LanguageOptions } from '@/features/settings/AppearanceOptions'
import { TimeField, WeekdayChips } from '@/features/settings/ReminderSchedule'
import { useLearnerActions, useLearnerStore } from '@/providers/contexts'
import { useLayout } from '@/theme/useLayout'
import { GoalOptions } from './GoalOptions'
import { ReminderPreview } from './ReminderPreview'
import { Welcome } from './Welcome'

const STEP_COUNT = 3

function StepIntro({ letterId, title, message }: { letterId: string; title: string; message: string }) {
  const { isStacked } = useLayout()
  return (
    <View className="flex-row items-center gap-4 pb-2 pt-1">
      {!isStacked && <PaperTile letter={getLetter(letterId)} size={84} />}
      <View className="flex-1">
        <ThemedText role="heading" size={24} weight="black">
          {title}
        </ThemedText>
        <ThemedText size={14} color="secondary">
          {message}
        </ThemedText>
      </View>
    </View>
  )
}

export function OnboardingScreen() {
  const { t } = useTranslation()
  const { completeOnboarding, setReminderOn } = useLearnerActions()
  const [stepIndex, setStepIndex] = useState(0)
  const [goal, setGoal] = useState(useLearnerStore((state) => state.settings.dailyGoal))

  useEffect(() => {
    if (stepIndex === 0) return
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setStepIndex(stepIndex - 1)
      return true
    })
    return () => subscription.remove()
  }, [stepIndex])

  async function finishOnboarding(isReminderOn: boolean) {
    await setReminderOn(isReminderOn)
    completeOnboarding(goal)
  }

  const header = stepIndex > 0 && (
    <>
      <IconButton icon="chevron-left" label={t('common.back')} onPress={() => setStepIndex(stepIndex - 1)} />
      <ProgressBar fraction={(stepIndex + 1) / STEP_COUNT} className="flex-1" />
    </>
  )
  const footer = (
    <DoubleTapGuard>
      {stepIndex < STEP_COUNT - 1 ? (
        <ActionPair primary={{ label: t('common.continue'), onPress: () => setStepIndex(stepIndex + 1) }} />
      ) : (
        <ActionPair
          primary={{ label: t('onboarding.reminder.accept'), onPress: () => finishOnboarding(true) }}
          secondary={{
            label: t('onboarding.reminder.skip'),
            icon: 'bell-slash',
            onPress: () => finishOnboarding(false),
          }}
        />
      )}
    </DoubleTapGuard>
  )

  return (
    <ScreenLayout key={stepIndex} header={header} footer={footer}>
      {stepIndex === 0 && (
        <>
          <Welcome />
          <LanguageOptions />
        </>
      )}
      {stepIndex === 1 && (
        <>
          <StepIntro
            letterId="hira_na"
            title={t('onboarding.goal.title')}
            message={t('onboarding.goal.message')}
          />
          <GoalOptions goal={goal} onChange={setGoal} />
        </>
      )}
      {stepIndex === 2 && (
        <>
          <StepIntro
            letterId="hira_ri"
            title={t('onboarding.reminder.title')}
            message={t('onboarding.reminder.message')}
          />
          <ListSection>
            <TimeField />
            <WeekdayChips />
          </ListSection>
          <ReminderPreview />
        </>
      )}
    </ScreenLayout>
  )
}
