import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Stepper } from '@/components/Stepper'
import { ThemedText } from '@/components/ThemedText'
import { MAX_DAILY_GOAL, MIN_DAILY_GOAL } from '@/domain/settings'
import { useServices } from '@/providers/contexts'
import { useLayout } from '@/theme/useLayout'

type GoalStepperProps = { title: string; detail: string; goal: number; onChange(goal: number): void }

export function GoalStepper({ title, detail, goal, onChange }: GoalStepperProps) {
  const { t } = useTranslation()
  const { isStacked } = useLayout()
  const { system } = useServices()

  function changeGoal(nextGoal: number) {
    onChange(nextGoal)
    system.announceText(`${title}: ${nextGoal}`)
  }

  return (
    <View className={isStacked ? 'gap-2' : 'flex-row items-center gap-2'}>
      <View className={isStacked ? '' : 'flex-1'}>
        <ThemedText weight="black">{title}</ThemedText>
        <ThemedText size={12} color="secondary">
          {detail}
        </ThemedText>
      </View>
      <Stepper
        value={goal}
        min={MIN_DAILY_GOAL}
        max={MAX_DAILY_GOAL}
        decreaseLabel={t('goal.decrease')}
        increaseLabel={t('goal.increase')}
        onChange={changeGoal}
      />
    </View>
  )
}
