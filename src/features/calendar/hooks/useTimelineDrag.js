import { useEffect, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';
import { createStore } from 'zustand/vanilla';
import { holdScrollWhile } from '../../../services/device/dragScroll';
import { tapHaptic } from '../../../services/device/haptics';
import { dragShift, pickUp } from '../utils/timelineGeometry';

const LONG_PRESS_MS = 350;

/**
 * Long-press and drag over a whole page. `dragStore` holds `{ held, days, minutes }` for the ghost
 * alone to draw, and keeps it there until `onDrop(held, shift)` has settled.
 */
export function useTimelineDrag({ blocksByDay, geometry, onDrop }) {
  const [dragStore] = useState(() => createStore(() => ({ held: null, days: 0, minutes: 0 })));
  const isStill = useReducedMotion();

  useEffect(() => holdScrollWhile(() => dragStore.getState().isFingerDown), [dragStore]);

  function handleStart(point) {
    const held = pickUp(point, blocksByDay, geometry);
    dragStore.setState({ held, days: 0, minutes: 0, isFingerDown: Boolean(held) });
    if (held && !isStill) tapHaptic();
  }

  function handleMove(movement) {
    const { held } = dragStore.getState();
    if (held) dragStore.setState(dragShift(held, movement, blocksByDay.length, geometry));
  }

  async function handleEnd(_, isCompleted) {
    dragStore.setState({ isFingerDown: false });
    const { held, days, minutes } = dragStore.getState();
    if (held && isCompleted) await onDrop(held, { days, minutes });
    // In a browser a click follows the release, and must still find the drag under way.
    setTimeout(() => dragStore.getState().held === held && dragStore.setState({ held: null }));
  }

  const gesture = Gesture.Pan()
    .runOnJS(true)
    .activateAfterLongPress(LONG_PRESS_MS)
    .onStart(handleStart)
    .onUpdate(handleMove)
    .onEnd(handleEnd);

  return { gesture, dragStore };
}
