import { createStore } from 'zustand/vanilla';
import { clamp } from '../../../../utils/clamp';
import { gridHeight, minuteOf, yOf } from './timelineGeometry';

/**
 * A timeline's scroll position. Its `store` holds `y` and the `height` that is clear of the tab bar,
 * so that a scroll redraws only what listens to them.
 */
export function createViewport(opening) {
  const store = createStore(() => opening);
  let scroller = null;
  let geometry = null;
  let anchor = null;

  function scrollTo(wanted, animated = false) {
    const y = clamp(wanted, 0, Math.max(0, gridHeight(geometry) - store.getState().height));
    if (!animated) store.setState({ y });
    scroller?.scrollTo({ y, animated });
  }

  /** Keeps a point of the hours in its place on the screen while they change their height. */
  function holdStill(y) {
    anchor = { minute: minuteOf(y, geometry), screenY: y - store.getState().y };
  }

  return {
    store,
    scrollTo,
    attach(scrollView) {
      scroller = scrollView;
    },
    holdStill,
    /** A pinch keeps its anchor to the end, since the reports of its own scrolls come late. */
    follow(next, isPinching) {
      const hasGrown = geometry !== null && next.minuteHeight !== geometry.minuteHeight;
      if (hasGrown && !anchor) holdStill(store.getState().y);
      geometry = next;
      if (hasGrown) scrollTo(yOf(anchor.minute, geometry) - anchor.screenY);
      if (!isPinching) anchor = null;
    },
  };
}
