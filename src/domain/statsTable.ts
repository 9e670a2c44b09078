import { LETTERS, type Letter, type Script } from './letters'
import { getAverageScore, type LetterStats } from './letterStats'

export const STATS_COLUMNS = ['letter', 'timesDrawn', 'best', 'average'] as const
export type StatsColumn = (typeof STATS_COLUMNS)[number]
export type StatsSort = { column: StatsColumn; isAscending: boolean }

function getSortValue(letter: Letter, column: StatsColumn, letterStats: LetterStats): number {
  const stat = letterStats[letter.id]
  if (column === 'letter') return LETTERS.indexOf(letter)
  // Never drawn ranks below a real score of 0.
  if (!stat) return -1
  return { timesDrawn: stat.timesDrawn, best: stat.bestScore, average: getAverageScore(stat) }[column]
}

/** The sort is stable, so ties stay in gojūon order. */
export function getStatsRows(letterStats: LetterStats, script: Script | 'all', sort: StatsSort): Letter[] {
  const sign = sort.isAscending ? 1 : -1
  return LETTERS.filter((letter) => script === 'all' || letter.script === script)
    .map((letter) => ({ letter, value: getSortValue(letter, sort.column, letterStats) }))
    .sort((a, b) => sign * (a.value - b.value))
    .map(({ letter }) => letter)
}

/** Pressing the sorted column reverses it. Another column starts at あ, or at its highest value. */
export function getNextSort(sort: StatsSort, column: StatsColumn): StatsSort {
  return { column, isAscending: column === sort.column ? !sort.isAscending : column === 'letter' }
}
