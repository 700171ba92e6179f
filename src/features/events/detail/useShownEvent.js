import { CommonActions } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useEventDetail } from '../../../hooks/queries/events';

/**
 * The `detail` of an Event screen, and its `query`. Once a date that it showed ceases to exist, the
 * screen takes itself out of the stack, however deep it lies. `close` does the same.
 */
export function useShownEvent(navigation, { key, params }) {
  const query = useEventDetail(params);
  const [detail, setDetail] = useState(query.data);
  if (query.data && query.data !== detail) setDetail(query.data);

  // A placeholder is the answer for the date that the screen has just been turned from.
  const hasGone = Boolean(detail) && query.data === null && !query.isPlaceholderData;
  useEffect(() => {
    if (hasGone) removeRoute(navigation, key);
  }, [hasGone, navigation, key]);
  return { query, detail, close: () => removeRoute(navigation, key) };
}

function removeRoute(navigation, key) {
  const state = navigation.getState();
  const routes = state.routes.filter((route) => route.key !== key);
  if (routes.length === state.routes.length) return;
  navigation.dispatch(CommonActions.reset({ ...state, routes, index: routes.length - 1 }));
}
