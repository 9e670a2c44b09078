import type { IconName } from '@/components/Icon'
import { ATTEMPT_MODES } from '@/domain/attempt'
import type { PointSource } from '@/domain/dailyProgress'
import type { Tone } from '@/theme/tokens'

export const POINT_SOURCES: PointSource[] = [...ATTEMPT_MODES, 'flashcards']

/** Each way of practising has one icon and one tone throughout the app. */
export const POINT_SOURCE_STYLES: Record<PointSource, { icon: IconName; tone: Tone }> = {
  trace: { icon: 'pen-nib', tone: 'blue' },
  memory: { icon: 'brain', tone: 'purple' },
  listening: { icon: 'headphones', tone: 'blue' },
  review: { icon: 'rotate', tone: 'blue' },
  flashcards: { icon: 'clone', tone: 'orange' },
}
