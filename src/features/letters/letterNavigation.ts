import { router, useLocalSearchParams } from 'expo-router'
import { findLetter, type Letter } from '@/domain/letters'

export function openLetter(letter: Letter) {
  router.navigate(`/letter/${letter.id}`)
}

export function openTracePad(letter: Letter) {
  router.navigate(`/trace/${letter.id}`)
}

/** Returns undefined when the route's `letterId` names no letter. */
export function useRouteLetter(): Letter | undefined {
  return findLetter(useLocalSearchParams<{ letterId: string }>().letterId)
}
