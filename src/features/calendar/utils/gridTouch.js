import { acceptPress } from '../../../components/ui/pressGuard';

const SLIP = 12;

// The button that the touch under way began on. A screen has one responder, so there is one.
let touched = null;

function letGo() {
  touched?.setIsPressed(false);
  touched = null;
}

/** The props of a grid's one Pressable. Its capture handler runs before that of the button. */
export const GRID_HANDLERS = {
  onStartShouldSetResponderCapture() {
    letGo();
    return false;
  },
  onPressIn: () => touched?.setIsPressed(true),
  onPressOut: () => touched?.setIsPressed(false),
  onPressMove({ nativeEvent: { pageX, pageY } }) {
    if (touched && Math.hypot(pageX - touched.pageX, pageY - touched.pageY) > SLIP) letGo();
  },
  onPress(event) {
    if (touched && acceptPress(event, touched.setIsPressed)) touched.onPress(event);
  },
};

/** Tells the grid which button a touch began on, and leaves the touch to the grid. */
export function noteTouch({ nativeEvent: { pageX, pageY } }, onPress, setIsPressed) {
  touched = { pageX, pageY, onPress, setIsPressed };
  return false;
}
