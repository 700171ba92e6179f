export const DOUBLE_TAP_MS = 350;
const FINGER_WIDTH = 44;

let last = null;

/**
 * False for the second half of a double tap that lands on another control, such as one that the
 * first half uncovered. `event` is a press or responder event. A view that holds many controls names
 * the one that was touched in `control`.
 */
export function acceptPress(event, control = event?.currentTarget) {
  // The touch's own time, since a busy app hears of it late. A browser's click spells it `timeStamp`.
  const { pageX, pageY, timeStamp, timestamp = timeStamp } = event?.nativeEvent ?? {};
  // A press by keyboard or screen reader has no place.
  if (!pageX && !pageY) return true;
  const isStray =
    last !== null &&
    last.control !== control &&
    timestamp - last.timestamp < DOUBLE_TAP_MS &&
    Math.hypot(pageX - last.pageX, pageY - last.pageY) < FINGER_WIDTH;
  if (!isStray) last = { control, pageX, pageY, timestamp };
  return !isStray;
}

/** `onPress` for a Pressable, behind the guard. */
export const guardPress = (onPress) => (event) =>
  acceptPress(event) ? onPress?.(event) : undefined;
