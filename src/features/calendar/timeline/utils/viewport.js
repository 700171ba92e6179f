import { createStore } from 'zustand/vanilla';
import { clamp } from '../../../../utils/clamp';
import { gridHeight } from './timelineGeometry';

/**
 * A timeline's scroll position. Its `store` holds `y` and the `height` that is clear of the tab bar,
 * so that a scroll redraws only what listens to them.
 */
export function createViewport(opening) {
  const store = createStore(() => opening);
  let scroller = null;
  let geometry = null;
  let pinchY = 0;

  function scrollTo(wanted, animated = false) {
    const y = clamp(wanted, 0, Math.max(0, gridHeight(geometry) - store.getState().height));
    if (!animated) store.setState({ y });
    scroller?.scrollTo({ y, animated });
  }

  return {
    store,
    scrollTo,
    attach(scrollView) {
      scroller = scrollView;
    },
    /** The point of the screen that stays on its minute while the hours change their height. */
    holdStill(y) {
      pinchY = y;
    },
    follow(next) {
      const growth = geometry ? next.minuteHeight / geometry.minuteHeight : 1;
      geometry = next;
      if (growth !== 1) scrollTo((store.getState().y + pinchY) * growth - pinchY);
    },
  };
}
