import { useLayoutEffect, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTabBarTop } from '../../../hooks/useLayout';
import { lastTick } from '../../../store/clockStore';
import { minuteAt } from '../../../utils/zones';
import { openingMinute } from './utils/inView';
import { yOf } from './utils/timelineGeometry';
import { createViewport } from './utils/viewport';

// The toolbar, the switcher and the dates. A page opens before it can be measured.
const HEADER_HEIGHT = 170;
// How far down the screen a minute that is asked for comes to lie.
const FOCUS_SHARE = 0.3;

/**
 * The `viewport` and `scrollProps` of a timeline's ScrollView.
 * It scrolls to each new `focus`, and else once to the first `blocksByDay` that `isLoaded`, so that
 * a later edit never moves the page.
 */
export function useViewport({ days, blocksByDay, isLoaded, focus, geometry }) {
  const covered = useTabBarTop();
  const height = useWindowDimensions().height - useSafeAreaInsets().top - HEADER_HEIGHT - covered;

  function takeAim() {
    const { now, zone, today } = lastTick();
    const nowMinute = days.includes(today) ? minuteAt(now, zone) : null;
    const shownMinutes = height / geometry.minuteHeight;
    const hasMinute = focus?.minute !== undefined;
    const minute = hasMinute
      ? focus.minute - shownMinutes * FOCUS_SHARE
      : openingMinute(blocksByDay.flat(), nowMinute, shownMinutes);
    const offset = { x: 0, y: Math.max(0, yOf(minute, geometry)) };
    return { focus, isFinal: isLoaded || hasMinute, offset };
  }

  const [aim, setAim] = useState(takeAim);
  if ((focus && focus !== aim.focus) || (isLoaded && !aim.isFinal)) setAim(takeAim());
  const [viewport] = useState(() => createViewport({ y: aim.offset.y, height }));

  useLayoutEffect(() => viewport.follow(geometry), [viewport, geometry]);
  useLayoutEffect(() => viewport.scrollTo(aim.offset.y), [viewport, aim]);

  const scrollProps = {
    ref: viewport.attach,
    contentOffset: aim.offset,
    scrollEventThrottle: 32,
    onScroll: ({ nativeEvent }) => viewport.store.setState({ y: nativeEvent.contentOffset.y }),
    onLayout: ({ nativeEvent }) =>
      viewport.store.setState({ height: nativeEvent.layout.height - covered }),
  };
  return { viewport, scrollProps };
}
