import { createStore } from 'zustand/vanilla';

const SLIP = 12;
const EDGE_HEIGHT = 48;
const EDGE_SCROLL = { everyMs: 32, fastest: 16 };
const NO_SHIFT = { days: 0, minutes: 0 };
const IDLE = { held: null, shift: NO_SHIFT, hasHandle: false };

// How far to scroll for a finger at `y`: faster the deeper it is in an edge.
function edgeStep(y, height) {
  const depth = y < EDGE_HEIGHT ? y - EDGE_HEIGHT : Math.max(0, y - height + EDGE_HEIGHT);
  return Math.sign(depth) * Math.min(1, Math.abs(depth) / EDGE_HEIGHT) * EDGE_SCROLL.fastest;
}

/**
 * The drag of one page. Its `store` holds `{ held, shift, hasHandle }` for the ghosts alone to draw.
 * A block that is let go where it was stays held, and `hasHandle` at its end.
 */
export function createDrag(viewport) {
  const store = createStore(() => IDLE);
  const view = viewport.store.getState;
  let finger = null;

  function follow() {
    const { held, shift } = store.getState();
    const { moved, scrollY, shiftOf } = finger;
    const next = shiftOf(held, { x: moved.x, y: moved.y + view().y - scrollY });
    if (next.days !== shift.days || next.minutes !== shift.minutes) store.setState({ shift: next });
  }

  function scrollAtEdges() {
    const step = finger.moved && edgeStep(finger.screenY + finger.moved.y, view().height);
    // A drag that starts in an edge and leads away from it is not asking for more.
    if (!step || step * finger.moved.y <= 0) return;
    viewport.scrollTo(view().y + step);
    follow();
  }

  function liftFinger() {
    clearInterval(finger?.timer);
    finger = null;
  }

  return {
    store,
    liftFinger,
    isFingerDown: () => finger !== null,
    /** `y` is the finger's place in the hours. `shiftOf(held, { x, y })` turns its way into a shift. */
    start(held, y, shiftOf) {
      liftFinger();
      store.setState({ ...IDLE, held, hasHandle: held?.grip === 'end' });
      if (!held) return;
      const timer =
        held.grip === 'bar' ? undefined : setInterval(scrollAtEdges, EDGE_SCROLL.everyMs);
      finger = { screenY: y - view().y, scrollY: view().y, moved: null, shiftOf, timer };
    },
    move({ translationX: x, translationY: y }) {
      if (!finger || (!finger.moved && Math.hypot(x, y) < SLIP)) return;
      finger.moved = { x, y };
      follow();
    },
    /** The ghost stays until `onDrop(held, shift)` has settled. */
    async end(isCompleted, onDrop) {
      const { held, shift } = store.getState();
      const canResize = ['block', 'end'].includes(held.grip) && !held.continues;
      const stays = isCompleted && canResize && !finger.moved;
      const lands = held.grip === 'slot' || shift.days !== 0 || shift.minutes !== 0;
      liftFinger();
      if (isCompleted && lands) await onDrop(held, shift);
      if (store.getState().held !== held) return;
      store.setState(stays ? { hasHandle: true, held: { ...held, isResting: true } } : IDLE);
    },
    /** Lets go of a block that was left with its handle. */
    putDown() {
      if (store.getState().held?.isResting) store.setState(IDLE);
    },
  };
}
