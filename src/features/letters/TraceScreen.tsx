import { View } from 'react-native'
import { ScreenFrame } from '@/components/ScreenLayout'
import { GoalIndicator } from '@/features/goal/GoalIndicator'
import { CloseButton } from '@/features/navigation/BackButton'
import { NotFoundScreen } from '@/features/navigation/ErrorScreens'
import { useRouteLetter } from './letterNavigation'
import { TraceExercise } from './TraceExercise'

export function TraceScreen() {
  const letter = useRouteLetter()
  if (!letter) return <NotFoundScreen />
  const header = (
    <>
      <CloseButton />
      <View className="flex-1" />
      <GoalIndicator />
    </>
  )
  return (
    <ScreenFrame header={header}>
      <TraceExercise letter={letter} />
    </ScreenFrame>
  )
}
