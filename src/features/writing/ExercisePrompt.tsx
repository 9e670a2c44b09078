import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { IconButton } from '@/components/IconButton'
import { ThemedText } from '@/components/ThemedText'
import { FIXED_SHAPE_MAX_SCALE, useLayout } from '@/theme/useLayout'
import { Subtitle } from './Subtitle'
import type { ExerciseState } from './useExercise'

type ExercisePromptProps = { state: ExerciseState; caption: string | undefined; onPlaySound(): void }

export function ExercisePrompt({ state, caption, onPlaySound }: ExercisePromptProps) {
  const { t } = useTranslation()
  const { isShort } = useLayout()
  const { letter, kind, result, isGuided } = state
  const isLetterShown = isGuided || result !== null
  const isReadingShown = kind !== 'listening' || isLetterShown || caption !== undefined

  return (
    <View className="flex-row items-center gap-2.5 px-4 pb-2">
      <View className="flex-1">
        <Subtitle text={t(`prompts.${isGuided && kind !== 'new' ? 'trace' : kind}`)} caption={caption} />
        <View className="flex-row items-baseline gap-2">
          <ThemedText testID="prompt-reading" role="heading" size={isShort ? 24 : 32} weight="black">
            {isReadingShown ? letter.reading : '?'}
          </ThemedText>
          <ThemedText size={14} color="secondary" maxScale={FIXED_SHAPE_MAX_SCALE}>
            {t(`scripts.${letter.script}`)}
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
        onPress={onPlaySound}
      />
    </View>
  )
}
