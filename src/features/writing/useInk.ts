import { useEffect } from 'react'
import { usePanGesture, type GestureTouchEvent } from 'react-native-gesture-handler'
import { useDerivedValue, useSharedValue, type SharedValue } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'
import { getBoundingBox, getDistance, getLongerSide, type Point } from '@/domain/geometry'
import { buildSmoothPath } from './StrokePath'

// Both are fractions of the pad's side.
/** Anything smaller is a tap. */
const MIN_STROKE_EXTENT = 0.02
/** Closer points are sensor noise. */
const MIN_POINT_DISTANCE = 0.003

type InkOptions = {
  size: number
  strokes: Point[][]
  isLocked: boolean
  /** The id of the finger that is drawing, or null between strokes. */
  activeTouchId: SharedValue<number | null>
  onStrokeEnd(points: Point[]): void
}

/** Collects and draws strokes on the UI thread. React is involved only through `onStrokeEnd`. */
export function useInk({ size, strokes, isLocked, activeTouchId, onStrokeEnd }: InkOptions) {
  const activePoints = useSharedValue<Point[]>([])
  // A copy of `strokes` that gains a stroke at once, so that ink does not blink while React catches up.
  const finishedStrokes = useSharedValue(strokes)
  useEffect(() => finishedStrokes.set(strokes), [finishedStrokes, strokes])

  function findActivePoint({ changedTouches }: GestureTouchEvent): Point | undefined {
    'worklet'
    const touch = changedTouches.find(({ id }) => id === activeTouchId.get())
    if (!touch) return undefined
    return { x: Math.min(1, Math.max(0, touch.x / size)), y: Math.min(1, Math.max(0, touch.y / size)) }
  }

  function appendPoint(event: GestureTouchEvent) {
    'worklet'
    const point = findActivePoint(event)
    if (!point) return
    activePoints.modify((points) => {
      const isFarEnough =
        points.length === 0 || getDistance(points[points.length - 1], point) >= MIN_POINT_DISTANCE
      if (isFarEnough) points.push(point)
      return points
    })
  }

  function releaseTouch() {
    'worklet'
    activeTouchId.set(null)
    activePoints.set([])
  }

  // The pan claims the touch from other recognizers; the touch callbacks tell the fingers apart.
  const gesture = usePanGesture({
    testID: 'writing-pad',
    enabled: !isLocked,
    minDistance: 0,
    onTouchesDown: (event) => {
      if (activeTouchId.get() !== null) return
      activeTouchId.set(event.changedTouches[0].id)
      appendPoint(event)
    },
    onTouchesMove: (event) => {
      appendPoint(event)
    },
    onTouchesUp: (event) => {
      if (!findActivePoint(event)) return
      appendPoint(event)
      const points = activePoints.get()
      if (getLongerSide(getBoundingBox([points])) >= MIN_STROKE_EXTENT) {
        finishedStrokes.set([...finishedStrokes.get(), points])
        scheduleOnRN(onStrokeEnd, points)
      }
      releaseTouch()
    },
    onTouchesCancel: (event) => {
      if (findActivePoint(event)) releaseTouch()
    },
  })

  const finishedPath = useDerivedValue(() => buildSmoothPath(finishedStrokes.get(), size))
  const activePath = useDerivedValue(() => buildSmoothPath([activePoints.get()], size))
  return { gesture, finishedPath, activePath }
}
