import { useEffect } from 'react'
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler'
import { type DerivedValue, type SharedValue, useSharedValue } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

import type { Rect } from '@/domain/geometry'
import { applyDrag, findTappedIndex, type RedactionDrag, startDrag } from '@/domain/redaction-drag'
import type { SideRedactions } from '@/domain/side-redactions'

/** Less than the distance at which a scroll view takes over a touch. */
const MIN_DRAG_DISTANCE = 6

interface RedactionGestures {
  editGesture: ComposedGesture
  /** Follows the finger during a drag, and equals the committed state at all other times. */
  draft: SharedValue<SideRedactions>
}

/** Draws, selects, moves and resizes on the UI thread. `onCommit` is called once per gesture. */
export function useRedactionGestures(
  { redactions, selectedIndex }: SideRedactions,
  sideRect: DerivedValue<Rect>,
  onCommit: (next: SideRedactions) => void,
): RedactionGestures {
  const draft = useSharedValue<SideRedactions>({ redactions, selectedIndex })
  const activeDrag = useSharedValue<RedactionDrag | null>(null)
  useEffect(() => draft.set({ redactions, selectedIndex }), [draft, redactions, selectedIndex])

  function cancelDrag(): void {
    'worklet'
    const drag = activeDrag.get()
    if (drag) draft.set(drag.initial)
    activeDrag.set(null)
  }

  const panGesture = Gesture.Pan()
    .withTestId('redaction-drag')
    .minDistance(MIN_DRAG_DISTANCE)
    .onBegin(({ x, y, numberOfPointers }) => {
      activeDrag.set(numberOfPointers > 1 ? null : startDrag(draft.get(), { x, y }, sideRect.get()))
    })
    // A second finger starts a pinch. With `maxPointers`, iOS would continue the drag instead.
    .onTouchesDown(({ numberOfTouches }) => {
      if (numberOfTouches > 1) cancelDrag()
    })
    .onUpdate(({ x, y }) => {
      const drag = activeDrag.get()
      if (drag) draft.set(applyDrag(drag, { x, y }, sideRect.get()))
    })
    .onEnd((_event, isSuccessful) => {
      if (isSuccessful) scheduleOnRN(onCommit, draft.get())
      else cancelDrag()
    })
    .onFinalize(() => activeDrag.set(null))

  const tapGesture = Gesture.Tap()
    .withTestId('redaction-tap')
    .onStart(({ x, y }) => {
      const current = draft.get().redactions
      const tappedIndex = findTappedIndex(current, { x, y }, sideRect.get())
      scheduleOnRN(onCommit, { redactions: current, selectedIndex: tappedIndex })
    })

  return { editGesture: Gesture.Race(panGesture, tapGesture), draft }
}
