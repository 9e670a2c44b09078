import { createAudioPlayer, setAudioModeAsync } from 'expo-audio'
import { AUDIO_CLIPS } from './audioClips'
import type { PronunciationPlayer } from './services'

/**
 * Each playback has its own native player, so it starts at the beginning of the clip and inherits no
 * earlier failure. `playClip` resolves when its clip has ended or the next one has replaced it.
 */
export function createPronunciationPlayer(): PronunciationPlayer {
  let stopCurrentClip: (() => void) | undefined

  return {
    async playClip(audioFile) {
      if (!(audioFile in AUDIO_CLIPS)) throw new Error(`Unknown audioFile "${audioFile}"`)
      // The app's own sound setting decides, not the ringer switch. Other apps' audio keeps playing.
      await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' })
      stopCurrentClip?.()

      const player = createAudioPlayer(AUDIO_CLIPS[audioFile])
      return new Promise((resolve, reject) => {
        // A load or decode failure is reported only through this event; play() does not throw for it.
        const subscription = player.addListener('playbackStatusUpdate', ({ error, didJustFinish }) => {
          if (error) reject(new Error(`Playing audioFile "${audioFile}" failed: ${error}`))
          if (error || didJustFinish) stopClip()
        })

        function stopClip() {
          stopCurrentClip = undefined
          subscription.remove()
          player.release()
          resolve()
        }

        stopCurrentClip = stopClip
        player.play()
      })
    },
  }
}
