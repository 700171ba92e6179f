import { useEffect, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';
import { holdScrollWhile, swallowClick } from '../../../services/device/dragging';
import { tapHaptic } from '../../../services/device/haptics';
import { createDrag } from './utils/drag';
import { dragShift } from './utils/dragRules';
import { yOf } from './utils/timelineGeometry';

const LONG_PRESS_MS = 350;

/**
 * Holding, dragging and resizing on one page. `holdGesture(pickUp)` is for a grid, `handleGesture()`
 * for the handle of a held block, and `unlessHeld(action)` for the presses that a drag overrules.
 */
export function useTimelineDrag({ days, blocks, geometry, viewport, actions }) {
  const [drag] = useState(() => createDrag(viewport));
  const isStill = useReducedMotion();

  useEffect(() => holdScrollWhile(drag.isFingerDown), [drag]);
  useEffect(() => drag.liftFinger, [drag]);
  useEffect(() => drag.putDown(), [drag, blocks]);

  function handleDrop({ grip, occurrence, dayIndex, top }, shift) {
    if (grip === 'slot') return actions.addEvent(days[dayIndex + shift.days], top + shift.minutes);
    if (grip === 'end') return actions.resizeEvent(occurrence, shift.minutes);
    return actions.moveEvent(occurrence, shift);
  }

  function start(held, y) {
    drag.start(held, y, (each, way) => dragShift(each, way, days, geometry));
    if (held && !isStill) tapHaptic();
  }

  function startAtHandle() {
    const { held } = drag.store.getState();
    if (held) start({ ...held, grip: 'end', isResting: false }, yOf(held.bottom, geometry));
  }

  function handleEnd(_, isCompleted) {
    if (!drag.isFingerDown()) return;
    swallowClick();
    drag.end(isCompleted, handleDrop);
  }

  const pan = () =>
    Gesture.Pan()
      .runOnJS(true)
      .maxPointers(1)
      .onUpdate((event) => drag.move(event))
      .onEnd(handleEnd);

  return {
    store: drag.store,
    holdGesture: (pickUp) =>
      pan()
        .activateAfterLongPress(LONG_PRESS_MS)
        .onStart((point) => start(pickUp(point), point.y)),
    handleGesture: () => pan().minDistance(1).onStart(startAtHandle),
    unlessHeld:
      (action) =>
      (...args) =>
        drag.store.getState().held ? drag.putDown() : action(...args),
  };
}
