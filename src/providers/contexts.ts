import { useFocusEffect } from 'expo-router'
import { createContext, use, useCallback, useEffect, useState } from 'react'
import { useStore } from 'zustand'
import type { Services } from '@/services/services'
import type { LearnerActions, LearnerState, LearnerStore } from '@/stores/learnerState'

export const ApplicationContext = createContext<{ services: Services; store: LearnerStore } | null>(null)

function useApplication() {
  const application = use(ApplicationContext)
  if (!application) throw new Error('ApplicationContext is missing: render inside ApplicationRoot')
  return application
}

export function useServices(): Services {
  return useApplication().services
}

export function useLearnerStore<Value>(selector: (state: LearnerState) => Value): Value {
  return useStore(useApplication().store, selector)
}

export function useLearnerActions(): LearnerActions {
  return useLearnerStore((state) => state.actions)
}

/** For event handlers and initial values. It does not subscribe. */
export function useStateReader(): () => LearnerState {
  return useApplication().store.getState
}

/**
 * Follows the store only while the screen is focused. A covered screen costs nothing during practice,
 * and its rings move from their old values when the learner returns.
 */
export function useFocusedState(): LearnerState {
  const { store } = useApplication()
  const [state, setState] = useState(store.getState)
  useFocusEffect(
    useCallback(() => {
      setState(store.getState())
      return store.subscribe(setState)
    }, [store]),
  )
  return state
}

/** Has the screen reader say `text` once, and again whenever it changes. */
export function useAnnouncement(text: string | undefined) {
  const { system } = useServices()
  useEffect(() => {
    if (text) system.announceText(text)
  }, [system, text])
}
