import { getLetter, type Letter } from './letters'

/** Pairs that beginners confuse. Each key names a line in the `lookAlikes` translations. */
const LOOK_ALIKE_PAIRS = {
  nuMe: ['hira_nu', 'hira_me'],
} as const

export type LookAlikePairKey = keyof typeof LOOK_ALIKE_PAIRS

const PAIR_KEYS = Object.keys(LOOK_ALIKE_PAIRS) as LookAlikePairKey[]

function findPartnerId(key: LookAlikePairKey, letter: Letter): string | undefined {
  const [firstId, secondId] = LOOK_ALIKE_PAIRS[key]
  if (letter.id === firstId) return secondId
  return letter.id === secondId ? firstId : undefined
}

export function getLookAlikes(letter: Letter): Letter[] {
  return PAIR_KEYS.flatMap((key) => findPartnerId(key, letter) ?? []).map(getLetter)
}

export function findLookAlikePair(first: Letter, second: Letter): LookAlikePairKey | undefined {
  return PAIR_KEYS.find((key) => findPartnerId(key, first) === second.id)
}
