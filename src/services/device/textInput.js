import { Platform } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';

/**
 * Selects in a TextInput, which scrolls there. The `selection` prop would send Android the text
 * again, without its line height.
 */
export const showSelection = (input, { start, end }) => input.setSelection(start, end);

/**
 * Android's Back button hides the keyboard, and leaves the field focused. iOS has no such button,
 * and may report a hidden keyboard when a hardware one is in use. Returns the way to stop.
 */
export function blurWithKeyboard(input) {
  if (Platform.OS !== 'android') return undefined;
  // A sheet that opens reports the same, so `Keyboard.dismiss` would take the focus from its field.
  const subscription = KeyboardEvents.addListener('keyboardDidHide', () => input.blur());
  return () => subscription.remove();
}
