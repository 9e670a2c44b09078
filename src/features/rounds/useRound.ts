import { useState } from 'react'
import { useStateReader } from '@/providers/contexts'
import type { LearnerData } from '@/stores/learnerState'

/** Plans a round once, so that its own results cannot reorder it. `roundKey` changes with each restart. */
export function useRound<Item>(planItems: (state: LearnerData) => Item[]) {
  const readState = useStateReader()
  const [round, setRound] = useState(() => ({ roundKey: 0, items: planItems(readState()) }))
  const restartRound = () => setRound({ roundKey: round.roundKey + 1, items: planItems(readState()) })
  return { ...round, restartRound }
}
