import { readdirSync } from 'node:fs'
import { join } from 'node:path'
import { LETTERS } from '@/domain/letters'
import { AUDIO_CLIPS } from '@/services/audioClips'

const AUDIO_DIRECTORY = join(__dirname, '../../assets/audio')
const EXPECTED_FILE_NAMES = [...new Set(LETTERS.map((letter) => letter.audioFile))].sort()

test('assets/audio holds the audioFile of every letter and no other file', () => {
  expect(readdirSync(AUDIO_DIRECTORY).sort()).toEqual(EXPECTED_FILE_NAMES)
})

test('AUDIO_CLIPS has the audioFile of every letter and no other key', () => {
  expect(Object.keys(AUDIO_CLIPS).sort()).toEqual(EXPECTED_FILE_NAMES)
})
