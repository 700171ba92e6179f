import { act, fireEvent, screen } from '@testing-library/react-native';
import { Modal, NativeModules, Platform } from 'react-native';
import { iosPicker } from '../../../../test/editor';
import { eventually, launch, press } from '../../../../test/launch';
import { bodyInput, typeKeys } from '../../../../test/noteInput';

test('a date is picked while typing, and on Android no sheet can cover the picker', async () => {
  let closePicker;
  NativeModules.RNCDatePicker.open.mockReturnValue(new Promise((close) => (closePicker = close)));
  const picked = { timestamp: Date.parse('2027-01-20T12:00Z'), utcOffset: 0 };
  launch('/notes');
  await press('New note');
  await typeKeys('- [ ] Call');
  await press('Pick a date');

  if (Platform.OS === 'ios') {
    fireEvent(iosPicker(), 'change', { nativeEvent: picked });
    await press('Set Wed 20 Jan');
  } else {
    expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
    await act(async () => closePicker({ action: 'dateSetAction', ...picked }));
  }
  const input = await bodyInput();
  await eventually(() => expect(input.props.value).toBe('- [ ] Call due:2027-01-20'));
});
