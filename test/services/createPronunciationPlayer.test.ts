import { createAudioPlayer, setAudioModeAsync, type AudioPlayer, type AudioStatus } from 'expo-audio'
import { createPronunciationPlayer } from '@/services/createPronunciationPlayer'

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }))
// Jest gives every asset the same ID.
jest.mock('@/services/audioClips', () => ({ AUDIO_CLIPS: { 'a.m4a': 1, 'ka.m4a': 2 } }))

/** Like the native object, it throws when it is used after release(). */
function createNativePlayer(source: unknown) {
  const listeners = new Set<(status: Partial<AudioStatus>) => void>()
  const player = {
    source,
    isPlaying: false,
    isReleased: false,
    play: () => void (player.isPlaying = true),
    release() {
      if (player.isReleased) throw new Error('The player is already released')
      player.isPlaying = false
      player.isReleased = true
    },
    addListener(eventName: string, listener: (status: Partial<AudioStatus>) => void) {
      if (eventName === 'playbackStatusUpdate') listeners.add(listener)
      return { remove: () => listeners.delete(listener) }
    },
    emitStatus: (status: Partial<AudioStatus>) =>
      listeners.forEach((listener) => listener({ error: null, didJustFinish: false, ...status })),
  }
  return player
}

let nativePlayers: ReturnType<typeof createNativePlayer>[]
let audio: ReturnType<typeof createPronunciationPlayer>

async function startClip(audioFile: string) {
  const playback = audio.playClip(audioFile)
  await new Promise(setImmediate)
  return { playback, player: nativePlayers[nativePlayers.length - 1] }
}

beforeEach(() => {
  nativePlayers = []
  audio = createPronunciationPlayer()
  jest.mocked(setAudioModeAsync).mockReset()
  jest.mocked(createAudioPlayer).mockImplementation((source) => {
    const player = createNativePlayer(source)
    nativePlayers.push(player)
    return player as unknown as AudioPlayer
  })
})

test('plays the asset of audioFile', async () => {
  const { player } = await startClip('ka.m4a')
  expect(player).toMatchObject({ source: 2, isPlaying: true })
})

test('plays with the ringer switch off', async () => {
  await startClip('ka.m4a')
  expect(setAudioModeAsync).toHaveBeenCalledWith(expect.objectContaining({ playsInSilentMode: true }))
})

test('keeps playing through status updates before the end', async () => {
  const { player } = await startClip('ka.m4a')
  player.emitStatus({ isLoaded: true })
  expect(player.isPlaying).toBe(true)
})

test('resolves and releases the player at the end of the clip', async () => {
  const { playback, player } = await startClip('ka.m4a')
  player.emitStatus({ didJustFinish: true })
  await playback
  expect(player.isReleased).toBe(true)
})

test('a replay starts from the beginning in a new player', async () => {
  const { player } = await startClip('ka.m4a')
  player.emitStatus({ didJustFinish: true })
  await startClip('ka.m4a')
  expect(nativePlayers.map(({ isPlaying }) => isPlaying)).toEqual([false, true])
})

test('of two clips requested at once only the second keeps a player', async () => {
  const firstPlayback = audio.playClip('a.m4a')
  await startClip('ka.m4a')
  await firstPlayback
  expect(nativePlayers).toMatchObject([
    { source: 1, isReleased: true },
    { source: 2, isPlaying: true },
  ])
})

test('rejects and releases the player on status.error', async () => {
  const { playback, player } = await startClip('ka.m4a')
  player.emitStatus({ error: 'Decoder failed' })
  await expect(playback).rejects.toThrow('Playing audioFile "ka.m4a" failed: Decoder failed')
  expect(player.isReleased).toBe(true)
})

test('rejects when the audio session cannot be configured', async () => {
  jest.mocked(setAudioModeAsync).mockRejectedValue(new Error('Session unavailable'))
  await expect(audio.playClip('ka.m4a')).rejects.toThrow('Session unavailable')
})

test('rejects an unknown audioFile', async () => {
  await expect(audio.playClip('ga.m4a')).rejects.toThrow('Unknown audioFile "ga.m4a"')
})
