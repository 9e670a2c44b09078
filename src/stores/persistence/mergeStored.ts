// Each function combines a stored value with what was recorded while that value was unread.
// The recorded side starts empty, so the two never count the same practice.
import {
  putDailyProgress,
  setDayGoal,
  splitHistory,
  type DailyHistory,
  type DailyProgress,
} from '@/domain/dailyProgress'
import type { LetterStats } from '@/domain/letterStats'
import type { GameStats } from '@/domain/progress'
import type { Settings } from '@/domain/settings'

function addCounts<Name extends string>(a: Record<Name, number>, b: Record<Name, number>) {
  const sums = { ...a }
  for (const name in sums) sums[name] += b[name]
  return sums
}

/** Keeps the stored value of every setting in which `current` still equals `fallback`. */
export function mergeSettings(stored: Settings, current: Settings, fallback: Settings): Settings {
  const changes = Object.entries(current).filter(
    ([name, value]) => value !== fallback[name as keyof Settings],
  )
  return { ...stored, ...Object.fromEntries(changes), onboarded: stored.onboarded || current.onboarded }
}

export function mergeLetterStats(stored: LetterStats, recorded: LetterStats): LetterStats {
  const merged = { ...stored, ...recorded }
  for (const letterId in recorded) {
    const [earlier, later] = [stored[letterId], recorded[letterId]]
    if (!earlier || !later) continue
    merged[letterId] = {
      ...later,
      timesDrawn: earlier.timesDrawn + later.timesDrawn,
      scoreSum: earlier.scoreSum + later.scoreSum,
      bestScore: Math.max(earlier.bestScore, later.bestScore),
    }
  }
  return merged
}

export function mergeGameStats(stored: GameStats, recorded: GameStats): GameStats {
  return {
    completedRounds: addCounts(stored.completedRounds, recorded.completedRounds),
    bestFlashcardScore: Math.max(stored.bestFlashcardScore, recorded.bestFlashcardScore),
  }
}

/** The stored goal wins, because `recorded` may have a default in place of unread settings. */
function mergeRows(stored: DailyProgress, recorded: DailyProgress): DailyProgress {
  const row = {
    ...stored,
    attemptsCount: stored.attemptsCount + recorded.attemptsCount,
    counts: addCounts(stored.counts, recorded.counts),
    goalCelebrated: stored.goalCelebrated || recorded.goalCelebrated,
  }
  return setDayGoal(row, stored.goalAtThatDay)
}

/** `stored` holds the rows of one year, and `history` those of all years in memory. */
export function mergeDailyHistory(stored: DailyHistory, history: DailyHistory): DailyHistory {
  if (stored.length === 0) return history
  const [earlierRows, recordedRows, laterRows] = splitHistory(
    history,
    stored[0].localDate,
    stored[stored.length - 1].localDate,
  )
  const mergedRows = recordedRows.reduce((rows, recorded) => {
    const storedRow = stored.find(({ localDate }) => localDate === recorded.localDate)
    return putDailyProgress(rows, storedRow ? mergeRows(storedRow, recorded) : recorded)
  }, stored)
  return earlierRows.concat(mergedRows, laterRows)
}
