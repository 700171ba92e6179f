import { fireEvent } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { findField } from './launch';

export const bodyInput = () => findField('Note text');

export const select = async (start, end = start) =>
  fireEvent(await bodyInput(), 'selectionChange', { nativeEvent: { selection: { start, end } } });

/** React Native's stand-in does not know by itself that a tap has given it the focus. */
async function tapInput() {
  const input = await bodyInput();
  TextInput.prototype.isFocused.mockReturnValue(true);
  fireEvent(input, 'focus');
  TextInput.prototype.isFocused.mockReturnValue(false);
}

/** At the end of the text. As on a phone, the cursor is reported after the text that moved it. */
export async function typeKeys(keys) {
  await tapInput();
  for (const key of keys) {
    const input = await bodyInput();
    const text = input.props.value + key;
    fireEvent.changeText(input, text);
    await select(text.length);
  }
}
