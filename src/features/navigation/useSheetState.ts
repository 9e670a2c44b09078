import { useFocusEffect } from 'expo-router'
import { useCallback, useState } from 'react'

/** The name of the open sheet. It closes on blur, or a reminder's tap would leave it above Home. */
export function useSheetState<Name extends string>() {
  const [sheetName, setSheetName] = useState<Name | null>(null)
  const closeSheet = useCallback(() => setSheetName(null), [])
  useFocusEffect(useCallback(() => closeSheet, [closeSheet]))
  return { sheetName, openSheet: setSheetName, closeSheet }
}
