import type { TFunction } from 'i18next'
import { useTranslation } from 'react-i18next'
import { Pressable, ScrollView, View } from 'react-native'
import { Button } from '@/components/Button'
import { Chip } from '@/components/Chip'
import { Icon } from '@/components/Icon'
import { IconButton } from '@/components/IconButton'
import { useBottomPadding } from '@/components/ScreenLayout'
import { ThemedText } from '@/components/ThemedText'
import { useLearnerStore } from '@/providers/contexts'
import { useLayout } from '@/theme/useLayout'
import type { ExerciseState } from './useExercise'

function getStatusText(t: TFunction, { letter, strokes, demoKey }: ExerciseState): string {
  const total = letter.strokes.length
  if (demoKey !== null && strokes.length === 0) return t('pad.watchDemo')
  if (strokes.length === 0) return t('pad.start')
  return strokes.length < total ? t('pad.nextStroke', { number: strokes.length + 1, total }) : t('pad.ready')
}

function RevealButton({ label, onPress }: { label: string; onPress(): void }) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className="min-h-11 flex-row items-center gap-2 px-4 active:opacity-60"
    >
      <Icon name="eye" color="blue" />
      <ThemedText weight="black" color="blue" className="shrink">
        {label}
      </ThemedText>
    </Pressable>
  )
}

export function PadControls({ state }: { state: ExerciseState }) {
  const { t } = useTranslation()
  const { isShort, isStacked } = useLayout()
  const paddingBottom = useBottomPadding()
  const { letter, kind, isGuided, strokes } = state
  const isUnseen = useLearnerStore((current) => !current.progress.letterStats[letter.id])
  const isCompact = isShort || isStacked
  const disabled = strokes.length === 0
  const editActions = [
    { icon: 'rotate-left', label: t('pad.undo'), onPress: state.undoStroke, disabled },
    { icon: 'eraser', label: t('pad.clear'), onPress: state.clearPad, disabled },
  ] as const
  // お and を sound the same.
  const homophone =
    kind === 'listening' && (letter.reading === 'o' || letter.reading === 'wo') && letter.reading

  return (
    <View className="flex-1 gap-2 px-4" style={{ paddingBottom }}>
      {!isCompact && (
        <View className="flex-row gap-3">
          {editActions.map((action) => (
            <Button key={action.icon} {...action} tone="neutral" className="min-w-[46%] flex-auto" />
          ))}
        </View>
      )}
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={{ alignItems: 'center', gap: 2 }}>
        {homophone && !isGuided && (
          <Chip icon="lightbulb" tone="blue" label={t(`listening.cues.${homophone}`)} />
        )}
        {isGuided ? (
          <ThemedText size={14} color="secondary" className="pt-1 text-center">
            {getStatusText(t, state)}
          </ThemedText>
        ) : (
          <RevealButton label={t(isUnseen ? 'pad.showMeNew' : 'pad.showMe')} onPress={state.revealLetter} />
        )}
      </ScrollView>
      <View className="flex-row items-center gap-2">
        {isCompact && editActions.map((action) => <IconButton key={action.icon} {...action} />)}
        <Button label={t('pad.check')} onPress={state.checkDrawing} disabled={disabled} className="flex-1" />
      </View>
    </View>
  )
}
