import { act, screen, within } from '@testing-library/react-native';
import { DeviceEventEmitter, Dimensions, ScrollView } from 'react-native';
import { GestureDetector, State } from 'react-native-gesture-handler';
import PagerView from 'react-native-pager-view';
import { MAX_APP_WIDTH } from '../src/constants/layout';
import {
  columnLeft,
  measureTimeline,
  yOf,
} from '../src/features/calendar/timeline/utils/timelineGeometry';
import { minuteOf } from './edit';

// Drives the calendar's pager, scroll views and gestures with the events that a phone sends.

const pager = () => screen.UNSAFE_getByType(PagerView);

export const pages = () =>
  pager().findAll(
    ({ type, props }) => type === 'View' && 'aria-hidden' in props && props.collapsable === false,
  );

const currentPosition = () => pages().findIndex(({ props }) => !props['aria-hidden']);
export const currentPage = () => pages()[currentPosition()];

/** Turns the page, and gives the names that the coming one showed during the swipe. */
export function swipe(step) {
  const { props: swiped } = pager();
  const position = currentPosition() + step;
  const slideTo = (at) =>
    act(() => swiped.onPageScroll({ nativeEvent: { position: Math.floor(at), offset: at % 1 } }));
  slideTo(position - step * 0.99);
  const coming = pages()[position];
  const labels = within(coming).queryAllByLabelText(/./, { includeHiddenElements: true });
  const names = labels.map(({ props }) => props['aria-label']);
  act(() => swiped.onPageSelected({ nativeEvent: { position } }));
  slideTo(position);
  return names;
}

export const geometryOf = (dayCount, hourHeight = 60) =>
  measureTimeline(MAX_APP_WIDTH, dayCount, Dimensions.get('window').fontScale, hourHeight);

/** The middle of a day's column at a time such as '09:30'. */
export const pointAt = (dayIndex, time, geometry) => ({
  x: columnLeft(dayIndex + 0.5, geometry),
  y: yOf(minuteOf(time), geometry),
});

export const hours = () => currentPage().findAllByType(ScrollView).at(-1);

/** Where the app last sent the hours. */
export function scrolledTo() {
  const { instance } = hours();
  const { calls, contexts } = instance.scrollTo.mock;
  return calls[contexts.lastIndexOf(instance)][0].y;
}

export const scrollHoursTo = (y) =>
  act(() => hours().props.onScroll({ nativeEvent: { contentOffset: { y } } }));

/** The gestures around a view. */
export function gesturesAround(view) {
  let detector = view;
  while (detector.type !== GestureDetector) detector = detector.parent;
  return detector.props.gesture.toGestureArray();
}

/** Activates a gesture with `start`. The result can `move` it and `release` it. */
export function begin({ handlerTag }, start) {
  let event = { handlerTag, translationX: 0, translationY: 0, scale: 1, ...start };
  const change = (oldState, state) =>
    act(() =>
      DeviceEventEmitter.emit('onGestureHandlerStateChange', { ...event, oldState, state }),
    );
  change(State.UNDETERMINED, State.BEGAN);
  change(State.BEGAN, State.ACTIVE);
  return {
    move(fields) {
      event = { ...event, ...fields };
      act(() =>
        DeviceEventEmitter.emit('onGestureHandlerEvent', { ...event, state: State.ACTIVE }),
      );
      return this;
    },
    release: (state = State.END) => change(State.ACTIVE, state),
  };
}

const hourGestures = () => gesturesAround(hours().findAllByType(GestureDetector)[0]);

export const hold = (point) => begin(hourGestures()[0], point);
export const pinch = (focalY) => begin(hourGestures()[1], { focalY });

/** Puts a finger on a grid's button, as the responder system reports it. */
export function touch(button, { timestamp = 0, ...place } = {}) {
  let grid = button.parent;
  while (typeof grid.type !== 'string' || !grid.props.onResponderGrant) grid = grid.parent;
  const eventAt = (fields) => ({
    persist() {},
    currentTarget: { measure() {} },
    nativeEvent: { pageX: 100, pageY: 300, timestamp, ...place, ...fields },
  });
  act(() => {
    for (const view of [grid, button]) view.props.onStartShouldSetResponderCapture(eventAt());
    grid.props.onResponderGrant(eventAt());
  });
  return {
    slideTo: (pageY) => act(() => grid.props.onResponderMove(eventAt({ pageY }))),
    lift: () => act(() => grid.props.onResponderRelease(eventAt())),
  };
}
