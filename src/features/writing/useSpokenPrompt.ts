import { useEffect, useEffectEvent } from 'react'
import { useTranslation } from 'react-i18next'
import type { Exercise } from '@/domain/practiceSession'
import { getLetterLabel } from '@/i18n/letterLabels'
import { useAnnouncement } from '@/providers/contexts'
import { usePronunciation } from './usePronunciation'

/** Plays and announces each exercise once, as it starts. */
export function useSpokenPrompt(exercise: Exercise) {
  const { t } = useTranslation()
  const { letter, kind } = exercise
  const { playSound, playIfSoundOn, caption } = usePronunciation(letter)
  const autoplaySound = useEffectEvent(() => {
    if (kind === 'listening') playSound()
    if (kind === 'new' || kind === 'review') playIfSoundOn()
  })
  useEffect(() => autoplaySound(), [exercise])
  // In Listening the reading is the answer.
  useAnnouncement(kind === 'listening' ? undefined : `${t(`prompts.${kind}`)}: ${getLetterLabel(t, letter)}`)
  return { playSound, caption }
}
