import { useEffect, useState } from 'react'
import { View } from 'react-native'
import { IconButton } from './IconButton'
import { ThemedText } from './ThemedText'

const REPEAT_INTERVAL_MS = 110

type StepperProps = {
  value: number
  min: number
  max: number
  decreaseLabel: string
  increaseLabel: string
  onChange(value: number): void
}

/** Holding a button repeats its step. */
export function Stepper({ value, min, max, decreaseLabel, increaseLabel, onChange }: StepperProps) {
  const [heldStep, setHeldStep] = useState(0)

  useEffect(() => {
    const nextValue = value + heldStep
    if (heldStep === 0 || nextValue < min || nextValue > max) return
    const timer = setTimeout(() => onChange(nextValue), REPEAT_INTERVAL_MS)
    return () => clearTimeout(timer)
  }, [heldStep, max, min, onChange, value])

  const getStepProps = (step: number) => ({
    disabled: value + step < min || value + step > max,
    onPress: () => {
      setHeldStep(0)
      onChange(value + step)
    },
    onLongPress: () => setHeldStep(step),
    onPressOut: () => setHeldStep(0),
  })

  return (
    <View className="flex-row items-center">
      <IconButton icon="minus" label={decreaseLabel} {...getStepProps(-1)} />
      <ThemedText size={24} weight="black" className="min-w-12 px-2 text-center">
        {value}
      </ThemedText>
      <IconButton icon="plus" label={increaseLabel} {...getStepProps(1)} />
    </View>
  )
}
