import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { OptionCard } from '@/components/OptionCard'
import { ProgressRing } from '@/components/ProgressRing'
import { Surface } from '@/components/Surface'
import { ThemedText } from '@/components/ThemedText'
import { estimateMinutes } from '@/domain/practiceTime'
import { GoalStepper } from '@/features/goal/GoalStepper'

const PRESETS = [
  { name: 'easy', goal: 5 },
  { name: 'steady', goal: 10 },
  { name: 'serious', goal: 20 },
] as const
const FULL_RING_GOAL = 20

export function GoalOptions({ goal, onChange }: { goal: number; onChange(goal: number): void }) {
  const { t } = useTranslation()
  const getDuration = (letterCount: number) =>
    t('common.aboutMinutes', { count: estimateMinutes(letterCount) })
  return (
    <>
      <View role="radiogroup" className="gap-3">
        {PRESETS.map((preset) => (
          <OptionCard
            key={preset.name}
            title={t(`onboarding.presets.${preset.name}`)}
            detail={`${t('onboarding.perDay', { goal: preset.goal })} · ${getDuration(preset.goal)}`}
            leading={
              <ProgressRing fraction={preset.goal / FULL_RING_GOAL} size={48} thickness={6} tone="blue">
                <ThemedText weight="black" maxScale={1}>
                  {preset.goal}
                </ThemedText>
              </ProgressRing>
            }
            isSelected={goal === preset.goal}
            onSelect={() => onChange(preset.goal)}
          />
        ))}
      </View>
      <Surface className="p-4">
        <GoalStepper
          title={t('onboarding.customGoal')}
          detail={getDuration(goal)}
          goal={goal}
          onChange={onChange}
        />
      </Surface>
    </>
  )
}
