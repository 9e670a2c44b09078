import { getLetter, type Letter } from './letters'

/** Pairs that beginners confuse. Each key names a line in the `lookAlikes` translations. */
const LOOK_ALIKE_PAIRS = {
  hiraAO: ['hira_a', 'hira_o'],
  hiraAMe: ['hira_a', 'hira_me'],
  hiraIRi: ['hira_i', 'hira_ri'],
  hiraIKo: ['hira_i', 'hira_ko'],
  hiraURa: ['hira_u', 'hira_ra'],
  hiraUTsu: ['hira_u', 'hira_tsu'],
  hiraKiSa: ['hira_ki', 'hira_sa'],
  hiraKuHe: ['hira_ku', 'hira_he'],
  hiraKeHa: ['hira_ke', 'hira_ha'],
  hiraKoNi: ['hira_ko', 'hira_ni'],
  hiraSaChi: ['hira_sa', 'hira_chi'],
  hiraShiTsu: ['hira_shi', 'hira_tsu'],
  hiraSuMu: ['hira_su', 'hira_mu'],
  hiraSoTe: ['hira_so', 'hira_te'],
  hiraTaNa: ['hira_ta', 'hira_na'],
  hiraChiRa: ['hira_chi', 'hira_ra'],
  hiraNuMe: ['hira_nu', 'hira_me'],
  hiraNuNe: ['hira_nu', 'hira_ne'],
  hiraNeRe: ['hira_ne', 'hira_re'],
  hiraNeWa: ['hira_ne', 'hira_wa'],
  hiraNoMe: ['hira_no', 'hira_me'],
  hiraHaHo: ['hira_ha', 'hira_ho'],
  hiraHoMa: ['hira_ho', 'hira_ma'],
  hiraMaMo: ['hira_ma', 'hira_mo'],
  hiraRuRo: ['hira_ru', 'hira_ro'],
  hiraReWa: ['hira_re', 'hira_wa'],
  kataAMa: ['kata_a', 'kata_ma'],
  kataUWa: ['kata_u', 'kata_wa'],
  kataEYu: ['kata_e', 'kata_yu'],
  kataOHo: ['kata_o', 'kata_ho'],
  kataKuKe: ['kata_ku', 'kata_ke'],
  kataKuTa: ['kata_ku', 'kata_ta'],
  kataKuWa: ['kata_ku', 'kata_wa'],
  kataKoYu: ['kata_ko', 'kata_yu'],
  kataKoYo: ['kata_ko', 'kata_yo'],
  kataKoRo: ['kata_ko', 'kata_ro'],
  kataShiTsu: ['kata_shi', 'kata_tsu'],
  kataShiN: ['kata_shi', 'kata_n'],
  kataSuNu: ['kata_su', 'kata_nu'],
  kataSeYa: ['kata_se', 'kata_ya'],
  kataSoN: ['kata_so', 'kata_n'],
  kataSoTsu: ['kata_so', 'kata_tsu'],
  kataSoRi: ['kata_so', 'kata_ri'],
  kataChiTe: ['kata_chi', 'kata_te'],
  kataNaMe: ['kata_na', 'kata_me'],
  kataNiMi: ['kata_ni', 'kata_mi'],
  kataNuMe: ['kata_nu', 'kata_me'],
  kataNoMe: ['kata_no', 'kata_me'],
  kataFuWa: ['kata_fu', 'kata_wa'],
  kataFuRa: ['kata_fu', 'kata_ra'],
  kataFuWo: ['kata_fu', 'kata_wo'],
  kataUFu: ['kata_u', 'kata_fu'],
  kataMaMu: ['kata_ma', 'kata_mu'],
  kataRuRe: ['kata_ru', 'kata_re'],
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
