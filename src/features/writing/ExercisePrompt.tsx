import { useEffect, useEffectEvent } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { IconButton } from '@/components/IconButton'
import { ThemedText } from '@/components/ThemedText'
import type { Exercise } from '@/domain/practiceSession'
import { useAnnouncement } from '@/providers/contexts'
import { FIXED_SHAPE_MAX_SCALE, useLayout } from '@/theme/useLayout'
import { Subtitle } from './Subtitle'
import type { ExerciseState } from './useExercise'
import { usePronunciation } from './usePronunciation'

export function ExercisePrompt({ exercise, state }: { exercise: Exercise; state: ExerciseState }) {
  const { t } = useTranslation()
  const { isShort } = useLayout()
  const { letter, kind, result, isGuided } = state
  const { playSound, playIfSoundOn, caption } = usePronunciation(letter)
  const autoplaySound = useEffectEvent(() => {
    if (kind === 'listening') playSound()
    if (kind === 'new' || kind === 'review') playIfSoundOn()
  })
  useEffect(() => autoplaySound(), [exercise])

  const isLetterShown = isGuided || result !== null
  const isReadingShown = kind !== 'listening' || isLetterShown || caption !== undefined
  const script = t(`scripts.${letter.script}`)
  useAnnouncement(kind === 'listening' ? undefined : `${t(`prompts.${kind}`)}: ${letter.reading}, ${script}`)

  return (
    <View className="flex-row items-center gap-2.5 px-4 pb-2">
      <View className="flex-1">
        <Subtitle text={t(`prompts.${isGuided && kind !== 'new' ? 'trace' : kind}`)} caption={caption} />
        <View className="flex-row items-baseline gap-2">
          <ThemedText testID="prompt-reading" role="heading" size={isShort ? 24 : 32} weight="black">
            {isReadingShown ? letter.reading : '?'}
          </ThemedText>
          <ThemedText size={14} color="secondary" maxScale={FIXED_SHAPE_MAX_SCALE}>
            {script}
          </ThemedText>
        </View>
      </View>
      {/* The slot is kept without the button, so that the text wraps alike before and after Check. */}
      <View className="w-12">
        {isLetterShown && (
          <IconButton icon="play" iconColor="blue" label={t('letter.playDemo')} onPress={state.playDemo} />
        )}
      </View>
      <IconButton
        icon="volume-high"
        tone={kind === 'listening' ? 'blue' : 'neutral'}
        iconColor={kind === 'listening' ? undefined : 'blue'}
        label={t('sound.play')}
        onPress={playSound}
      />
    </View>
  )
}
