import { getLetter } from '@/domain/letters'
import type { Language } from '@/domain/settings'
import { createWidgetSnapshots, type WidgetLabels, type WidgetValues } from '@/domain/widgetSnapshot'
import { getTranslator } from '@/i18n/translations'
import type { Services, Unsubscribe } from '@/services/services'
import type { LearnerData, LearnerStore } from './learnerState'

function translateLabels(values: WidgetValues, language: Language): WidgetLabels {
  const { streak, todayCount, goal, reading, letterOfDayId } = values
  const t = getTranslator(language)
  return {
    goal: t('widget.goal', { goal }),
    streakShort: t('widget.streakShort', { count: streak }),
    streakLong: t('widget.streakLong', { count: streak }),
    letterTitle: t('widget.letterTitle'),
    spokenProgress: t('widget.spokenProgress', { todayCount, goal }),
    spokenLetter: t(`widget.spokenLetter.${getLetter(letterOfDayId).script}`, { reading }),
  }
}

function hasWidgetInputChanged(state: LearnerData, previous: LearnerData): boolean {
  return (
    state.progress.dailyHistory !== previous.progress.dailyHistory ||
    state.settings.dailyGoal !== previous.settings.dailyGoal ||
    state.settings.language !== previous.settings.language ||
    state.today !== previous.today ||
    state.timeZone !== previous.timeZone
  )
}

/** Publishes the widget snapshots now, on foreground and after each change that they show. */
export function syncWidgets(store: LearnerStore, { clock, widgets, system, logger }: Services): Unsubscribe {
  let timer: ReturnType<typeof setTimeout>

  function publishSnapshots() {
    const { progress, settings, today, timeZone } = store.getState()
    try {
      const snapshots = createWidgetSnapshots({
        dailyHistory: progress.dailyHistory,
        dailyGoal: settings.dailyGoal,
        today,
        now: clock.getNow(),
        createLabels: (values) => translateLabels(values, settings.language),
      })
      widgets.publishSnapshots(snapshots, timeZone)
    } catch (error) {
      logger.logError('Publishing the widget snapshots failed', error)
    }
  }

  // A later task lets the result of Check render first. The delay is 0 because Android suspends
  // timers in the background, and the learner may leave for the home screen at once.
  function schedulePublish() {
    clearTimeout(timer)
    timer = setTimeout(publishSnapshots, 0)
  }

  schedulePublish()
  const removeForegroundListener = system.addForegroundListener(schedulePublish)
  const unsubscribeFromStore = store.subscribe((state, previous) => {
    if (hasWidgetInputChanged(state, previous)) schedulePublish()
  })
  return () => {
    clearTimeout(timer)
    removeForegroundListener()
    unsubscribeFromStore()
  }
}
