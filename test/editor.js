import DateTimePicker from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { NativeModules, Platform } from 'react-native';
import { findField, press } from './launch';

export const iosPicker = () =>
  screen.UNSAFE_getByType(DateTimePicker).find(({ type }) => type === 'RNDateTimePicker');

/** Answers the system's picker, which runs in UTC, with a date such as `1961-01-14T12:00`. */
export async function pick(chip, wall) {
  const timestamp = Date.parse(`${wall}Z`);
  for (const picker of [NativeModules.RNCDatePicker, NativeModules.RNCTimePicker]) {
    const action = picker === NativeModules.RNCDatePicker ? 'dateSetAction' : 'timeSetAction';
    picker.open.mockResolvedValue({ action, timestamp, utcOffset: 0 });
  }
  await press(new RegExp(`^${chip}, `));
  if (Platform.OS === 'android') await act(async () => {});
  else fireEvent(iosPicker(), 'change', { nativeEvent: { timestamp, utcOffset: 0 } });
}

export async function choose(...names) {
  for (const name of names) await press(name, /^(radio|checkbox)$/);
}

export async function setRepeat(...names) {
  await press(/^Repeat, /);
  await choose(...names);
}

export const switchAllDay = async (isOn) =>
  fireEvent(await findField('All day'), 'valueChange', isOn);
