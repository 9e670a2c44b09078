import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import type { Letter } from '@/domain/letters'
import { useLearnerStore, useServices } from '@/providers/contexts'

/** `caption` stands in for the sound after a play request that stayed silent. */
export function usePronunciation(letter: Letter) {
  const { t } = useTranslation()
  const { audio, logger, system } = useServices()
  const isSoundOn = useLearnerStore((state) => state.settings.soundOn)
  const [silentLetter, setSilentLetter] = useState<Letter | null>(null)
  const caption = t(isSoundOn ? 'sound.failedCaption' : 'sound.offCaption', { reading: letter.reading })

  function showCaption() {
    setSilentLetter(letter)
    system.announceText(caption)
  }

  function playSound() {
    if (!isSoundOn) return showCaption()
    setSilentLetter(null)
    audio.playClip(letter.audioFile).catch((error: unknown) => {
      logger.logError(`Playback failed for audioFile "${letter.audioFile}"`, error)
      showCaption()
    })
  }

  /** For a letter whose reading is on screen anyway: with sound off, it needs no caption. */
  function playIfSoundOn() {
    if (isSoundOn) playSound()
  }

  return { playSound, playIfSoundOn, caption: silentLetter === letter ? caption : undefined }
}
