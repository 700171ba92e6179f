import { useLayoutEffect, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { HOUR_HEIGHT } from '../../../constants/layout';
import { useTabBarClearance, useTabBarTop } from '../../../hooks/useLayout';
import { lastTick } from '../../../store/clockStore';
import { clamp } from '../../../utils/clamp';
import { minuteAt } from '../../../utils/zones';
import { openingMinute } from './utils/inView';
import { gridHeight, yOf } from './utils/timelineGeometry';
import { createViewport } from './utils/viewport';

// The toolbar, the switcher and the dates. A page opens before it can be measured.
const HEADER_HEIGHT = 170;
// How far down the screen a minute that is asked for comes to lie.
const FOCUS_SHARE = 0.3;

/**
 * The `viewport` and `scrollProps` of a timeline's ScrollView, and how much of it is `covered`.
 * It scrolls to each new `focus`, and else once to the first `blocks` that have loaded, so that
 * a later edit never moves the page.
 */
export function useViewport({ days, blocks, isLoaded, focus, geometry, isPinching }) {
  const covered = useTabBarTop();
  const clearance = useTabBarClearance();
  const height = useWindowDimensions().height - useSafeAreaInsets().top - HEADER_HEIGHT - covered;

  function takeAim() {
    const { now, zone, today } = lastTick();
    const dayIndex = days.indexOf(today);
    const present = dayIndex < 0 ? null : { dayIndex, minute: minuteAt(now, zone) };
    const shownMinutes = height / geometry.minuteHeight;
    const hasMinute = focus?.minute !== undefined;
    const minute = hasMinute
      ? focus.minute - shownMinutes * FOCUS_SHARE
      : openingMinute(blocks, present, shownMinutes);
    const offset = {
      x: 0,
      y: clamp(yOf(minute, geometry), 0, Math.max(0, gridHeight(geometry) - height)),
    };
    return { focus, isFinal: isLoaded || hasMinute, offset };
  }

  const [aim, setAim] = useState(takeAim);
  if ((focus && focus !== aim.focus) || (isLoaded && !aim.isFinal)) setAim(takeAim());
  const [viewport] = useState(() => createViewport({ y: aim.offset.y, height }));

  useLayoutEffect(() => viewport.follow(geometry, isPinching), [viewport, geometry, isPinching]);
  useLayoutEffect(() => viewport.scrollTo(aim.offset.y), [viewport, aim]);

  // Android scrolls before it lays out, and no further than the old content. So a pinch has all its
  // room from the start.
  const tallest = gridHeight({ minuteHeight: (HOUR_HEIGHT.max * geometry.scale) / 60 });
  const scrollProps = {
    ref: viewport.attach,
    contentOffset: aim.offset,
    contentContainerStyle: {
      paddingBottom: clearance,
      minHeight: isPinching ? tallest + clearance : 0,
    },
    scrollEnabled: !isPinching,
    showsVerticalScrollIndicator: false,
    // With more, Android leaves out the last event of a fling.
    scrollEventThrottle: 16,
    onScroll: ({ nativeEvent }) => viewport.store.setState({ y: nativeEvent.contentOffset.y }),
    onLayout: ({ nativeEvent }) =>
      viewport.store.setState({ height: nativeEvent.layout.height - covered }),
  };
  return { viewport, scrollProps, covered };
}
